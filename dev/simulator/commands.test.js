import { createTestFirmware } from '../testing/firmware.js';

describe('commands', () => {
  test('a higher setpoint starts heating at the rated power', () => {
    const { firmware, sendCommand } = createTestFirmware({ room: { tempC: 21 } });

    sendCommand({ setpointC: 21.5 });

    expect(firmware.getState()).toMatchObject({ heatingState: 'heating', powerW: 1000 });
  });

  test('a repeated commandId is acknowledged without being applied again', () => {
    const { firmware } = createTestFirmware();
    const command = { commandId: 'first', set: { setpointC: 24 } };
    firmware.handleCommand(command);
    firmware.pressKey('minus');

    expect(firmware.handleCommand(command)).toEqual({ commandId: 'first', ok: true });
    expect(firmware.getState().setpointC).toBe(23.5);
  });

  test.each([
    ['eco', 17.5],
    ['antifrost', 7],
    ['off', null],
  ])('mode %s targets %s and keeps the setpoint', (mode, targetC) => {
    const { firmware, sendCommand } = createTestFirmware();

    sendCommand({ mode });

    expect(firmware.getState()).toMatchObject({ targetC, setpointC: 21 });
  });

  test('the temperature offset corrects the reading that regulation uses', () => {
    const { firmware, sendCommand } = createTestFirmware({ room: { tempC: 22 } });

    sendCommand({ temperatureOffsetC: -2.5 });

    expect(firmware.getState()).toMatchObject({ tempC: 19.5, heatingState: 'heating' });
  });

  test('firmware restored from JSON has the same state', () => {
    const { firmware, sendCommand } = createTestFirmware({ room: { tempC: 16 } });
    sendCommand({ mode: 'eco', lock: true });

    const restored = createTestFirmware(JSON.parse(JSON.stringify(firmware))).firmware;

    expect(restored.getState()).toEqual(firmware.getState());
  });
});

describe('lock', () => {
  test('disables the keys and the menu', () => {
    const { firmware } = createTestFirmware({ settings: { lock: true } });

    firmware.pressKey('plus');
    firmware.selectMenuMode('off');

    expect(firmware.getState()).toMatchObject({ setpointC: 21, mode: 'comfort' });
  });

  test('does not block a command', () => {
    const { firmware, sendCommand } = createTestFirmware({ settings: { lock: true } });

    sendCommand({ setpointC: 24 });

    expect(firmware.getState().setpointC).toBe(24);
  });
});

describe('hotel mode', () => {
  test.each([
    [16, 19],
    [27, 23],
  ])('switching it on clamps a setpoint of %d to %d', (setpointC, expectedSetpointC) => {
    const { firmware, sendCommand } = createTestFirmware({ settings: { setpointC } });

    sendCommand({ hotelMode: true });

    expect(firmware.getState().setpointC).toBe(expectedSetpointC);
  });

  test.each([18.5, 23.5])('refuses a whole command that has a setpoint of %d', (setpointC) => {
    const { firmware, sendCommand } = createTestFirmware({ settings: { hotelMode: true } });

    const ack = sendCommand({ setpointC, mode: 'eco' });

    expect(ack).toMatchObject({ ok: false, error: 'setpoint_out_of_range' });
    expect(firmware.getState()).toMatchObject({ setpointC: 21, mode: 'comfort' });
  });

  test('stops the + key at 23', () => {
    const { firmware } = createTestFirmware({ settings: { hotelMode: true, setpointC: 22.5 } });

    firmware.pressKey('plus');
    firmware.pressKey('plus');

    expect(firmware.getState().setpointC).toBe(23);
  });

  test('hides the menu', () => {
    const { firmware } = createTestFirmware({ settings: { hotelMode: true } });

    firmware.selectMenuMode('off');

    expect(firmware.getState().mode).toBe('comfort');
  });

  test('lets the Eco target fall below 19', () => {
    const { firmware } = createTestFirmware({ settings: { hotelMode: true, mode: 'eco' } });

    expect(firmware.getState().targetC).toBe(17.5);
  });
});

describe('floor probe', () => {
  const warmFloor = { model: 'thermostat_ct', room: { tempC: 20, floorTempC: 27 } };

  test('stops heating at a floor temperature of 27 and keeps the setpoint', () => {
    const { firmware, sendCommand } = createTestFirmware(warmFloor);

    sendCommand({ floorProbe: true, setpointC: 29 });

    expect(firmware.getState()).toMatchObject({ powerW: 0, floorTempC: 27, setpointC: 29 });
  });

  test('sets no limit while it is off', () => {
    const { firmware } = createTestFirmware(warmFloor);

    expect(firmware.getState()).toMatchObject({ powerW: 1000, floorTempC: null });
  });

  test('is refused by a radiator', () => {
    const { sendCommand } = createTestFirmware({ model: 'radiator' });

    expect(sendCommand({ floorProbe: true }).error).toBe('floor_probe_unsupported');
  });
});
