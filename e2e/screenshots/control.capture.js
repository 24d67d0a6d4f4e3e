import { getSlotIndex, SLOTS_PER_HOUR, SLOTS_PER_WEEK } from '../../src/helpers/schedule.js';
import { captureDialog, captureScreen, clickByRole } from '../support/capture.js';
import {
  disconnectPhone,
  setUpRoom,
  startBoost,
  startHoliday,
} from '../support/heatingScenarios.js';

const LONG_NAME = 'Radiator under the window by the balcony';
const PHONE_SIZES = ['phone', 'small-de'];

const getDevicePath =
  (name) =>
  ({ heaters }) =>
    `/products/${heaters[name].id}`;
const getAdvancedPath =
  (name) =>
  ({ heaters }) =>
    `/products/${heaters[name].id}/advanced`;
const setUpDevice = (heaterOptions, change) =>
  setUpRoom({ heaterOptions, change, getPath: ({ heater }) => `/products/${heater.id}` });

function captureDeviceState(state, capture) {
  captureDialog(`device-detail-${state}`, { sizes: ['phone'], ...capture });
}

function scheduleComfortInOneHour({ account, installation }) {
  const slots = Array(SLOTS_PER_WEEK).fill('eco');
  slots[(getSlotIndex(new Date(), installation.timeZone) + SLOTS_PER_HOUR) % SLOTS_PER_WEEK] =
    'comfort';
  return account.saveSchedule({ targetType: 'installation', targetId: installation.id }, slots);
}

function deleteInstallation({ account, installation }) {
  return account.http.delete(`/installations/${installation.id}`);
}

captureScreen('device-detail', {
  path: getDevicePath('Bay window'),
  sizes: [...PHONE_SIZES, 'tablet', 'tablet-portrait'],
});
captureDeviceState('auto', { path: getDevicePath('Towel rail') });
captureDeviceState('product-offline', { path: getDevicePath('Washbasin') });
captureDeviceState('off', { setUp: setUpDevice({ settings: { mode: 'off' } }) });
captureDeviceState('boost', { setUp: setUpDevice({}, startBoost), sizes: PHONE_SIZES });
captureDeviceState('holiday', { setUp: setUpDevice({}, startHoliday) });
captureDeviceState('hotel-fahrenheit', {
  unit: 'F',
  sizes: PHONE_SIZES,
  setUp: setUpDevice({
    name: LONG_NAME,
    settings: { hotelMode: true, lock: true, setpointC: 21.5 },
  }),
});
captureDeviceState('preheating', {
  setUp: setUpDevice(
    { tempC: 16.8, settings: { mode: 'auto', earlyStart: true } },
    scheduleComfortInOneHour,
  ),
});
captureDeviceState('window-open', {
  setUp: setUpDevice({ settings: { openWindowDetection: true } }, ({ heater }) =>
    heater.setRoom({ isWindowOpen: true }),
  ),
});
captureDeviceState('floor-limit', {
  setUp: setUpDevice(
    { model: 'thermostat_ct', tempC: 18.4, settings: { floorProbe: true } },
    ({ heater }) => heater.setRoom({ floorTempC: 27.2 }),
  ),
});
captureDeviceState('unassigned', { setUp: setUpDevice({}, deleteInstallation) });
captureDeviceState('no-installations', {
  setUp: setUpDevice({}, deleteInstallation),
  prepare: clickByRole('button', 'deviceLocation.chooseInstallation'),
});
captureDeviceState('removed', { path: '/products/removed' });
captureDeviceState('queued', {
  setUp: setUpDevice({}),
  prepare: async (context) => {
    await disconnectPhone(context);
    await clickByRole('radio', 'modes.eco')(context);
  },
});
captureDialog('boost', {
  path: getDevicePath('Towel rail'),
  sizes: PHONE_SIZES,
  prepare: clickByRole('button', 'boost.title'),
});

captureScreen('advanced', { path: getAdvancedPath('Bay window') });
Object.entries({
  thermostat: 'Floor heating',
  'dim-screen': 'Bedside',
  'product-offline': 'Washbasin',
}).forEach(([state, deviceName]) =>
  captureDialog(`advanced-${state}`, { path: getAdvancedPath(deviceName), sizes: ['phone'] }),
);
captureDialog('advanced-custom-color', {
  path: getAdvancedPath('Towel rail'),
  sizes: PHONE_SIZES,
  prepare: clickByRole('radio', 'screenColor.names.custom'),
});
Object.entries({
  correction: 'advanced.correction.title',
  rename: 'common.name',
  zone: 'advanced.zone',
  installation: 'advanced.installation',
  remove: 'advanced.remove.action',
}).forEach(([name, key]) =>
  captureDialog(`advanced-${name}`, {
    path: getAdvancedPath('Bay window'),
    sizes: ['phone'],
    prepare: clickByRole('button', key),
  }),
);

captureScreen('holiday', { path: ({ home }) => `/installations/${home.id}/holiday` });
