import { findChapter, VIDEO_TIMELINES } from './videoTimelines.js';

test.each([
  [0, 'power'],
  [3.4, 'power'],
  [3.5, 'keys'],
  [18, 'join'],
])('at %d s the pairing video shows the caption "%s"', (timeSeconds, expectedChapter) => {
  expect(findChapter(VIDEO_TIMELINES.pairingMode, timeSeconds)).toBe(expectedChapter);
});
