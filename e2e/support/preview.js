import { randomUUID } from 'node:crypto';

import { signIn } from '../../dev/client/account.js';
import { observeSocket } from './socket.js';

/** Runs in the page. `marker` limits the write to one page load, so a reload keeps the app's data. */
function initializePage({ marker, storageEntries, locale }) {
  if (locale) {
    Object.defineProperty(navigator, 'languages', { value: [locale], configurable: true });
  }
  if (location.protocol !== 'http:' || sessionStorage.getItem(marker)) {
    return;
  }
  sessionStorage.setItem(marker, 'true');
  Object.entries(storageEntries).forEach(([key, value]) => localStorage.setItem(key, value));
}

/** Gives the page a session of its own, because refresh tokens rotate. */
async function createSession(account, { locale, unit }) {
  const session = await signIn(account.serverUrl, account);
  if (locale || unit) {
    await session.http.patch('/account', { locale, unit });
  }
  return session.tokens;
}

/**
 * Opens the browser preview at a deep link.
 *
 * @param {import('@playwright/test').Page} page
 * @param {string} path
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {string} options.accessPointUrl
 * @param {object} options.account
 * @param {boolean} [options.signedIn]
 * @param {string} [options.locale] The language of both the phone and the account.
 * @param {'C' | 'F'} [options.unit]
 */
export async function openPreview(page, path, options) {
  const { apiUrl, accessPointUrl, account, signedIn = true, locale, unit } = options;
  const storageEntries = {
    'tepore.dev.apiUrl': apiUrl,
    'tepore.dev.accessPointUrl': accessPointUrl,
  };
  if (signedIn) {
    const tokens = await createSession(account, { locale, unit });
    storageEntries['tepore.dev.tokens'] = JSON.stringify(tokens);
  }

  await page.addInitScript(initializePage, { marker: randomUUID(), storageEntries, locale });
  observeSocket(page);
  await page.goto(path);
  return page;
}
