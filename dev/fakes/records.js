/** Builders of valid API records with overridable fields. The default ids refer to each other. */

/** @returns {import('../../src/api/schema').Installation} */
export function buildInstallation(fields) {
  return {
    id: 'installation-1',
    ownerId: 'account-1',
    name: 'Casa Aurora',
    type: 'home',
    timeZone: 'Europe/Rome',
    globalMode: 'comfort',
    setpointC: 20,
    holiday: null,
    pricePerKWh: null,
    currency: null,
    ...fields,
  };
}

/** @returns {import('../../src/api/schema').Zone} */
export function buildZone(fields) {
  return {
    id: 'zone-1',
    installationId: 'installation-1',
    parentZoneId: null,
    name: 'Living room',
    mode: 'comfort',
    setpointC: 20,
    lockAll: false,
    hotelAll: false,
    boost: null,
    ...fields,
  };
}

/** @returns {import('../../src/api/schema').Device} */
export function buildDevice(fields) {
  return {
    id: 'device-1',
    serial: 'TR-2701-004518',
    model: 'radiator',
    installationId: 'installation-1',
    zoneId: 'zone-1',
    name: 'Bay window',
    firmware: '1.0.0',
    ratedPowerW: 1200,
    online: true,
    lastSeen: '2027-01-11T17:40:00Z',
    currentTempC: 19.6,
    powerW: 0,
    targetC: 20,
    heatingState: 'idle',
    floorTempC: null,
    windowOpen: false,
    setpointC: 20,
    mode: 'comfort',
    brightnessPct: 70,
    lock: false,
    hotelMode: false,
    earlyStart: false,
    floorProbe: null,
    screenColor: '#FFFFFF',
    boost: null,
    holiday: null,
    openWindowDetection: false,
    temperatureOffsetC: 0,
    individual: false,
    hasPendingFields: false,
    version: 1,
    ...fields,
  };
}
