import { captureDialog, captureScreen } from '../support/capture.js';
import { disconnectPhone } from '../support/heatingScenarios.js';

const TWO_WEEKS = { path: '/statistics', historyDayCount: 14 };
const FULL_HISTORY = { path: '/statistics', historyDayCount: Infinity };

const openPreviousPeriod =
  (period) =>
  async ({ page, t }) => {
    await page.getByRole('radio', { name: t(`statistics.periods.${period}`), exact: true }).click();
    await page.getByRole('button', { name: t('statistics.previousPeriod') }).click();
  };

/** Passes each later statistics response through `reviver`, as in `JSON.parse`. */
function rewriteStatistics(page, reviver) {
  return page.route('**/stats?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: JSON.parse(await response.text(), reviver) });
  });
}

captureScreen('statistics', { ...TWO_WEEKS, requests: /stats/, empty: async () => '/statistics' });

captureScreen('statistics-zone', {
  sizes: ['phone', 'small-de'],
  ...TWO_WEEKS,
  path: ({ zones }) => `/statistics/zone/${zones['Living room'].id}`,
  states: [],
});

captureDialog('statistics-product', {
  sizes: ['phone'],
  ...TWO_WEEKS,
  path: ({ heaters }) => `/statistics/device/${heaters['Bay window'].id}`,
});

captureDialog('statistics-no-price', {
  sizes: ['phone'],
  ...TWO_WEEKS,
  prepare: async (context) => {
    await rewriteStatistics(context.page, (key, value) => (key === 'cost' ? null : value));
    await openPreviousPeriod('day')(context);
  },
});

captureDialog('statistics-not-cached', {
  sizes: ['phone'],
  ...TWO_WEEKS,
  prepare: async (context) => {
    await disconnectPhone(context);
    await openPreviousPeriod('year')(context);
    await context.page.getByText(context.t('queryState.offlineTitle')).waitFor();
  },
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

// The figures of the demo home's 8 products, multiplied by 30.
captureScreen('statistics-240-products', {
  sizes: ['small-de'],
  ...FULL_HISTORY,
  states: [],
  prepare: async (context) => {
    await rewriteStatistics(context.page, (key, value) => {
      if (value === 'Upstairs') {
        return 'Sala colazioni e veranda del primo piano';
      }
      return ['kWh', 'totalKWh', 'cost'].includes(key) ? value && 30 * value : value;
    });
    await openPreviousPeriod('year')(context);
  },
});
