import { captureDialog, captureScreen, clickByRole } from '../support/capture.js';
import {
  disconnectPhone,
  setUpRoom,
  startBoost,
  startHoliday,
} from '../support/heatingScenarios.js';

const LONG_NAME = 'Sala da pranzo con vista sul Lago d’Orta';

const getRoomPath = ({ zones }) => `/zones/${zones['Living room'].id}`;
const getFloorPath = ({ zones }) => `/zones/${zones['Ground floor'].id}`;

captureScreen('zone-detail', {
  path: getRoomPath,
  empty: async ({ account }) => {
    const installation = await account.createInstallation();
    const zone = await account.createZone({ installation, name: 'Attic' });
    return `/zones/${zone.id}`;
  },
});
captureScreen('zone-detail-floor', {
  path: getFloorPath,
  sizes: ['phone', 'small-de'],
  states: [],
});
captureScreen('zone-detail-long-fahrenheit', {
  setUp: setUpRoom({
    heaterOptions: { name: LONG_NAME, settings: { setpointC: 22 } },
    change: async ({ account, installation, zone }) => {
      await account.http.patch(`/installations/${installation.id}`, { name: LONG_NAME });
      await account.http.patch(`/zones/${zone.id}`, { name: LONG_NAME });
      await account.applySettings({ zoneId: zone.id }, { lock: true, hotelMode: true });
    },
    getPath: ({ zone }) => `/zones/${zone.id}`,
  }),
  unit: 'F',
  sizes: ['small-de'],
  states: [],
});
Object.entries({ boost: startBoost, holiday: startHoliday }).forEach(([state, change]) =>
  captureDialog(`zone-detail-${state}`, {
    setUp: setUpRoom({ change, getPath: ({ zone }) => `/zones/${zone.id}` }),
    sizes: ['phone'],
  }),
);
captureDialog('zone-detail-queued', {
  setUp: setUpRoom({ getPath: ({ zone }) => `/zones/${zone.id}` }),
  sizes: ['small-de'],
  prepare: async (context) => {
    await disconnectPhone(context);
    await clickByRole('radio', 'modes.eco')(context);
  },
});

Object.entries({
  menu: clickByRole('button', 'common.moreOptions'),
  rename: clickByRole('button', 'common.moreOptions', 'zoneDetail.rename'),
  move: clickByRole('button', 'common.moreOptions', 'zoneDetail.move'),
  delete: clickByRole('button', 'common.moreOptions', 'zoneDetail.delete'),
  'mixed-lock': clickByRole('switch', 'zoneDetail.lockAll'),
}).forEach(([name, prepare]) =>
  captureDialog(`zone-${name}`, { path: getRoomPath, sizes: ['phone'], prepare }),
);
captureDialog('zone-delete-parent', {
  path: getFloorPath,
  sizes: ['phone'],
  prepare: clickByRole('button', 'common.moreOptions', 'zoneDetail.delete'),
});

captureScreen('changes', {
  path: getRoomPath,
  states: [],
  empty: async () => '/changes',
  prepare: async ({ page, t }) => {
    await disconnectPhone({ page, t });
    await page.getByRole('radio', { name: t('modes.eco') }).click();
    await page.clock.setSystemTime(Date.now() + 11 * 60_000);
    await page.getByRole('switch', { name: t('zoneDetail.hotelAll') }).click();
    await page.getByRole('button', { name: t('connection.failedHint') }).click();
  },
});
