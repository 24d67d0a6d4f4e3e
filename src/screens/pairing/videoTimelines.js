/**
 * Chapter start times in seconds. The player takes its captions from them and media/ animates to
 * them, so run `npm run build:media` after a change.
 */
export const VIDEO_TIMELINES = {
  pairingMode: {
    durationSeconds: 18,
    chapterStarts: { power: 0, keys: 3.5, symbol: 10, join: 12.5 },
  },
  wifiHelp: {
    durationSeconds: 19.5,
    chapterStarts: { band: 0, password: 5, distance: 10, internet: 14.5 },
  },
};

/** Returns the name of the chapter of `timeline` that is playing at `timeSeconds`. */
export function findChapter({ chapterStarts }, timeSeconds) {
  const chapters = Object.keys(chapterStarts);
  return chapters.findLast((chapter) => chapterStarts[chapter] <= timeSeconds) ?? chapters[0];
}
