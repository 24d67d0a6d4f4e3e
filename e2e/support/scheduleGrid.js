import { parseSlotTime } from '../../src/helpers/scheduleEditing.js';
import { ROW_COUNT, SLOTS_PER_ROW } from '../../src/screens/schedule-editor/gridGeometry.js';

/**
 * Presses the slot at `firstTime` and moves to the slot at `lastTime` in a single pointer event.
 * The caller releases the mouse.
 *
 * @param {import('@playwright/test').Locator} grid
 * @param {string} firstTime `HH:mm`.
 * @param {string} lastTime `HH:mm`.
 */
export async function dragAcrossSlots(grid, firstTime, lastTime) {
  await hoverSlot(grid, firstTime);
  await grid.page().mouse.down();
  await hoverSlot(grid, lastTime);
}

async function hoverSlot(grid, time) {
  const { width, height } = await grid.boundingBox();
  const slotIndex = parseSlotTime(time);
  const x = (((slotIndex % SLOTS_PER_ROW) + 0.5) / SLOTS_PER_ROW) * width;
  const y = ((Math.floor(slotIndex / SLOTS_PER_ROW) + 0.5) / ROW_COUNT) * height;
  await grid.hover({ position: { x, y } });
}
