import { captureDialog, captureScreen } from '../support/capture.js';

const getEditPath = ({ home }) => `/installation-form?installationId=${home.id}`;

const pressButton =
  (key) =>
  ({ page, t }) =>
    page.getByRole('button', { name: t(key) }).click();

captureScreen('installations', { path: '/', empty: async () => '/' });

captureDialog('installations-unassigned', {
  setUp: async ({ account, addHeater }) => {
    const installation = await account.createInstallation();
    await addHeater({ installation });
    await account.http.delete(`/installations/${installation.id}`);
    await account.createInstallation({ name: 'Ferienwohnung am Vierwaldstättersee Nr 2' });
    return '/';
  },
});

captureScreen('installation-create', { path: '/installation-form', states: [] });

captureScreen('installation-edit', { path: getEditPath, states: ['loading', 'failed'] });

captureDialog('installation-invalid', {
  path: '/installation-form',
  prepare: async ({ page, t }) => {
    await page.getByRole('textbox', { name: t('installationForm.price') }).fill('0,2,5');
    await page.getByRole('button', { name: t('installations.create') }).click();
  },
});

captureDialog('installation-time-zone', {
  path: getEditPath,
  prepare: pressButton('installationForm.timeZone'),
});

captureDialog('installation-currency', {
  path: getEditPath,
  prepare: pressButton('installationForm.currency'),
});

captureDialog('installation-delete', {
  path: getEditPath,
  prepare: pressButton('installationForm.delete'),
});
