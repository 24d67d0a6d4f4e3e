/** @typedef {import('../api/schema').Device} Device */

export const COLD_ROOM_LIMIT_C = 5;

/** @param {Device} device */
export function isHeating(device) {
  return device.online && device.powerW > 0;
}

function hasLiveTemperature(device) {
  return device.online && device.currentTempC !== null;
}

/** Predicates on a device, by filter name. */
export const deviceFilters = {
  all: () => true,
  heating: isHeating,
  individual: (device) => device.individual,
  offline: (device) => !device.online,
  unassigned: (device) => device.zoneId === null,
  unconfirmed: (device) => device.hasPendingFields,
  cold: (device) => hasLiveTemperature(device) && device.currentTempC < COLD_ROOM_LIMIT_C,
};

/**
 * Selects the devices that the lists of `installationId` show: its own, and those whose
 * installation was deleted. Without `installationId`, selects all.
 * @param {Device[]} devices
 */
export function getListedDevices(devices, installationId) {
  return installationId
    ? devices.filter((device) => [installationId, null].includes(device.installationId))
    : devices;
}

/**
 * Counts `devices` by state. `averageTempC` covers online devices only, and is null without one.
 * @param {Device[]} devices
 */
export function summarizeDevices(devices) {
  const temperaturesC = devices.filter(hasLiveTemperature).map((device) => device.currentTempC);
  const temperatureSum = temperaturesC.reduce((sum, temperatureC) => sum + temperatureC, 0);
  return {
    deviceCount: devices.length,
    heatingCount: devices.filter(deviceFilters.heating).length,
    individualCount: devices.filter(deviceFilters.individual).length,
    offlineCount: devices.filter(deviceFilters.offline).length,
    windowOpenCount: devices.filter((device) => device.online && device.windowOpen).length,
    boostCount: devices.filter((device) => device.boost).length,
    lockedCount: devices.filter((device) => device.lock).length,
    hotelModeCount: devices.filter((device) => device.hotelMode).length,
    averageTempC: temperaturesC.length > 0 ? temperatureSum / temperaturesC.length : null,
  };
}

/**
 * Counts how many of `devices` have confirmed every change that was sent to them.
 * @param {Device[]} devices
 */
export function summarizeConfirmations(devices) {
  const unconfirmedDevices = devices.filter(deviceFilters.unconfirmed);
  const offlineCount = unconfirmedDevices.filter(deviceFilters.offline).length;
  return {
    deviceCount: devices.length,
    confirmedCount: devices.length - unconfirmedDevices.length,
    waitingCount: unconfirmedDevices.length - offlineCount,
    offlineCount,
  };
}
