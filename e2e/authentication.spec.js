import { expect, test } from './support/fixtures.js';

async function submitCredentials(page, { email, password }, buttonName = 'Sign in') {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: buttonName, exact: true }).click();
}

function getInstallationsHeading(page) {
  return page.getByRole('heading', { name: 'Installations' });
}

test('acceptance 1: a new account sees an empty list with "Create installation"', async ({
  page,
  openApp,
}) => {
  await openApp('/', { signedIn: false });
  await page.getByRole('button', { name: 'Create an account' }).click();

  await submitCredentials(
    page,
    { email: `${crypto.randomUUID()}@example.com`, password: 'warm-rooms' },
    'Sign up',
  );

  await expect(getInstallationsHeading(page)).toBeVisible();
  await expect(page.getByText('Create installation', { exact: true })).toBeVisible();
});

test('a sign-in that fails offline succeeds on retry', async ({ page, account, openApp }) => {
  await openApp('/sign-in', { signedIn: false });
  await expect(page.getByRole('heading', { name: 'Tepore' })).toBeVisible();
  await page.context().setOffline(true);
  await submitCredentials(page, account);
  await expect(page.getByRole('alert')).toContainText('needs a connection');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getInstallationsHeading(page)).toBeVisible();
});

test('the hosted login signs the app in', async ({ page, account, openApp }) => {
  await account.createInstallation({ name: 'Casa Aurora' });
  await openApp('/sign-in', { signedIn: false });
  const loginPage = page.waitForEvent('popup');

  await page.getByRole('button', { name: 'Sign in with your browser' }).click();
  await submitCredentials(await loginPage, account);

  await expect(page.getByText('Casa Aurora')).toBeVisible();
});

test('a password chosen through the mailed link signs in', async ({
  page,
  account,
  mailbox,
  openApp,
}) => {
  await openApp('/sign-in', { signedIn: false });
  await page.getByRole('textbox', { name: 'E-mail' }).fill(account.email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send link' }).click();

  const mail = await mailbox.waitForMail(account.email);
  const resetPage = await page.context().newPage();
  await resetPage.goto(mail.text.match(/http:\/\/(127\.0\.0\.1|localhost)\S+/)[0]);
  await resetPage.getByRole('textbox', { name: 'New password' }).fill('another-password');
  await resetPage.getByRole('button', { name: 'Save password' }).click();
  await expect(resetPage.getByRole('heading', { name: 'Password changed' })).toBeVisible();

  await page.getByRole('button', { name: 'Back to sign in' }).click();
  await submitCredentials(page, { email: account.email, password: 'another-password' });
  await expect(getInstallationsHeading(page)).toBeVisible();
});
