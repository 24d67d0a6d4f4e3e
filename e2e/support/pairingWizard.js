import { createTranslator } from './translate.js';

/** Page object for the pairing wizard. `t` translates into the app's language. */
export function createWizardPage(page, t = createTranslator('en')) {
  const getButton = (key) => page.getByRole('button', { name: t(key), exact: true });

  async function submitPassword(password) {
    await page.getByLabel(t('pairing.network.password'), { exact: true }).fill(password);
    await getButton('common.continue').click();
  }

  /** Goes from step 1 to step 2 and presses the row titled `title`. */
  async function selectNetwork(title) {
    await getButton('common.continue').click();
    await page.getByText(title, { exact: true }).click();
  }

  /** Goes from step 1 to step 3, on a network that has no password. */
  async function submitHiddenNetwork(ssid) {
    await selectNetwork(t('pairing.network.other'));
    await page.getByLabel(t('pairing.network.name')).fill(ssid);
    await getButton('common.continue').click();
  }

  return { getButton, selectNetwork, submitPassword, submitHiddenNetwork };
}
