import { captureDialog, captureScreen, clickByRole } from '../support/capture.js';
import {
  disconnectPhone,
  setUpRoom,
  startBoost,
  startHoliday,
} from '../support/heatingScenarios.js';

const LONG_NAME = 'Sala da pranzo con vista sul Lago d’Orta';
const PHONE_SIZES = ['phone', 'small-de'];

const getViewPath = (installation, view) => `/installations/${installation.id}?view=${view}`;
const getZonesPath = ({ home }) => getViewPath(home, 'zones');

const fillField = ({ page, t }, labelKey, text) =>
  page.getByLabel(t(labelKey), { exact: true }).fill(text);

const createLongNames =
  (view) =>
  async ({ account, addHeater }) => {
    const installation = await account.createInstallation({ name: LONG_NAME });
    let zone;
    for (const level of [1, 2, 3, 4, 5]) {
      const name = `Camera da letto con terrazza al piano ${level}°`;
      zone = await account.createZone({ installation, parent: zone, name });
    }
    for (const model of ['radiator', 'towel_rail', 'thermostat_ct']) {
      const settings = { setpointC: 22, lock: true, hotelMode: true };
      await addHeater({ installation, zone, model, name: LONG_NAME, settings });
    }
    await addHeater({ installation });
    return getViewPath(installation, view);
  };

for (const view of ['zones', 'products', 'thermostat']) {
  captureScreen(`dashboard-${view}`, {
    path: ({ home }) => getViewPath(home, view),
    // A tablet shows the thermostat beside each of the other views.
    sizes: view === 'thermostat' ? PHONE_SIZES : [...PHONE_SIZES, 'tablet', 'tablet-portrait'],
    states: view === 'zones' ? ['loading', 'failed', 'offline'] : ['offline'],
    empty: async ({ account }) => getViewPath(await account.createInstallation(), view),
  });
}

for (const view of ['zones', 'products']) {
  captureDialog(`dashboard-hotel-${view}`, {
    path: ({ hotel }) => getViewPath(hotel, view),
    sizes: ['phone'],
    unit: 'F',
  });
  captureScreen(`dashboard-long-${view}`, {
    setUp: createLongNames(view),
    sizes: ['small-de'],
    states: [],
  });
  captureDialog(`dashboard-boost-${view}`, {
    sizes: ['phone'],
    setUp: setUpRoom({
      change: async ({ account, addHeater, installation, zone }) => {
        await addHeater({ installation, zone, name: 'Floor heating', model: 'thermostat_ct' });
        await addHeater({ installation, zone, name: 'Reading corner' });
        await startBoost({ account, zone });
      },
      getPath: ({ installation }) => getViewPath(installation, view),
    }),
  });
}

Object.entries({ search: 'room', 'search-no-match': 'garage' }).forEach(([name, searchText]) =>
  captureDialog(`dashboard-${name}`, {
    path: getZonesPath,
    sizes: ['phone'],
    prepare: (context) => fillField(context, 'zones.search', searchText),
  }),
);
captureDialog('dashboard-filter-no-match', {
  path: ({ hotel }) => getViewPath(hotel, 'products'),
  sizes: ['phone'],
  prepare: clickByRole('radio', 'products.filters.offline'),
});
captureDialog('dashboard-progress', {
  setUp: setUpRoom({
    change: async ({ addHeater, installation, zone, heater }) => {
      await addHeater({ installation, zone });
      heater.disconnect();
    },
    getPath: ({ installation }) => getViewPath(installation, 'zones'),
  }),
  sizes: PHONE_SIZES,
  prepare: clickByRole('radio', 'modes.eco'),
});

captureScreen('dashboard-banners', {
  setUp: setUpRoom({
    change: startHoliday,
    getPath: ({ installation }) => getViewPath(installation, 'zones'),
  }),
  sizes: PHONE_SIZES,
  states: [],
  prepare: disconnectPhone,
});

Object.entries({
  'dashboard-add': ['dashboard.add'],
  'dashboard-menu': ['common.moreOptions'],
  'dashboard-restrictions': ['common.moreOptions', 'dashboard.restrictions'],
  'zone-new': ['dashboard.add', 'zoneForm.new'],
  'zone-range': ['dashboard.add', 'zoneRange.title'],
}).forEach(([name, keys]) =>
  captureDialog(name, {
    path: getZonesPath,
    sizes: PHONE_SIZES,
    prepare: clickByRole('button', ...keys),
  }),
);
captureDialog('zone-new-duplicate', {
  path: getZonesPath,
  sizes: ['phone'],
  prepare: async (context) => {
    await clickByRole('button', 'dashboard.add', 'zoneForm.new')(context);
    await fillField(context, 'common.name', 'kitchen');
    await clickByRole('button', 'zoneForm.add')(context);
  },
});
captureDialog('zone-new-parent', {
  path: ({ hotel }) => getViewPath(hotel, 'zones'),
  sizes: ['phone'],
  prepare: clickByRole('button', 'dashboard.add', 'zoneForm.new', 'zoneForm.parent'),
});
captureDialog('zone-range-invalid', {
  path: getZonesPath,
  sizes: ['small-de'],
  prepare: async (context) => {
    await clickByRole('button', 'dashboard.add', 'zoneRange.title')(context);
    await fillField(context, 'zoneRange.firstNumber', '130');
    await fillField(context, 'zoneRange.lastNumber', '101');
    await clickByRole('button', 'zoneRange.add')(context);
  },
});
captureDialog('switch-off', {
  path: getZonesPath,
  sizes: PHONE_SIZES,
  prepare: clickByRole('radio', 'modes.off'),
});

captureScreen('product-list', {
  path: '/products?filter=offline',
  empty: async () => '/products?filter=offline',
});
Object.entries({
  unassigned: ({ account, zone }) => account.http.delete(`/zones/${zone.id}`),
  cold: ({ heater }) => heater.setRoom({ tempC: 3.8 }),
  unconfirmed: ({ account, zone, heater }) => {
    heater.disconnect();
    return account.applySettings({ zoneId: zone.id }, { mode: 'eco' });
  },
}).forEach(([filter, change]) =>
  captureDialog(`product-list-${filter}`, {
    setUp: setUpRoom({ change, getPath: () => `/products?filter=${filter}` }),
    sizes: ['phone'],
  }),
);
