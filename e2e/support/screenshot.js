import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../dev/environment.js';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const SERIOUS_IMPACTS = ['serious', 'critical'];
const NETWORK_IDLE_MS = 600;
const MIN_OVERFLOW_PX = 40;

/** Returns a function that resolves once no request whose URL `isTracked` has run for 600 ms. */
export function trackRequests(page, isTracked) {
  const pendingRequests = new Set();
  let lastActivityMs = 0;

  function handleRequestEnd(request) {
    if (pendingRequests.delete(request)) {
      lastActivityMs = Date.now();
    }
  }
  page.on(
    'request',
    (request) => isTracked(new URL(request.url())) && pendingRequests.add(request),
  );
  page.on('requestfinished', handleRequestEnd);
  page.on('requestfailed', handleRequestEnd);

  return async function waitForNetworkIdle() {
    lastActivityMs = Date.now();
    const isIdle = () =>
      pendingRequests.size === 0 && Date.now() - lastActivityMs > NETWORK_IDLE_MS;
    await expect.poll(isIdle, { message: 'network is idle', intervals: [100] }).toBe(true);
  };
}

export async function saveScreenshot(page, fileName) {
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

/** @returns {Promise<boolean>} Whether the open dialog, or else the screen, had content to scroll to. */
export async function scrollToEnd(page) {
  const dialog = page.getByRole('dialog').last();
  const root = (await dialog.isVisible()) ? dialog : page;
  return root.locator('div').evaluateAll((elements, minOverflowPx) => {
    const scrollViews = elements.filter(
      (element) =>
        element.scrollHeight > element.clientHeight + minOverflowPx &&
        ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
    );
    scrollViews.forEach((element) => {
      element.scrollTop = element.scrollHeight;
    });
    return scrollViews.length > 0;
  }, MIN_OVERFLOW_PX);
}

export async function expectNoSeriousAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
  expect.soft(descriptions, 'serious accessibility violations').toEqual([]);
}
