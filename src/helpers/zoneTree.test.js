import { sortByName } from './text.js';
import { flattenZoneTree, getSubtreeZoneIds, searchZones } from './zoneTree.js';

const zones = sortByName([
  { id: 'room-10', parentZoneId: 'floor', name: 'Room 10' },
  { id: 'cafe', parentZoneId: null, name: 'Sala Caffè' },
  { id: 'bathroom', parentZoneId: 'room-2', name: 'Bathroom' },
  { id: 'room-2', parentZoneId: 'floor', name: 'Room 2' },
  { id: 'floor', parentZoneId: null, name: 'Floor 1' },
]);

test('the tree lists each zone before its sub-zones, in natural order', () => {
  expect(flattenZoneTree(zones).map(({ zone, depth }) => [zone.name, depth])).toEqual([
    ['Floor 1', 0],
    ['Room 2', 1],
    ['Bathroom', 2],
    ['Room 10', 1],
    ['Sala Caffè', 0],
  ]);
});

test('a subtree holds the zone and its descendants only', () => {
  expect(getSubtreeZoneIds(zones, 'room-2')).toEqual(new Set(['room-2', 'bathroom']));
});

test.each(['caffe', 'CAFFÈ', ' sala  caffe\u0300 '])('searching "%s" finds Sala Caffè', (text) => {
  expect(searchZones(zones, text).map((zone) => zone.name)).toEqual(['Sala Caffè']);
});
