import range from 'lodash/range.js';

/** Low enough that a mistyped number cannot create hundreds of zones to delete one by one. */
export const MAX_ZONE_RANGE_SIZE = 200;

/** @returns {number | null} The whole number in `text`, which can have surrounding spaces. */
export function parseRoomNumber(text) {
  return /^\s*\d{1,6}\s*$/.test(text) ? Number(text) : null;
}

/**
 * Checks two room numbers as typed.
 * @returns {'notNumber' | 'descending' | 'tooMany' | null} Null when they form a valid range.
 */
export function findRangeError({ firstNumber, lastNumber }) {
  const first = parseRoomNumber(firstNumber);
  const last = parseRoomNumber(lastNumber);
  if (first === null || last === null) {
    return 'notNumber';
  }
  if (last < first) {
    return 'descending';
  }
  return last - first >= MAX_ZONE_RANGE_SIZE ? 'tooMany' : null;
}

/**
 * Lists the names of a range, such as "Room 101" to "Room 130". Leading zeros are kept.
 * @param {{prefix: string, firstNumber: string, lastNumber: string}} fields As typed.
 * @returns {string[]} Empty when the range is invalid.
 */
export function buildZoneNames({ prefix, firstNumber, lastNumber }) {
  if (findRangeError({ firstNumber, lastNumber })) {
    return [];
  }
  const digitCount = firstNumber.trim().length;
  return range(Number(firstNumber), Number(lastNumber) + 1).map((number) =>
    `${prefix.trim()} ${String(number).padStart(digitCount, '0')}`.trim(),
  );
}
