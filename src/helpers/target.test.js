import { getHolidayStatus, resolveTarget } from './target.js';

const NOW = new Date('2027-01-11T10:00:00Z');
const BOOST = { setpointC: 24, endsAt: '2027-01-11T10:30:00Z' };
const HOLIDAY = { startsAt: '2027-01-10T08:00:00Z', endsAt: '2027-01-17T16:00:00Z' };

function resolveSettings(settings, input) {
  return resolveTarget({
    settings: { mode: 'comfort', setpointC: 21, ...settings },
    now: NOW,
    ...input,
  });
}

describe('resolveTarget', () => {
  test.each([
    ['comfort', 21],
    ['eco', 17.5],
    ['antifrost', 7],
    ['off', null],
  ])('%s has the target %s', (mode, expectedTargetC) => {
    expect(resolveSettings({ mode }, { slotMode: 'eco' })).toEqual({
      targetC: expectedTargetC,
      reason: 'mode',
    });
  });

  test('Auto follows the slot', () => {
    expect(resolveSettings({ mode: 'auto' }, { slotMode: 'eco' })).toEqual({
      targetC: 17.5,
      reason: 'schedule',
    });
  });

  test('a holiday takes precedence over the mode', () => {
    expect(resolveSettings({ holiday: HOLIDAY })).toEqual({ targetC: 7, reason: 'holiday' });
  });

  test('a boost takes precedence over a holiday', () => {
    expect(resolveSettings({ holiday: HOLIDAY, boost: BOOST })).toEqual({
      targetC: 24,
      reason: 'boost',
    });
  });

  test('the mode applies again at the instant that a boost ends', () => {
    expect(resolveSettings({ boost: BOOST }, { now: new Date(BOOST.endsAt) })).toEqual({
      targetC: 21,
      reason: 'mode',
    });
  });

  test('an open window takes precedence over a boost', () => {
    expect(resolveSettings({ boost: BOOST }, { windowOpen: true })).toEqual({
      targetC: 7,
      reason: 'window',
    });
  });

  test.each([
    [{ mode: 'off' }, null],
    [{ setpointC: 5 }, 5],
  ])('an open window does not raise the target of %j', (settings, expectedTargetC) => {
    expect(resolveSettings(settings, { windowOpen: true }).targetC).toBe(expectedTargetC);
  });
});

describe('getHolidayStatus', () => {
  test.each([
    ['2027-01-10T07:59:59Z', 'planned'],
    ['2027-01-10T08:00:00Z', 'running'],
    ['2027-01-17T16:00:00Z', null],
  ])('at %s is %s', (instant, expectedStatus) => {
    expect(getHolidayStatus(HOLIDAY, new Date(instant))).toBe(expectedStatus);
  });
});
