import { expect } from '@playwright/test';

import { getAngle, getPoint, RING_RADIUS } from '../../src/components/dial/geometry.js';

const DRAG_STEP_COUNT = 12;

function getDial(page) {
  return page.getByRole('slider', { name: 'Temperature' });
}

/** Expects the dial to show `expectedText`, such as "21.0 °C". */
export function expectDialTarget(page, expectedText) {
  return expect(getDial(page)).toHaveAttribute('aria-valuetext', expectedText);
}

/** Returns a function from a temperature, and an angle beyond it, to that point of the ring. */
export async function locateRing(page) {
  await getDial(page).hover();
  const bounds = await getDial(page).boundingBox();
  return (temperatureC, addedAngle = 0) => {
    const { x, y } = getPoint(getAngle(temperatureC) + addedAngle, RING_RADIUS);
    return { x: bounds.x + x, y: bounds.y + y };
  };
}

/**
 * Moves one touch pointer along a path. Playwright's own touchscreen can only tap.
 *
 * @param {import('@playwright/test').Page} page
 * @param {(progress: number) => {x: number, y: number}} getPathPoint `progress` is from 0 to 1.
 * @returns {Promise<() => Promise>} A function that ends the touch.
 */
export async function dragPointer(page, getPathPoint) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [getPathPoint(0)]);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', [getPathPoint(step / DRAG_STEP_COUNT)]);
  }
  return () => dispatchTouch('touchEnd', []);
}
