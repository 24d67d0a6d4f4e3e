import { expect, recordCommands, test } from './support/deviceFixtures.js';
import { dragPointer, expectDialTarget, locateRing } from './support/dial.js';

// The window is short enough for Device Detail to scroll.
test.use({ hasTouch: true, viewport: { width: 360, height: 600 } });

let getCommands;
let getRingPoint;

test.beforeEach(async ({ page, addZoneHeater, openApp }) => {
  const heater = await addZoneHeater({ settings: { setpointC: 26 } });
  getCommands = recordCommands(heater);
  await openApp(`/products/${heater.id}`);
  getRingPoint = await locateRing(page);
});

test('an upward drag of the thumb is previewed, and sent once on release', async ({ page }) => {
  const releasePointer = await dragPointer(page, (progress) => getRingPoint(26, -54 * progress));
  await expectDialTarget(page, '21.0 °C');

  await releasePointer();

  await expect.poll(getCommands).toEqual([{ setpointC: 21 }]);
});

test('a drag of the ring that continues through the gap stays at 30 °C', async ({ page }) => {
  const releasePointer = await dragPointer(page, (progress) => getRingPoint(16.5, 270 * progress));

  await releasePointer();

  await expect.poll(getCommands).toEqual([{ setpointC: 30 }]);
});

test('a tap on the ring sets that temperature', async ({ page }) => {
  const { x, y } = getRingPoint(12);

  await page.touchscreen.tap(x, y);

  await expect.poll(getCommands).toEqual([{ setpointC: 12 }]);
});

test('an upward swipe that starts on the ring only scrolls the screen', async ({ page }) => {
  const { x, y } = getRingPoint(6);

  const releasePointer = await dragPointer(page, (progress) => ({ x, y: y - 240 * progress }));
  await releasePointer();

  await expect(page.getByRole('button', { name: 'Schedule' })).toBeInViewport();
  await expectDialTarget(page, '26.0 °C');
});
