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
captureDialog('switch-off', {
  path: getZonesPath,
  sizes: PHONE_SIZES,
  prepare: clickByRole('radio', 'modes.off'),
});

captureScreen('product-list', {
  path: '/products?filter=offline',
  empty: async () => '/products?filter=offline',
});
