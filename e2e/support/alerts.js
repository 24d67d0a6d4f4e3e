/** Runs in the page. */
function observeAlerts() {
  const texts = new Set();
  new MutationObserver(() => {
    document.querySelectorAll('[role=alert]').forEach((alert) => texts.add(alert.textContent));
  }).observe(document.body, { childList: true, subtree: true });
  return texts;
}

/**
 * Returns a function that resolves to the text of every alert that `page` shows from now on. A
 * locator can miss a toast, which closes after 3 s.
 */
export async function recordAlerts(page) {
  const textsHandle = await page.evaluateHandle(observeAlerts);
  return () => textsHandle.evaluate((texts) => [...texts].join('\n'));
}
