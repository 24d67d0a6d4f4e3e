import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range.js';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildDevice, buildInstallation } from '../../../dev/fakes/records.js';
import { pressByRole } from '../../../dev/testing/interactions.js';
import { renderApp } from '../../../dev/testing/render.jsx';

// Sunday in UTC, but already Monday in the installation's time zone.
jest.mock('../../hooks/useNow.js', () => ({ useNow: () => new Date('2027-01-10T23:30Z') }));

const STATISTICS = {
  buckets: [
    { periodStart: '2027-01-11T00:00:00+01:00', kWh: 12, avgTempC: 20, cost: 3 },
    { periodStart: '2027-01-12T00:00:00+01:00', kWh: null, avgTempC: null, cost: null },
  ],
  totalKWh: 12,
  avgTempC: 20,
  cost: 3,
  currency: 'EUR',
  changePct: -8.2,
};

async function renderStatistics({
  path = '/statistics',
  statistics,
  unit = 'C',
  devices = [],
} = {}) {
  const backend = createFakeBackend({
    installations: [buildInstallation()],
    devices,
    statistics: { ...STATISTICS, ...statistics },
  });
  backend.account.unit = unit;
  await renderApp({ path, backend });
  await screen.findByLabelText('11 Jan – 17 Jan, 12.0 kWh');
  return {
    getLastQuery: () => backend.requests.findLast((request) => request.path === '/stats').query,
  };
}

test('shows the average, the cost and the change', async () => {
  await renderStatistics();

  expect(screen.getByLabelText('Average, 20.0°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Estimated cost, €3.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('vs week before, −8%')).toBeOnTheScreen();
});

test('shows the cost of a price that has no currency', async () => {
  await renderStatistics({ statistics: { currency: null } });

  expect(screen.getByLabelText('Estimated cost, 3.00')).toBeOnTheScreen();
});

test('shows temperatures in °F', async () => {
  await renderStatistics({ unit: 'F' });

  expect(await screen.findByLabelText('Average, 68.0°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mon 11, 12.0 kWh, 68.0°')).toBeOnTheScreen();
});

test('draws both charts once their width is known', async () => {
  await renderStatistics();

  fireEvent(screen.getByLabelText('Tue 12, No data'), 'layout', {
    nativeEvent: { layout: { width: 290 } },
  });

  expect(screen.getByLabelText('Energy chart')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average temperature chart')).toBeOnTheScreen();
});

test('a gap reads as no data', async () => {
  await renderStatistics();

  expect(screen.getByLabelText('Tue 12, No data')).toBeOnTheScreen();
});

test('steps back from the current period', async () => {
  const { getLastQuery } = await renderStatistics();

  await pressByRole('radio', 'Month');
  await pressByRole('button', 'Previous period');

  expect(await screen.findByLabelText('December 2026, 12.0 kWh')).toBeOnTheScreen();
  expect(getLastQuery()).toMatchObject({ period: 'month', date: '2026-12-01' });
});

test('does not step into the future', async () => {
  await renderStatistics();

  expect(screen.getByLabelText('Next period')).toBeDisabled();
});

test('the picker finds one of 240 products', async () => {
  const devices = range(1, 241).map((number) =>
    buildDevice({ id: `device-${number}`, name: `Caffè ${number}`, zoneId: null }),
  );
  const { getLastQuery } = await renderStatistics({ devices });

  await pressByRole('button', 'Statistics for Casa Aurora');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'caffe 240');
  await pressByRole('radio', 'Caffè 240');

  await screen.findByLabelText('11 Jan – 17 Jan, 12.0 kWh');
  expect(getLastQuery()).toMatchObject({ targetType: 'device', targetId: 'device-240' });
});

test('the ranking keeps listing sub-zones in another period', async () => {
  const buildEntry = (name) => ({ targetType: 'zone', targetId: name, name, kWh: 12, cost: null });
  await renderStatistics({
    statistics: { ranking: [buildEntry('Floor 1')], flatRanking: [buildEntry('Room 117')] },
  });
  await pressByRole('button', 'All sub-zones');

  await pressByRole('button', 'Previous period');

  await screen.findByLabelText('4 Jan – 10 Jan, 12.0 kWh');
  expect(screen.getByLabelText('Room 117, 12.0 kWh')).toBeOnTheScreen();
});

test("a product's statistics lead to its controls", async () => {
  await renderStatistics({
    path: '/statistics/device/device-1',
    devices: [buildDevice({ zoneId: null })],
  });

  await pressByRole('button', 'Open Bay window');

  expect(await screen.findByRole('heading', { name: 'Bay window' })).toBeOnTheScreen();
});
