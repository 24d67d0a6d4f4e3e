import { test } from './captureFixtures.js';
import { expect } from './fixtures.js';
import {
  expectNoSeriousAxeViolations,
  saveScreenshot,
  scrollToEnd,
  trackRequests,
} from './screenshot.js';
import { createTranslator } from './translate.js';

/**
 * @typedef {(fixtures: {account, addHeater, simulator}) => Promise<string>} SetUp
 *   Fills a new account and returns the deep link to open.
 *
 * @typedef {object} Capture
 * @property {string | ((demo: object) => string)} [path] A deep link into the demo account.
 * @property {SetUp} [setUp] Replaces `path`, for data that the demo lacks or that `prepare` changes.
 * @property {SetUp} [empty] Adds the empty state.
 * @property {(context: {page, t, demo, account, simulator}) => Promise} [prepare] Runs once loaded.
 * @property {(keyof typeof SIZES)[]} [sizes] Replaces DEFAULT_SIZES. `large-text` is always added.
 * @property {('loading' | 'failed' | 'offline')[]} [states] By default all three, for a screen.
 * @property {RegExp} [requests] The API paths that stall or fail in those states; by default all.
 * @property {boolean} [signedIn]
 * @property {'C' | 'F'} [unit]
 * @property {number} [historyDayCount] The days of energy history that the demo needs.
 */

const SIZES = {
  phone: {},
  'small-de': { viewport: { width: 360, height: 640 }, locale: 'de' },
  tablet: { viewport: { width: 1024, height: 768 } },
  'tablet-portrait': { viewport: { width: 768, height: 1024 } },
  // The largest setting of Android, and the app's own limit on iOS.
  'large-text': { fontScale: 2, includesEnd: true },
};
const DEFAULT_SIZES = ['phone', 'small-de', 'tablet'];
const FAILED_RESPONSE = {
  status: 500,
  json: { code: 'internal_error', message: 'Something went wrong.', params: {} },
};

/** Stalls or fails `requests` as `state` needs. Resolves with a function that waits for the rest. */
async function setUpNetwork({ page, apiUrl, state, requests = /./ }) {
  const isIntercepted = (url) => url.origin === apiUrl && requests.test(url.pathname);
  const isStalled = (url) => state === 'loading' && isIntercepted(url);
  if (state === 'loading' || state === 'failed') {
    await page.route(
      isIntercepted,
      (route) => state === 'failed' && route.fulfill(FAILED_RESPONSE),
    );
  }
  return trackRequests(page, (url) => url.origin === apiUrl && !isStalled(url));
}

async function reachState({ state, prepare, waitForNetworkIdle, ...context }) {
  const { page, t } = context;
  const skeletons = page.getByRole('progressbar', { name: t('queryState.loading'), exact: true });
  if (state === 'loading') {
    await expect(skeletons.first()).toBeVisible();
    await waitForNetworkIdle();
    return;
  }

  await expect(page.locator('#root')).not.toHaveText('');
  await waitForNetworkIdle();
  await expect.soft(skeletons).toHaveCount(0);

  if (state === 'offline') {
    await page.context().setOffline(true);
    await waitForNetworkIdle();
  } else if (state === 'loaded' && prepare) {
    await prepare(context);
    await waitForNetworkIdle();
  }
}

function registerVariant(name, capture, variant) {
  const {
    path,
    setUp,
    prepare,
    requests,
    signedIn = true,
    unit = 'C',
    historyDayCount = 1,
  } = capture;
  const { suffix, state = 'loaded', viewport, locale = 'en', fontScale, includesEnd } = variant;
  const getDemoPath = typeof path === 'function' ? path : () => path;
  const fileName = `${name}.${suffix}`;

  test(fileName, async ({ page, backend, loadDemo, account, addHeater, simulator, openApp }) => {
    if (viewport) {
      await page.setViewportSize(viewport);
    }
    if (fontScale) {
      await page.addInitScript(`localStorage.setItem('tepore.dev.fontScale', ${fontScale})`);
    }
    const demo = signedIn && !setUp ? await loadDemo(historyDayCount) : null;
    const deepLink = setUp ? await setUp({ account, addHeater, simulator }) : getDemoPath(demo);
    const activeAccount = demo?.account ?? account;

    const waitForNetworkIdle = await setUpNetwork({ page, apiUrl: backend.url, state, requests });
    await openApp(deepLink, { account: activeAccount, signedIn, locale, unit });
    const context = { page, t: createTranslator(locale), demo, account: activeAccount, simulator };
    await reachState({ state, prepare, waitForNetworkIdle, ...context });

    await saveScreenshot(page, fileName);
    await expectNoSeriousAxeViolations(page);
    if (includesEnd && (await scrollToEnd(page))) {
      await waitForNetworkIdle();
      await saveScreenshot(page, `${fileName}-end`);
    }
  });
}

function registerSizes(name, { sizes = DEFAULT_SIZES, ...capture }, { includesEnd }) {
  for (const suffix of [...sizes, 'large-text']) {
    registerVariant(name, capture, { suffix, includesEnd, ...SIZES[suffix] });
  }
}

/**
 * Captures a screen at each of its sizes, and in its other states at phone size.
 *
 * @param {string} name The start of each file name in screenshots/.
 * @param {Capture} capture
 */
export function captureScreen(
  name,
  { states = ['loading', 'failed', 'offline'], empty, ...capture },
) {
  registerSizes(name, capture, { includesEnd: true });
  states.forEach((state) => registerVariant(name, capture, { suffix: state, state }));
  if (empty) {
    registerVariant(name, { ...capture, setUp: empty }, { suffix: 'empty', state: 'empty' });
  }
}

/**
 * Captures what `prepare` opens (a dialog, a menu, a wizard step) at each of its sizes.
 *
 * @param {string} name
 * @param {Capture} capture
 */
export function captureDialog(name, capture) {
  registerSizes(name, capture, { includesEnd: false });
}

/**
 * Returns a `prepare` that clicks, in order, the element with `role` that each key names.
 *
 * @param {string} role
 * @param {...string} translationKeys
 */
export function clickByRole(role, ...translationKeys) {
  return async ({ page, t }) => {
    for (const key of translationKeys) {
      const elements = page.getByRole(role, { name: t(key) });
      // An open dialog is rendered after the screen below it.
      await elements.last().click();
    }
  };
}
