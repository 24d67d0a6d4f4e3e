/** The limit for the name of an installation, zone, device or environment. */
export const MAX_NAME_LENGTH = 40;

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const naturalCollator = new Intl.Collator(undefined, { numeric: true });

/** Removes case, accents and extra whitespace, so that "caffe" matches " Caffè ". */
export function foldText(text) {
  const unaccentedText = text.normalize('NFD').replace(COMBINING_MARKS, '');
  return unaccentedText.toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Compares two strings in natural order: "Room 2" precedes "Room 10". */
export function compareNames(firstName, secondName) {
  return naturalCollator.compare(firstName, secondName);
}

/** Returns a copy of `items` in natural order of their `name`. */
export function sortByName(items) {
  return [...items].sort((first, second) => compareNames(first.name, second.name));
}
