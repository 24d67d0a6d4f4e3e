import { test } from '../support/captureFixtures.js';
import { expectNoSeriousAxeViolations, saveScreenshot } from '../support/screenshot.js';

const VARIANTS = [
  { suffix: 'phone', locale: 'en', viewport: { width: 390, height: 844 } },
  { suffix: 'small-de', locale: 'de', viewport: { width: 360, height: 640 } },
  { suffix: 'tablet', locale: 'fr', viewport: { width: 1024, height: 768 } },
  { suffix: 'large-text', locale: 'de', viewport: { width: 390, height: 844 }, fontSize: 32 },
];
const LOGIN_QUERY = new URLSearchParams({
  redirect_uri: 'tepore://sign-in',
  state: 'state',
  code_challenge: 'x'.repeat(43),
  code_challenge_method: 'S256',
});

async function submitForm(page, valuesById) {
  for (const [id, value] of Object.entries(valuesById)) {
    await page.locator(`#${id}`).fill(value);
  }
  await Promise.all([page.waitForEvent('load'), page.keyboard.press('Enter')]);
}

for (const { suffix, locale, viewport, fontSize = 16 } of VARIANTS) {
  test(`hosted-pages.${suffix}`, async ({ page, backend, account, mailbox }) => {
    async function capturePage(name) {
      await saveScreenshot(page, `hosted-${name}.${suffix}`);
      await expectNoSeriousAxeViolations(page);
    }

    await page.setViewportSize(viewport);
    const browserSession = await page.context().newCDPSession(page);
    await browserSession.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    await account.http.patch('/account', { locale });
    await page.goto(`${backend.url}/auth/authorize?${LOGIN_QUERY}&locale=${locale}`);
    await capturePage('login');
    await submitForm(page, { email: account.email, password: 'wrong password' });
    await capturePage('login-refused');

    await page.getByRole('link').click();
    await page.waitForURL(/recover/);
    await capturePage('forgot-password');
    await submitForm(page, { email: account.email });
    await capturePage('link-sent');

    const mail = await mailbox.waitForMail(account.email);
    await page.goto('about:blank');
    await page.setContent(mail.html);
    await capturePage('mail');

    const resetUrl = await page.getByRole('link').getAttribute('href');
    await page.goto(resetUrl);
    await submitForm(page, { password: 'short' });
    await capturePage('reset-password');
    await submitForm(page, { password: 'a new password' });
    await capturePage('password-changed');
    await page.goto(resetUrl);
    await capturePage('link-used');
  });
}
