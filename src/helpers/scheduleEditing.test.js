import range from 'lodash/range.js';

import { copyDay, formatSlotRange, paintBlock, parseSlotTime } from './scheduleEditing.js';

const ECO_WEEK = Object.freeze(Array(672).fill('eco'));

function listComfortIndexes(slots) {
  return range(slots.length).filter((index) => slots[index] === 'comfort');
}

function paintComfort(startIndex, endIndex, dayIndexes, slots = ECO_WEEK) {
  return paintBlock(slots, { mode: 'comfort', startIndex, endIndex }, dayIndexes);
}

describe('paintBlock', () => {
  test('paints from the start up to the end on each given day', () => {
    expect(listComfortIndexes(paintComfort(28, 30, [0, 2]))).toEqual([28, 29, 220, 221]);
  });

  test('continues past midnight into the next day', () => {
    expect(listComfortIndexes(paintComfort(94, 2, [0]))).toEqual([94, 95, 96, 97]);
  });

  test('continues from Sunday into Monday', () => {
    expect(listComfortIndexes(paintComfort(95, 1, [6]))).toEqual([0, 671]);
  });

  test('leaves the next day unchanged when the block ends at 00:00', () => {
    expect(listComfortIndexes(paintComfort(94, 0, [0]))).toEqual([94, 95]);
  });

  test('paints 24 hours when the start equals the end', () => {
    expect(listComfortIndexes(paintComfort(0, 0, [1]))).toEqual(range(96, 192));
  });
});

test('copyDay replaces the target days and no others', () => {
  const slots = paintComfort(10, 11, [0], paintComfort(0, 1, [1, 2]));

  expect(listComfortIndexes(copyDay(slots, 0, [1, 6]))).toEqual([10, 106, 192, 586]);
});

test.each([
  ['06:30', 26],
  ['06:37', 26],
  ['06:38', 27],
  ['23:59', 0],
])('the slot boundary nearest to %s is %i', (time, expectedIndex) => {
  expect(parseSlotTime(time)).toBe(expectedIndex);
});

test('a range that lasts until midnight ends at 24:00', () => {
  expect(formatSlotRange({ startIndex: 1, endIndex: 96 })).toBe('00:15 – 24:00');
});
