import { captureDialog, captureScreen } from '../support/capture.js';

const TWO_WEEKS = { path: '/statistics', historyDayCount: 14 };
const FULL_HISTORY = { path: '/statistics', historyDayCount: Infinity };

const openPreviousPeriod =
  (period) =>
  async ({ page, t }) => {
    await page.getByRole('radio', { name: t(`statistics.periods.${period}`), exact: true }).click();
    await page.getByRole('button', { name: t('statistics.previousPeriod') }).click();
  };

captureScreen('statistics', { ...TWO_WEEKS, requests: /stats/, empty: async () => '/statistics' });

captureScreen('statistics-zone', {
  sizes: ['phone', 'small-de'],
  ...TWO_WEEKS,
  path: ({ zones }) => `/statistics/zone/${zones['Living room'].id}`,
  states: [],
});

captureDialog('statistics-no-data', {
  sizes: ['phone', 'small-de'],
  setUp: async ({ account }) => {
    await account.createInstallation({ name: 'Ferienwohnung am Vierwaldstättersee Nr 2' });
    return '/statistics';
  },
});

captureDialog('statistics-targets', {
  sizes: ['phone', 'small-de'],
  ...TWO_WEEKS,
  prepare: ({ page, t, demo }) =>
    page
      .getByRole('button', { name: t('statistics.targetButton', { name: demo.home.name }) })
      .click(),
});

captureDialog('statistics-day-fahrenheit', {
  sizes: ['phone', 'small-de'],
  ...TWO_WEEKS,
  unit: 'F',
  prepare: openPreviousPeriod('day'),
});

captureScreen('statistics-hotel-month', {
  sizes: ['phone', 'small-de'],
  ...FULL_HISTORY,
  path: ({ hotel }) => `/statistics/installation/${hotel.id}?period=month`,
  states: [],
  prepare: ({ page, t }) =>
    page.getByRole('button', { name: t('statistics.ranking.showSubZones') }).click(),
});

captureDialog('statistics-year', {
  sizes: ['phone', 'small-de'],
  ...FULL_HISTORY,
  prepare: openPreviousPeriod('year'),
});
