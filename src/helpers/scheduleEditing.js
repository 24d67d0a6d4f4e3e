import {
  getDayIndex,
  SLOT_MINUTES,
  SLOTS_PER_DAY,
  SLOTS_PER_HOUR,
  SLOTS_PER_WEEK,
} from './schedule.js';

/** @typedef {import('./schedule.js').SlotMode} SlotMode */

export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4];
export const WEEKEND_INDEXES = [5, 6];
export const DAY_INDEXES = [...WEEKDAY_INDEXES, ...WEEKEND_INDEXES];

/**
 * @param {{ startIndex: number, endIndex: number }} block Slot indexes within a day.
 * @returns {boolean} Whether the block ends on the day after it starts.
 */
export function crossesMidnight({ startIndex, endIndex }) {
  return endIndex <= startIndex;
}

/**
 * @param {SlotMode[]} slots A week.
 * @param {import('./schedule.js').Block} block Slot indexes within a day. An `endIndex` at or before
 *   `startIndex` is on the next day, which for Sunday is Monday.
 * @param {number[]} dayIndexes The days on which the block starts.
 * @returns {SlotMode[]} A new week.
 */
export function paintBlock(slots, block, dayIndexes) {
  const endIndex = crossesMidnight(block) ? block.endIndex + SLOTS_PER_DAY : block.endIndex;
  const paintedSlots = [...slots];
  for (const dayIndex of dayIndexes) {
    for (let index = block.startIndex; index < endIndex; index += 1) {
      paintedSlots[(dayIndex * SLOTS_PER_DAY + index) % SLOTS_PER_WEEK] = block.mode;
    }
  }
  return paintedSlots;
}

/**
 * @param {SlotMode[]} slots A week.
 * @param {number} sourceDayIndex
 * @param {number[]} targetDayIndexes
 * @returns {SlotMode[]} A new week.
 */
export function copyDay(slots, sourceDayIndex, targetDayIndexes) {
  return slots.map((mode, index) =>
    targetDayIndexes.includes(getDayIndex(index))
      ? slots[sourceDayIndex * SLOTS_PER_DAY + (index % SLOTS_PER_DAY)]
      : mode,
  );
}

/**
 * @param {string} time `HH:mm`.
 * @returns {number} The nearest slot boundary, from 0 to 95.
 */
export function parseSlotTime(time) {
  const [hour, minute] = time.split(':').map(Number);
  return (hour * SLOTS_PER_HOUR + Math.round(minute / SLOT_MINUTES)) % SLOTS_PER_DAY;
}

/**
 * @param {number} index A slot boundary within a day, from 0 to 96.
 * @returns {string} From "00:00" to "24:00".
 */
export function formatSlotTime(index) {
  const hour = Math.floor(index / SLOTS_PER_HOUR);
  const minute = (index % SLOTS_PER_HOUR) * SLOT_MINUTES;
  return `${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`;
}

/**
 * @param {{ startIndex: number, endIndex: number }} block
 * @returns {string} For example "17:00 – 22:30".
 */
export function formatSlotRange({ startIndex, endIndex }) {
  return `${formatSlotTime(startIndex)} – ${formatSlotTime(endIndex)}`;
}

/** @param {number} value An hour or a minute. */
export function formatTwoDigits(value) {
  return String(value).padStart(2, '0');
}
