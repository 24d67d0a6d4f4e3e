import { getSlotIndex, SLOTS_PER_HOUR, SLOTS_PER_WEEK } from '../../src/helpers/schedule.js';
import { captureDialog, captureScreen } from '../support/capture.js';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;
const LONG_NAME = 'Radiator under the window by the balcony';

const getFutureInstant = (minuteCount) =>
  new Date(Date.now() + minuteCount * MINUTE_MS).toISOString();
const getDevicePath =
  (name) =>
  ({ heaters }) =>
    `/products/${heaters[name].id}`;
const getAdvancedPath =
  (name) =>
  ({ heaters }) =>
    `/products/${heaters[name].id}/advanced`;
const pressControl =
  (role, key) =>
  ({ page, t }) =>
    page.getByRole(role, { name: t(key) }).click();

/** Returns a `setUp` that adds one heater to a zone, runs `change`, and opens Device Detail. */
function setUpDevice(heaterOptions, change = () => {}) {
  return async ({ account, addHeater }) => {
    const installation = await account.createInstallation({ name: 'Casa Aurora' });
    const zone = await account.createZone({ installation, name: 'Living room' });
    const heater = await addHeater({
      installation,
      zone,
      name: 'Bay window',
      tempC: 19.6,
      ...heaterOptions,
    });
    await change({ account, installation, heater });
    return `/products/${heater.id}`;
  };
}

function captureDeviceState(state, capture) {
  captureDialog(`device-detail-${state}`, capture);
}

function scheduleComfortInOneHour({ account, installation }) {
  const slots = Array(SLOTS_PER_WEEK).fill('eco');
  slots[(getSlotIndex(new Date(), installation.timeZone) + SLOTS_PER_HOUR) % SLOTS_PER_WEEK] =
    'comfort';
  return account.saveSchedule({ targetType: 'installation', targetId: installation.id }, slots);
}

function startBoost({ account, heater }) {
  return account.applySettings(
    { deviceId: heater.id },
    { boost: { setpointC: 24, endsAt: getFutureInstant(85) } },
  );
}

function startHoliday({ account, installation }) {
  const holiday = { startsAt: getFutureInstant(-1), endsAt: getFutureInstant(7 * DAY_MINUTES) };
  return account.applySettings({ installationId: installation.id }, { holiday });
}

captureScreen('device-detail', { path: getDevicePath('Bay window') });
captureDeviceState('auto', { path: getDevicePath('Towel rail') });
captureDeviceState('product-offline', { path: getDevicePath('Washbasin') });
captureDeviceState('off', { setUp: setUpDevice({ settings: { mode: 'off' } }) });
captureDeviceState('boost', { setUp: setUpDevice({}, startBoost) });
captureDeviceState('holiday', { setUp: setUpDevice({}, startHoliday) });
captureDeviceState('hotel-fahrenheit', {
  unit: 'F',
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
captureDeviceState('unassigned', {
  setUp: setUpDevice({}, ({ account, installation }) =>
    account.http.delete(`/installations/${installation.id}`),
  ),
});
captureDeviceState('queued', {
  setUp: setUpDevice({}),
  prepare: async (context) => {
    await context.page.context().setOffline(true);
    await context.page.getByRole('status').getByText(context.t('connection.offline')).waitFor();
    await pressControl('radio', 'modes.eco')(context);
  },
});
captureDialog('boost', {
  path: getDevicePath('Towel rail'),
  prepare: pressControl('button', 'boost.title'),
});

captureScreen('advanced', { path: getAdvancedPath('Bay window') });
captureScreen('advanced-thermostat', { path: getAdvancedPath('Floor heating'), states: [] });
captureDialog('advanced-dim-screen', { path: getAdvancedPath('Bedside') });
captureDialog('advanced-product-offline', { path: getAdvancedPath('Washbasin') });
captureDialog('advanced-custom-color', {
  path: getAdvancedPath('Towel rail'),
  prepare: pressControl('radio', 'screenColor.names.custom'),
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
    prepare: pressControl('button', key),
  }),
);

captureScreen('holiday', { path: ({ home }) => `/installations/${home.id}/holiday` });
captureDialog('holiday-banner', {
  setUp: async ({ account, addHeater }) => {
    const installation = await account.createInstallation({ name: 'Casa Aurora' });
    const zone = await account.createZone({ installation, name: 'Living room' });
    await addHeater({ installation, zone });
    await startHoliday({ account, installation });
    return `/installations/${installation.id}`;
  },
});
