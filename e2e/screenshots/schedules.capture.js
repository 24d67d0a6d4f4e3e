import { captureDialog, captureScreen, clickByRole } from '../support/capture.js';
import { dragAcrossSlots } from '../support/scheduleGrid.js';

const inheritedPath = ({ zones }) => `/schedules/zone/${zones['Living room'].id}`;
const ownPath = ({ zones }) => `/schedules/zone/${zones.Bathroom.id}`;

async function setUpLongNames({ account }) {
  const installation = await account.createInstallation({
    name: 'Residenza Belvedere sul Lago di Como Sud',
  });
  const zone = await account.createZone({
    installation,
    name: 'Sala colazioni e veranda del primo piano',
  });
  return `/schedules/zone/${zone.id}`;
}

async function startPainting({ page, t }) {
  const day = t('schedule.days.1');
  await page.getByRole('radio', { name: day }).first().click();
  await dragAcrossSlots(
    page.getByRole('img', { name: t('schedule.gridLabel', { day }) }),
    '15:30',
    '22:45',
  );
}

async function paintSlots({ page, t }) {
  await page.getByRole('radio', { name: t('modes.off'), exact: true }).click();
  await startPainting({ page, t });
  await page.mouse.up();
}

captureScreen('schedule-editor', { path: inheritedPath });

captureDialog('schedule-painting', {
  sizes: ['phone', 'small-de'],
  path: inheritedPath,
  prepare: startPainting,
});

captureDialog('schedule-copy-day', {
  sizes: ['phone', 'small-de'],
  path: inheritedPath,
  prepare: async ({ page, t }) => {
    await page.getByRole('button', { name: t('schedule.copy.action') }).click();
    await page.getByRole('radio', { name: t('schedule.dayGroups.weekdays') }).click();
  },
});

captureDialog('schedule-block', {
  sizes: ['phone', 'small-de'],
  path: inheritedPath,
  prepare: async (context) => {
    await clickByRole('button', 'schedule.block.title', 'schedule.block.start')(context);
    await context.page.getByTestId('date-time-picker').fill('22:30');
    await clickByRole('button', 'common.done')(context);
  },
});

captureDialog('schedule-templates', {
  sizes: ['phone', 'small-de'],
  path: ownPath,
  prepare: clickByRole('button', 'schedule.templates.action'),
});

captureDialog('schedule-remove', {
  sizes: ['phone'],
  path: ownPath,
  prepare: clickByRole('button', 'schedule.remove.action'),
});

captureDialog('schedule-auto-offer', {
  sizes: ['small-de'],
  setUp: setUpLongNames,
  prepare: async (context) => {
    await paintSlots(context);
    await clickByRole('button', 'schedule.save')(context);
  },
});

captureDialog('schedule-save-failed', {
  sizes: ['small-de'],
  setUp: setUpLongNames,
  prepare: async (context) => {
    await paintSlots(context);
    await context.page.route('**/schedules/**', (route) => route.abort());
    await clickByRole('button', 'schedule.save')(context);
  },
});
