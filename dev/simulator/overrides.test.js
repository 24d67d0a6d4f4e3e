import { createTestFirmware } from '../testing/firmware.js';

const BOOST = { setpointC: 25, endsAt: '2027-01-11T13:00Z' };

describe('boost', () => {
  test('Comfort 21, Eco, boost, cancel and Comfort ends on 21', () => {
    const { firmware, sendCommand } = createTestFirmware();

    [{ mode: 'eco' }, { boost: BOOST }, { boost: null }, { mode: 'comfort' }].forEach(sendCommand);

    expect(firmware.getState()).toMatchObject({ targetC: 21, setpointC: 21 });
  });

  test('lasts 60 elapsed minutes across the autumn clock change', () => {
    const { sendCommand, runUntil } = createTestFirmware({ startTime: '2027-10-31T00:30Z' });

    sendCommand({ boost: { setpointC: 25, endsAt: '2027-10-31T02:30+01:00' } });

    expect(runUntil('2027-10-31T01:29Z').targetC).toBe(25);
    expect(runUntil('2027-10-31T01:30Z')).toMatchObject({ targetC: 21, boost: null });
  });

  test.each([{ mode: 'eco' }, { setpointC: 19 }])('is ended by %j', (set) => {
    const { firmware, sendCommand } = createTestFirmware({ settings: { boost: BOOST } });

    sendCommand(set);

    expect(firmware.getState().boost).toBeNull();
  });

  test('continues after a change of brightness', () => {
    const { firmware, sendCommand } = createTestFirmware({ settings: { boost: BOOST } });

    sendCommand({ brightnessPct: 10 });

    expect(firmware.getState().targetC).toBe(25);
  });

  test('does not start when it arrives after its end', () => {
    const { firmware, sendCommand } = createTestFirmware({ startTime: '2027-01-11T13:05Z' });

    sendCommand({ boost: BOOST });

    expect(firmware.getState()).toMatchObject({ targetC: 21, boost: null });
  });

  test('is clamped to 23 when hotel mode is switched on', () => {
    const { firmware, sendCommand } = createTestFirmware({ settings: { boost: BOOST } });

    sendCommand({ hotelMode: true });

    expect(firmware.getState().targetC).toBe(23);
  });
});

describe('holiday', () => {
  const holiday = { startsAt: '2027-01-11T12:30Z', endsAt: '2027-01-13T08:00Z' };

  test('holds anti-frost between its start and its end', () => {
    const { runUntil } = createTestFirmware({ settings: { holiday } });

    expect(runUntil('2027-01-11T12:29Z').targetC).toBe(21);
    expect(runUntil('2027-01-11T12:30Z').targetC).toBe(7);
    expect(runUntil('2027-01-13T08:00Z')).toMatchObject({ targetC: 21, holiday: null });
  });

  test('is overridden by a boost until the boost ends', () => {
    const { runUntil } = createTestFirmware({ settings: { holiday, boost: BOOST } });

    expect(runUntil('2027-01-11T12:45Z').targetC).toBe(25);
    expect(runUntil('2027-01-11T13:00Z').targetC).toBe(7);
  });
});

describe('open window', () => {
  const detectingHeater = { room: { tempC: 21 }, settings: { openWindowDetection: true } };

  test('a fall of 4 °C holds anti-frost for 30 minutes', () => {
    const { firmware, runUntil } = createTestFirmware(detectingHeater);

    firmware.room.tempC = 17;

    expect(runUntil('2027-01-11T12:29Z')).toMatchObject({ windowOpen: true, targetC: 7 });
    expect(runUntil('2027-01-11T12:30Z')).toMatchObject({ windowOpen: false, targetC: 21 });
  });

  test('a fall of 3.5 °C is ignored', () => {
    const { firmware, runUntil } = createTestFirmware(detectingHeater);

    firmware.room.tempC = 17.5;

    expect(runUntil('2027-01-11T12:01Z').windowOpen).toBe(false);
  });

  test('a fall of 5 °C over more than 30 minutes is ignored', () => {
    const { firmware, runUntil } = createTestFirmware(detectingHeater);

    firmware.room.tempC = 18;
    runUntil('2027-01-11T12:31Z');
    firmware.room.tempC = 16;

    expect(runUntil('2027-01-11T12:32Z').windowOpen).toBe(false);
  });

  test('a new temperature offset does not count as a fall', () => {
    const { sendCommand, runUntil } = createTestFirmware(detectingHeater);

    sendCommand({ temperatureOffsetC: -5 });

    expect(runUntil('2027-01-11T12:01Z').windowOpen).toBe(false);
  });

  test('heating continues while detection is off', () => {
    const { firmware, runUntil } = createTestFirmware();

    firmware.room.isWindowOpen = true;

    expect(runUntil('2027-01-11T12:10Z')).toMatchObject({ windowOpen: false, powerW: 1000 });
  });
});
