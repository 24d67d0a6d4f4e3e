import { buildDevice, buildZone } from '../../dev/fakes/records.js';
import { overlayCommands } from './commands.js';

function buildCommand(payload, fields) {
  return {
    target: { targetType: 'device', targetId: 'device-1' },
    status: 'queued',
    payload,
    ...fields,
  };
}

test('the latest command for a field wins', () => {
  const commands = [buildCommand({ setpointC: 21 }), buildCommand({ setpointC: 22 })];

  expect(overlayCommands(buildDevice(), 'device', commands).setpointC).toBe(22);
});

test('a failed command is not applied', () => {
  const commands = [buildCommand({ setpointC: 25 }, { status: 'failed' })];

  expect(overlayCommands(buildDevice(), 'device', commands).setpointC).toBe(20);
});

test('a command for another device is not applied', () => {
  const device = buildDevice({ id: 'device-2' });

  expect(overlayCommands(device, 'device', [buildCommand({ setpointC: 25 })])).toBe(device);
});

test('a mode change ends a boost', () => {
  const device = buildDevice({ boost: { setpointC: 24, endsAt: '2027-01-11T19:00:00Z' } });

  expect(overlayCommands(device, 'device', [buildCommand({ mode: 'eco' })]).boost).toBeNull();
});

test('hotel mode for a zone sets hotelAll and clamps the setpoint', () => {
  const command = buildCommand(
    { hotelMode: true },
    { target: { targetType: 'zone', targetId: 'zone-1' } },
  );

  expect(overlayCommands(buildZone({ setpointC: 26 }), 'zone', [command])).toMatchObject({
    hotelAll: true,
    setpointC: 23,
  });
});
