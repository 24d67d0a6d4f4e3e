import { DateTime } from 'luxon';

import { getSupportedTimeZone } from './timeZones.js';

/**
 * @typedef {import('../api/schema').SlotMode} SlotMode
 * @typedef {{ slots: SlotMode[], timeZone: string }} WeeklySchedule
 * @typedef {{ mode: SlotMode, startIndex: number, endIndex: number }} Block `endIndex` is exclusive.
 */

export const SLOT_MODES = ['comfort', 'eco', 'antifrost', 'off'];
export const SLOT_MINUTES = 15;
export const SLOTS_PER_HOUR = 60 / SLOT_MINUTES;
export const SLOTS_PER_DAY = 24 * SLOTS_PER_HOUR;
export const SLOTS_PER_WEEK = 7 * SLOTS_PER_DAY;

const SLOT_DURATION_MS = SLOT_MINUTES * 60_000;
const MAX_CACHED_SLOT_INDEXES = 10_000;

// A time-zone conversion calls Intl, which is slow, and callers repeat the same few instants.
const slotIndexCache = new Map();

function getSlotStartMs(date) {
  // Every UTC offset is a multiple of 15 minutes, so slot boundaries are the same in all time zones.
  return Math.floor(date.getTime() / SLOT_DURATION_MS) * SLOT_DURATION_MS;
}

function computeSlotIndex(date, timeZone) {
  const { weekday, hour, minute } = DateTime.fromJSDate(date, {
    zone: getSupportedTimeZone(timeZone),
  });
  return (weekday - 1) * SLOTS_PER_DAY + hour * SLOTS_PER_HOUR + Math.floor(minute / SLOT_MINUTES);
}

/**
 * @param {Date} date
 * @param {string} timeZone An IANA name.
 * @returns {number} The wall-clock slot of `date`, from 0 (Monday 00:00) to 671.
 */
export function getSlotIndex(date, timeZone) {
  const cacheKey = `${timeZone} ${getSlotStartMs(date)}`;
  if (!slotIndexCache.has(cacheKey)) {
    if (slotIndexCache.size >= MAX_CACHED_SLOT_INDEXES) {
      slotIndexCache.clear();
    }
    slotIndexCache.set(cacheKey, computeSlotIndex(date, timeZone));
  }
  return slotIndexCache.get(cacheKey);
}

/**
 * @param {WeeklySchedule} schedule
 * @param {Date} date
 * @returns {SlotMode} The mode that `schedule` runs at `date`.
 */
export function getSlotMode({ slots, timeZone }, date) {
  return slots[getSlotIndex(date, timeZone)];
}

/**
 * Advances in elapsed time, so a clock change skips or repeats slots as a heater does.
 *
 * @param {WeeklySchedule} schedule
 * @param {Date} date
 * @returns {{ mode: SlotMode, startsAt: Date } | null} Null when the whole week has one mode.
 */
export function findNextChange(schedule, date) {
  const currentMode = getSlotMode(schedule, date);
  if (schedule.slots.every((mode) => mode === currentMode)) {
    return null;
  }

  // Two weeks, because a clock change can skip the only slots that differ.
  for (let slotCount = 1; slotCount <= 2 * SLOTS_PER_WEEK; slotCount += 1) {
    const startsAt = new Date(getSlotStartMs(date) + slotCount * SLOT_DURATION_MS);
    const mode = getSlotMode(schedule, startsAt);
    if (mode !== currentMode) {
      return { mode, startsAt };
    }
  }
  return null;
}

/**
 * @param {number} slotIndex From 0 to 671.
 * @returns {number} From 0 (Monday) to 6.
 */
export function getDayIndex(slotIndex) {
  return Math.floor(slotIndex / SLOTS_PER_DAY);
}

/**
 * @param {SlotMode[]} slots A week.
 * @param {number} dayIndex From 0 (Monday) to 6.
 * @returns {SlotMode[]} The 96 slots of that day.
 */
export function getDaySlots(slots, dayIndex) {
  return slots.slice(dayIndex * SLOTS_PER_DAY, (dayIndex + 1) * SLOTS_PER_DAY);
}

/**
 * @param {SlotMode[]} slots
 * @returns {Block[]} One block for each run of equal modes.
 */
export function groupIntoBlocks(slots) {
  const blocks = [];
  slots.forEach((mode, index) => {
    if (mode === slots[index - 1]) {
      blocks[blocks.length - 1].endIndex += 1;
    } else {
      blocks.push({ mode, startIndex: index, endIndex: index + 1 });
    }
  });
  return blocks;
}
