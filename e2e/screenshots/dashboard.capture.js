import { captureDialog, captureScreen } from '../support/capture.js';

const LONG_NAME = 'Sala da pranzo con vista sul Lago di Com';

const getHomePath =
  (view) =>
  ({ home }) =>
    `/installations/${home.id}?view=${view}`;
const getHotelPath =
  (view) =>
  ({ hotel }) =>
    `/installations/${hotel.id}?view=${view}`;

const createEmptyInstallation =
  (view) =>
  async ({ account }) => {
    const installation = await account.createInstallation();
    return `/installations/${installation.id}?view=${view}`;
  };

const createLongNames =
  (view) =>
  async ({ account, addHeater }) => {
    const installation = await account.createInstallation({ name: LONG_NAME });
    let zone;
    for (const level of [1, 2, 3, 4, 5]) {
      zone = await account.createZone({
        installation,
        parent: zone,
        name: `${level}${LONG_NAME.slice(1)}`,
      });
    }
    for (const model of ['radiator', 'towel_rail', 'thermostat_ct']) {
      await addHeater({
        installation,
        zone,
        model,
        name: LONG_NAME,
        settings: { setpointC: 22, lock: true, hotelMode: true },
      });
    }
    await addHeater({ installation });
    return `/installations/${installation.id}?view=${view}`;
  };

const clickButtons =
  (...keys) =>
  async ({ page, t }) => {
    for (const key of keys) {
      await page
        .getByRole('button', { name: t(key) })
        .last()
        .click();
    }
  };

for (const view of ['zones', 'products', 'thermostat']) {
  captureScreen(`dashboard-${view}`, {
    path: getHomePath(view),
    empty: createEmptyInstallation(view),
  });
}

for (const view of ['zones', 'products']) {
  captureScreen(`dashboard-hotel-${view}`, { path: getHotelPath(view), states: [], unit: 'F' });
  captureScreen(`dashboard-long-${view}`, { setUp: createLongNames(view), states: [] });
}

const path = getHomePath('zones');

captureDialog('dashboard-add', { path, prepare: clickButtons('dashboard.add') });
captureDialog('dashboard-menu', { path, prepare: clickButtons('common.moreOptions') });
captureDialog('zone-new', { path, prepare: clickButtons('dashboard.add', 'zoneForm.new') });
captureDialog('zone-range', { path, prepare: clickButtons('dashboard.add', 'zoneRange.title') });
captureDialog('switch-off', {
  path: getHomePath('thermostat'),
  prepare: ({ page, t }) => page.getByRole('radio', { name: t('modes.off'), exact: true }).click(),
});

const getZonePath = ({ zones }) => `/zones/${zones['Living room'].id}`;

captureScreen('zone-detail', {
  path: getZonePath,
  empty: async ({ account }) => {
    const installation = await account.createInstallation();
    const zone = await account.createZone({ installation, name: 'Attic' });
    return `/zones/${zone.id}`;
  },
});
captureScreen('zone-detail-floor', {
  path: ({ zones }) => `/zones/${zones['Ground floor'].id}`,
  states: [],
});
captureDialog('zone-menu', { path: getZonePath, prepare: clickButtons('common.moreOptions') });

for (const action of ['rename', 'move', 'delete']) {
  captureDialog(`zone-${action}`, {
    path: getZonePath,
    prepare: clickButtons('common.moreOptions', `zoneDetail.${action}`),
  });
}

captureScreen('product-list', {
  path: '/products?filter=offline',
  empty: async () => '/products?filter=offline',
});

captureScreen('changes', {
  path: getZonePath,
  states: [],
  empty: async () => '/changes',
  prepare: async ({ page, t }) => {
    await page.context().setOffline(true);
    await page.getByText(t('connection.offline')).last().waitFor();
    await page.getByRole('radio', { name: t('modes.eco') }).click();
    await page.clock.setSystemTime(Date.now() + 11 * 60_000);
    await page.getByRole('switch', { name: t('zoneDetail.lockAll') }).click();
    await page.getByRole('button', { name: t('connection.failedHint') }).click();
  },
});
