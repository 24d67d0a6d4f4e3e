import { buildDevice, buildZone } from '../../dev/fakes/records.js';
import { findEffectiveSchedule } from './scheduleInheritance.js';

const floor = buildZone({ id: 'floor' });
const room = buildZone({ id: 'room', parentZoneId: 'floor' });
const radiator = buildDevice({ id: 'radiator', zoneId: 'room' });

function findSourceId(record, ownerIds) {
  const schedules = ['installation-1', ...ownerIds].map((targetId) => ({ targetId }));
  return findEffectiveSchedule(schedules, [floor, room], record).targetId;
}

test.each([
  [['floor', 'room', 'radiator'], 'radiator'],
  [['floor', 'room'], 'room'],
  [['floor'], 'floor'],
  [[], 'installation-1'],
])('with own schedules for %j, a device follows that of %s', (ownerIds, expectedId) => {
  expect(findSourceId(radiator, ownerIds)).toBe(expectedId);
});

test('a sub-zone follows the schedule of its parent', () => {
  expect(findSourceId(room, ['floor', 'radiator'])).toBe('floor');
});

test("a device without a zone follows the installation's schedule", () => {
  expect(findSourceId({ ...radiator, zoneId: null }, ['room'])).toBe('installation-1');
});
