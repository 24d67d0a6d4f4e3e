import { SCREEN_COLORS } from '../../src/helpers/screenColor.js';

const FLOOR_NUMBERS = [1, 2, 3];
const FLOOR_MODES = ['comfort', 'auto', 'auto'];
const ROOMS_PER_FLOOR = 8;
const VACANT_ROOM_NUMBERS = [103, 107, 205, 302, 304, 308];
const GUEST_SETPOINTS_C = { 102: 23, 204: 22.5, 306: 19.5 };
const RATED_POWERS_W = [1000, 1200, 750, 1500, 1200];

const floorNames = FLOOR_NUMBERS.map((floorNumber) => `Floor ${floorNumber}`);
const roomNumbers = FLOOR_NUMBERS.flatMap((floorNumber) =>
  Array.from({ length: ROOMS_PER_FLOOR }, (_, index) => floorNumber * 100 + index + 1),
);

function buildRoomZone(roomNumber) {
  return {
    name: `Room ${roomNumber}`,
    parent: `Floor ${Math.floor(roomNumber / 100)}`,
    settings: VACANT_ROOM_NUMBERS.includes(roomNumber) ? { mode: 'eco' } : undefined,
  };
}

function buildRoomHeater(roomNumber) {
  const setpointC = GUEST_SETPOINTS_C[roomNumber];
  const baseTempC = VACANT_ROOM_NUMBERS.includes(roomNumber) ? 17.4 : 20.2;
  return {
    name: `Radiator ${roomNumber}`,
    zone: `Room ${roomNumber}`,
    serial: `TP-R-25C10${roomNumber}`,
    ratedPowerW: RATED_POWERS_W[roomNumber % RATED_POWERS_W.length],
    tempC: baseTempC + (roomNumber % 7) * 0.2,
    settings: setpointC && { setpointC },
  };
}

function buildFloorEntries(mode) {
  return floorNames.map((zone) => ({ zone, mode, setpointC: 21 }));
}

/** @type {import('./installation.js').InstallationPlan} */
export const HOTEL_PLAN = {
  installation: { name: 'Hotel Belvedere', type: 'business', pricePerKWh: 0.22, currency: 'EUR' },
  settings: { mode: 'auto', setpointC: 21 },
  schedule: 'home',
  historyDayCount: 35,
  zones: [
    ...floorNames.map((name, index) => ({
      name,
      settings: { mode: FLOOR_MODES[index], hotelMode: true, screenColor: SCREEN_COLORS.amber },
    })),
    ...roomNumbers.map(buildRoomZone),
    { name: 'Lobby', settings: { mode: 'comfort', lock: true } },
    { name: 'Sala Caffè', settings: { mode: 'auto', lock: true }, schedule: 'office' },
  ],
  heaters: [
    ...roomNumbers.map(buildRoomHeater),
    {
      name: 'Reception floor',
      zone: 'Lobby',
      model: 'thermostat_ct',
      serial: 'TP-C-25C20001',
      ratedPowerW: 2000,
      tempC: 20.5,
      settings: { floorProbe: true },
    },
    { name: 'Veranda', zone: 'Sala Caffè', serial: 'TP-R-25C10002', tempC: 19.8 },
  ],
  environments: [
    { name: 'Fully booked', icon: 'bed', entries: buildFloorEntries('comfort') },
    { name: 'Low season', icon: 'leaf', entries: buildFloorEntries('eco') },
    { name: 'Closed', icon: 'snowflake', entries: buildFloorEntries('antifrost') },
  ],
};
