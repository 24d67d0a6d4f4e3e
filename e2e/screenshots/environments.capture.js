import { captureDialog, captureScreen } from '../support/capture.js';

const getViewPath = (installation) => `/installations/${installation.id}?view=environments`;
const homePath = ({ home }) => getViewPath(home);

function openAwayMenu({ page, t }) {
  return page.getByRole('button', { name: t('environments.options', { name: 'Away' }) }).click();
}

captureScreen('environments', {
  path: homePath,
  requests: /environments/,
  empty: async ({ account }) => {
    const installation = await account.createInstallation();
    await account.createZone({ installation, name: 'Living room' });
    return getViewPath(installation);
  },
});

captureScreen('environments-no-zones', {
  sizes: ['phone'],
  setUp: async ({ account }) => getViewPath(await account.createInstallation()),
  states: [],
});

captureDialog('environments-applied', {
  sizes: ['phone', 'small-de'],
  setUp: async ({ account }) => {
    const installation = await account.createInstallation();
    const zone = await account.createZone({ installation, name: 'Living room' });
    const createEnvironment = (fields) =>
      account.http.post('/environments', { installationId: installation.id, ...fields });
    await createEnvironment({
      name: 'Sunday lunch with the family and friends',
      icon: 'dining',
      entries: [{ zoneId: zone.id, mode: 'comfort', setpointC: 23 }],
    });
    await createEnvironment({ name: 'Guests', icon: 'bed', entries: [] });
    return getViewPath(installation);
  },
  prepare: ({ page }) => page.getByRole('button', { name: /^Sunday lunch/ }).click(),
});

captureDialog('environments-new', {
  sizes: ['phone', 'small-de'],
  path: homePath,
  prepare: ({ page, t }) => page.getByRole('button', { name: t('environments.new') }).click(),
});

captureDialog('environments-menu', {
  sizes: ['phone'],
  path: homePath,
  prepare: openAwayMenu,
});

captureDialog('environments-delete', {
  sizes: ['phone'],
  path: homePath,
  prepare: async ({ page, t }) => {
    await openAwayMenu({ page, t });
    await page.getByRole('button', { name: t('common.delete') }).click();
  },
});

captureScreen('environment-editor', {
  path: ({ home, environments }) =>
    `/installations/${home.id}/environment?environmentId=${environments['Evening in'].id}`,
});

captureDialog('environment-editor-hotel', {
  sizes: ['phone', 'small-de'],
  path: ({ hotel }) => `/installations/${hotel.id}/environment?suggestion=night`,
  prepare: ({ page, t }) =>
    page.getByRole('button', { name: t('environments.editor.allZones') }).click(),
});

captureDialog('environment-editor-long-fahrenheit', {
  sizes: ['small-de'],
  unit: 'F',
  setUp: async ({ account }) => {
    const installation = await account.createInstallation();
    let parent;
    for (const level of [1, 2, 3, 4, 5]) {
      const name = `Camera da letto con terrazza al piano ${level}°`;
      parent = await account.createZone({ installation, parent, name });
    }
    return `/installations/${installation.id}/environment`;
  },
  prepare: ({ page }) => page.getByRole('button', { name: 'piano 4°' }).click(),
});
