import { findNextChange, getSlotIndex, getSlotMode, groupIntoBlocks } from './schedule.js';

const SUNDAY_START_INDEX = 576;

/** Eco in Rome, with Comfort from `startIndex` up to `endIndex`. */
function buildSchedule(startIndex, endIndex) {
  return {
    slots: Array(672).fill('eco').fill('comfort', startIndex, endIndex),
    timeZone: 'Europe/Rome',
  };
}

test.each([
  ['2027-01-10T23:00:00Z', 'Europe/Rome', 0],
  ['2027-01-10T22:59:59Z', 'Europe/Rome', 671],
  ['2027-01-10T23:00:00Z', 'Asia/Kathmandu', 19],
  ['2027-01-10T23:00:00Z', 'America/New_York', 648],
])('%s in %s is slot %i', (instant, timeZone, expectedIndex) => {
  expect(getSlotIndex(new Date(instant), timeZone)).toBe(expectedIndex);
});

test.each([
  ['2027-01-11T06:59+01:00', 'eco'],
  ['2027-01-11T07:00+01:00', 'comfort'],
])('with Comfort from 07:00, the mode at %s is %s', (instant, expectedMode) => {
  expect(getSlotMode(buildSchedule(28, 92), new Date(instant))).toBe(expectedMode);
});

describe('findNextChange', () => {
  test('looks from Sunday into the next week', () => {
    expect(findNextChange(buildSchedule(28, 92), new Date('2027-01-10T22:07Z'))).toEqual({
      mode: 'comfort',
      startsAt: new Date('2027-01-11T06:00Z'),
    });
  });

  test('is null when the whole week has one mode', () => {
    expect(findNextChange(buildSchedule(0, 672), new Date('2027-01-11T12:00Z'))).toBeNull();
  });

  test('keeps 07:00 local time across the spring clock change', () => {
    const schedule = buildSchedule(SUNDAY_START_INDEX + 28, SUNDAY_START_INDEX + 92);

    const { startsAt } = findNextChange(schedule, new Date('2027-03-27T22:00Z'));

    expect(startsAt).toEqual(new Date('2027-03-28T05:00Z'));
  });

  test('passes over slots that the spring clock change skips', () => {
    const schedule = buildSchedule(SUNDAY_START_INDEX + 8, SUNDAY_START_INDEX + 12);

    const { startsAt } = findNextChange(schedule, new Date('2027-03-22T12:00Z'));

    expect(startsAt).toEqual(new Date('2027-04-04T02:00+02:00'));
  });

  test('finds the second run of slots that the autumn clock change repeats', () => {
    const schedule = buildSchedule(SUNDAY_START_INDEX + 8, SUNDAY_START_INDEX + 10);

    const { startsAt } = findNextChange(schedule, new Date('2027-10-31T02:40+02:00'));

    expect(startsAt).toEqual(new Date('2027-10-31T02:00+01:00'));
  });
});

test('groupIntoBlocks joins adjacent slots of the same mode', () => {
  expect(groupIntoBlocks(['eco', 'eco', 'off', 'eco'])).toEqual([
    { mode: 'eco', startIndex: 0, endIndex: 2 },
    { mode: 'off', startIndex: 2, endIndex: 3 },
    { mode: 'eco', startIndex: 3, endIndex: 4 },
  ]);
});
