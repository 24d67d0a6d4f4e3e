import { captureDialog, captureScreen, clickByRole } from '../support/capture.js';
import { sendOfflineNotification } from '../support/notifications.js';

const PHONE_SIZES = ['phone', 'small-de'];
const SIGNED_OUT = { signedIn: false, states: [] };

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

captureScreen('sign-in', { ...SIGNED_OUT, path: '/sign-in' });

captureDialog('sign-in-refused', {
  sizes: PHONE_SIZES,
  ...SIGNED_OUT,
  path: '/sign-in',
  prepare: async ({ page, t }) => {
    await fillField(page, t('credentials.email'), 'name@example.com');
    await fillField(page, t('credentials.password'), 'wrong-password');
    await page.getByRole('button', { name: t('signIn.submit'), exact: true }).click();
  },
});

captureScreen('sign-up', { ...SIGNED_OUT, path: '/sign-up' });

captureDialog('sign-up-invalid', {
  sizes: PHONE_SIZES,
  ...SIGNED_OUT,
  path: '/sign-up',
  prepare: async ({ page, t }) => {
    await fillField(page, t('credentials.email'), 'name@example');
    await page.getByRole('button', { name: t('signUp.submit'), exact: true }).click();
  },
});

captureScreen('forgot-password', { ...SIGNED_OUT, path: '/forgot-password' });

captureDialog('forgot-password-sent', {
  sizes: PHONE_SIZES,
  ...SIGNED_OUT,
  path: '/forgot-password?email=name@example.com',
  prepare: clickByRole('button', 'forgotPassword.submit'),
});

captureScreen('settings', { path: '/settings' });

captureScreen('change-password', { path: '/change-password', states: [] });

captureDialog('language', {
  sizes: PHONE_SIZES,
  path: '/settings',
  prepare: clickByRole('button', 'settings.language'),
});

captureDialog('delete-data', {
  path: '/settings',
  prepare: clickByRole('button', 'deleteData.title'),
});

captureDialog('sign-out', {
  sizes: PHONE_SIZES,
  setUp: async ({ account, addHeater }) => {
    const installation = await account.createInstallation();
    await addHeater({ installation });
    return `/installations/${installation.id}`;
  },
  prepare: async ({ page, t }) => {
    await page.context().setOffline(true);
    await page.getByRole('radio', { name: t('modes.eco') }).click();
    await page.getByRole('tab', { name: t('tabs.Settings') }).click();
    await page.getByRole('button', { name: t('settings.signOut'), exact: true }).click();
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

captureDialog('toast', {
  setUp: () => '/change-password',
  prepare: async ({ page, t, account }) => {
    await fillField(page, t('changePassword.current'), account.password);
    await fillField(page, t('changePassword.new'), 'another-password');
    await page.getByRole('button', { name: t('changePassword.submit') }).click();
    await page.getByText(t('changePassword.success')).waitFor();
  },
});

captureDialog('change-password-invalid', {
  sizes: ['phone'],
  setUp: () => '/change-password',
  prepare: clickByRole('button', 'changePassword.submit'),
});
