import { captureDialog, captureScreen } from '../support/capture.js';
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

async function pressButtons({ page, t }, ...keys) {
  for (const key of keys) {
    await page.getByRole('button', { name: t(key) }).click();
  }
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

captureDialog('schedule-painting', { path: inheritedPath, prepare: startPainting });

captureDialog('schedule-copy-day', {
  path: inheritedPath,
  prepare: async ({ page, t }) => {
    await pressButtons({ page, t }, 'schedule.copy.action');
    await page.getByRole('radio', { name: t('schedule.dayGroups.weekdays') }).click();
  },
});

captureDialog('schedule-block', {
  path: inheritedPath,
  prepare: async (context) => {
    await pressButtons(context, 'schedule.block.title', 'schedule.block.start');
    await context.page.getByTestId('date-time-picker').fill('22:30');
    await pressButtons(context, 'common.done');
  },
});

captureDialog('schedule-menu', {
  path: ownPath,
  prepare: (context) => pressButtons(context, 'common.moreOptions'),
});

captureDialog('schedule-templates', {
  path: ownPath,
  prepare: (context) => pressButtons(context, 'common.moreOptions', 'schedule.templates.title'),
});

captureDialog('schedule-remove', {
  path: ownPath,
  prepare: (context) => pressButtons(context, 'common.moreOptions', 'schedule.remove.action'),
});

captureDialog('schedule-auto-offer', {
  setUp: setUpLongNames,
  prepare: async (context) => {
    await paintSlots(context);
    await pressButtons(context, 'schedule.save');
  },
});

captureDialog('schedule-save-failed', {
  setUp: setUpLongNames,
  prepare: async (context) => {
    await paintSlots(context);
    await context.page.route('**/schedules/**', (route) => route.abort());
    await pressButtons(context, 'schedule.save');
  },
});
