import { buildZone } from '../../dev/fakes/records.js';
import { excludeZone, isEnvironmentActive, resolveEntries, updateEntries } from './environments.js';

const floor = buildZone({ id: 'floor' });
const bedroom = buildZone({ id: 'bedroom', parentZoneId: 'floor' });
const study = buildZone({ id: 'study', parentZoneId: 'floor' });
const cellar = buildZone({ id: 'cellar', mode: 'off', setpointC: 15 });
const zones = [floor, bedroom, study, cellar];

const buildEntry = (zoneId, mode, setpointC) => ({ zoneId, mode, setpointC });

describe('resolveEntries', () => {
  test('gives a sub-zone without an entry that of its parent', () => {
    const entries = [buildEntry('study', 'off', 19), buildEntry('floor', 'eco', 21)];

    expect(resolveEntries(entries, zones)).toEqual([
      buildEntry('floor', 'eco', 21),
      buildEntry('bedroom', 'eco', 21),
      buildEntry('study', 'off', 19),
    ]);
  });

  test('drops the entry of a deleted zone', () => {
    expect(resolveEntries([buildEntry('attic', 'eco', 20)], zones)).toEqual([]);
  });
});

describe('isEnvironmentActive', () => {
  test.each([
    { mode: 'comfort', setpointC: 20, zoneFields: { mode: 'comfort' }, expected: true },
    { mode: 'comfort', setpointC: 20, zoneFields: { mode: 'auto' }, expected: false },
    { mode: 'eco', setpointC: 21, zoneFields: { mode: 'eco' }, expected: false },
    { mode: 'auto', setpointC: 21, zoneFields: { mode: 'auto' }, expected: false },
    { mode: 'antifrost', setpointC: 21, zoneFields: { mode: 'antifrost' }, expected: true },
    {
      mode: 'comfort',
      setpointC: 28,
      zoneFields: { hotelAll: true, setpointC: 23 },
      expected: true,
    },
  ])(
    'is $expected for $mode at $setpointC and zone $zoneFields',
    ({ mode, setpointC, zoneFields, expected }) => {
      const zone = buildZone({ setpointC: 20, ...zoneFields });

      expect(isEnvironmentActive({ entries: [buildEntry(zone.id, mode, setpointC)] }, [zone])).toBe(
        expected,
      );
    },
  );

  test('ignores zones that the environment does not reach', () => {
    expect(isEnvironmentActive({ entries: [buildEntry('floor', 'comfort', 20)] }, zones)).toBe(
      true,
    );
  });

  test('is false when a sub-zone differs from the entry that it inherits', () => {
    const environment = { entries: [buildEntry('floor', 'comfort', 20)] };

    expect(isEnvironmentActive(environment, [floor, { ...bedroom, mode: 'off' }])).toBe(false);
  });

  test('is false without entries', () => {
    expect(isEnvironmentActive({ entries: [] }, zones)).toBe(false);
  });
});

describe('editing', () => {
  const entries = [
    buildEntry('floor', 'eco', 20),
    buildEntry('bedroom', 'eco', 18),
    buildEntry('study', 'off', 22),
  ];

  test('a new mode reaches sub-zones and keeps their setpoints', () => {
    expect(updateEntries(entries, zones, 'floor', { mode: 'auto' })).toEqual([
      buildEntry('floor', 'auto', 20),
      buildEntry('bedroom', 'auto', 18),
      buildEntry('study', 'auto', 22),
    ]);
  });

  test('a change to all zones adds the missing ones with their present setpoints', () => {
    expect(updateEntries(entries, zones, null, { mode: 'eco' })).toContainEqual(
      buildEntry('cellar', 'eco', 15),
    );
  });

  test('a setpoint for all zones leaves an excluded zone out', () => {
    expect(updateEntries(entries, zones, null, { setpointC: 21 })).toEqual([
      buildEntry('floor', 'eco', 21),
      buildEntry('bedroom', 'eco', 21),
      buildEntry('study', 'off', 21),
    ]);
  });

  test('an excluded sub-zone is not reached through its parent', () => {
    expect(resolveEntries(excludeZone(entries, zones, 'bedroom'), zones)).toEqual([
      buildEntry('study', 'off', 22),
    ]);
  });
});
