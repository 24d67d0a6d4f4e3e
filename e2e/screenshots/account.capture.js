import { captureDialog, captureScreen } from '../support/capture.js';
import { sendOfflineNotification } from '../support/notifications.js';

const SIGNED_OUT = { signedIn: false, states: [] };

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

captureScreen('sign-in', { ...SIGNED_OUT, path: '/sign-in' });

captureDialog('sign-in-refused', {
  ...SIGNED_OUT,
  path: '/sign-in',
  prepare: async ({ page, t }) => {
    await fillField(page, t('credentials.email'), 'name@example.com');
    await fillField(page, t('credentials.password'), 'wrong-password');
    await pressButton(page, t('signIn.submit'));
  },
});

captureScreen('sign-up', { ...SIGNED_OUT, path: '/sign-up' });

captureDialog('sign-up-invalid', {
  ...SIGNED_OUT,
  path: '/sign-up',
  prepare: async ({ page, t }) => {
    await fillField(page, t('credentials.email'), 'name@example');
    await pressButton(page, t('signUp.submit'));
  },
});

captureScreen('forgot-password', { ...SIGNED_OUT, path: '/forgot-password' });

captureDialog('forgot-password-sent', {
  ...SIGNED_OUT,
  path: '/forgot-password?email=name@example.com',
  prepare: ({ page, t }) => pressButton(page, t('forgotPassword.submit')),
});

captureScreen('settings', { path: '/settings' });

captureScreen('change-password', { path: '/change-password', states: [] });

captureDialog('language', {
  path: '/settings',
  prepare: ({ page, t }) => pressButton(page, t('settings.language')),
});

captureDialog('delete-data', {
  path: '/settings',
  prepare: ({ page, t }) => pressButton(page, t('deleteData.title')),
});

captureDialog('sign-out', {
  setUp: async ({ account, addHeater }) => {
    const installation = await account.createInstallation();
    await addHeater({ installation });
    return `/installations/${installation.id}`;
  },
  prepare: async ({ page, t }) => {
    await page.context().setOffline(true);
    await page.getByRole('radio', { name: t('modes.eco') }).click();
    await page.getByRole('tab', { name: t('tabs.Settings') }).click();
    await pressButton(page, t('settings.signOut'));
  },
});

captureDialog('notification', {
  setUp: async ({ account, addHeater }) => {
    const installation = await account.createInstallation({ name: 'Casa Aurora' });
    await addHeater({ installation, name: 'Bay window' });
    return '/';
  },
  prepare: ({ page, account }) => sendOfflineNotification(account, page),
});
