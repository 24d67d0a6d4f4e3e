import { SLOTS_PER_HOUR } from '../../helpers/schedule.js';

export const ROW_COUNT = 4;
export const HOURS_PER_ROW = 24 / ROW_COUNT;
export const SLOTS_PER_ROW = HOURS_PER_ROW * SLOTS_PER_HOUR;
export const LABEL_HEIGHT = 19;
export const CELL_HEIGHT = 37;
export const CELL_RADIUS = 8;
export const ROW_HEIGHT = LABEL_HEIGHT + CELL_HEIGHT;

/**
 * @param {{ x: number, y: number }} point Relative to the grid; it may lie outside.
 * @param {number} gridWidth
 * @returns {number} The nearest slot of the day, from 0 to 95.
 */
export function getSlotIndexAtPoint({ x, y }, gridWidth) {
  'worklet';
  const clampIndex = (position, count) => Math.min(count - 1, Math.max(0, Math.floor(position)));
  const rowIndex = clampIndex(y / ROW_HEIGHT, ROW_COUNT);
  const columnIndex = clampIndex((x / gridWidth) * SLOTS_PER_ROW, SLOTS_PER_ROW);
  return rowIndex * SLOTS_PER_ROW + columnIndex;
}

/**
 * A drag selects every slot between its two ends, so a fast one skips none.
 * @returns {{ startIndex: number, endIndex: number }} `endIndex` is exclusive.
 */
export function getSelectedRange(anchorIndex, cursorIndex) {
  'worklet';
  return {
    startIndex: Math.min(anchorIndex, cursorIndex),
    endIndex: Math.max(anchorIndex, cursorIndex) + 1,
  };
}
