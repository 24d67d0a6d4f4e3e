import { createTestFirmware } from '../testing/firmware.js';
import { shouldHeat } from './room.js';

test('a heated room warms by about 2 °C an hour', () => {
  const { runUntil } = createTestFirmware({ room: { tempC: 18 } });

  expect(runUntil('2027-01-11T13:00Z').tempC).toBeCloseTo(20, 0);
});

test.each([
  { tempC: 20.8, isHeating: false, expected: false },
  { tempC: 20.6, isHeating: false, expected: true },
  { tempC: 21.2, isHeating: true, expected: true },
  { tempC: 21.4, isHeating: true, expected: false },
])(
  'for a target of 21, $tempC with isHeating $isHeating gives $expected',
  ({ expected, ...input }) => {
    expect(shouldHeat({ ...input, targetC: 21 })).toBe(expected);
  },
);
