import { captureDialog, captureScreen, clickByRole } from '../support/capture.js';
import { setUpRoom, startHoliday } from '../support/heatingScenarios.js';

const LONG_NAME = 'Ferienwohnung am Vierwaldstättersee Nr 2';

const getEditPath = ({ home }) => `/installation-form?installationId=${home.id}`;

captureScreen('installations', { path: '/', empty: async () => '/' });

captureDialog('installations-unassigned', {
  sizes: ['small-de'],
  setUp: async ({ account, addHeater }) => {
    const installation = await account.createInstallation();
    await addHeater({ installation });
    await account.http.delete(`/installations/${installation.id}`);
    await account.createInstallation({ name: LONG_NAME });
    return '/';
  },
});

captureDialog('installations-holiday-fahrenheit', {
  sizes: ['small-de'],
  unit: 'F',
  setUp: async ({ account, addHeater }) => {
    const installation = await account.createInstallation({ name: LONG_NAME });
    await addHeater({ installation });
    await startHoliday({ account, installation });
    return '/';
  },
});

captureScreen('installation-create', {
  sizes: ['phone'],
  path: '/installation-form',
  states: [],
});

captureScreen('installation-edit', { path: getEditPath });

captureDialog('installation-invalid', {
  sizes: ['phone', 'small-de'],
  path: '/installation-form',
  prepare: async ({ page, t }) => {
    await page.getByRole('textbox', { name: t('installationForm.price') }).fill('0,2,5');
    await page.getByRole('button', { name: t('installations.create') }).click();
  },
});

captureDialog('installation-time-zone', {
  sizes: ['phone', 'small-de'],
  path: getEditPath,
  prepare: clickByRole('button', 'installationForm.timeZone'),
});

captureDialog('installation-currency', {
  sizes: ['phone'],
  path: getEditPath,
  prepare: clickByRole('button', 'installationForm.currency'),
});

captureDialog('installation-delete', {
  sizes: ['small-de'],
  path: getEditPath,
  prepare: clickByRole('button', 'installationForm.delete'),
});

captureDialog('unsaved-changes', {
  sizes: ['small-de'],
  setUp: () => '/installation-form',
  prepare: async (context) => {
    await clickByRole('radio', 'installations.types.business')(context);
    await clickByRole('button', 'common.close')(context);
  },
});

captureDialog('holiday-running', {
  sizes: ['small-de'],
  unit: 'F',
  setUp: setUpRoom({
    change: startHoliday,
    getPath: ({ installation }) => `/installations/${installation.id}/holiday`,
  }),
});
