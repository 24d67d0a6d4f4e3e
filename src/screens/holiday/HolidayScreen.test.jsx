import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildInstallation } from '../../../dev/fakes/records.js';
import { renderApp } from '../../../dev/testing/render.jsx';

const HOLIDAY = { startsAt: '2027-02-01T15:00:00.000Z', endsAt: '2027-02-08T23:00:00.000Z' };

beforeEach(() => jest.setSystemTime(new Date('2027-01-11T17:40:00Z')));

async function openHoliday() {
  const backend = createFakeBackend({
    installations: [buildInstallation({ timeZone: 'America/Denver', holiday: HOLIDAY })],
  });
  await renderApp({ path: '/installations/installation-1/holiday', backend });
  await screen.findByText('Start date');
  return backend;
}

function pickValue(label, value) {
  fireEvent.press(screen.getByText(label));
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
  fireEvent.press(screen.getByText('Done'));
}

test("a time is read in the installation's time zone", async () => {
  const backend = await openHoliday();

  pickValue('End time', '18:30');
  fireEvent.press(screen.getByText('Save holiday'));

  const expectedHoliday = {
    startsAt: '2027-02-01T15:00:00.000Z',
    endsAt: '2027-02-09T01:30:00.000Z',
  };
  await waitFor(() =>
    expect(backend.commands).toMatchObject([{ set: { holiday: expectedHoliday } }]),
  );
});

test('an end before the start is explained and cannot be saved', async () => {
  await openHoliday();

  pickValue('End date', '2027-01-20');

  expect(screen.getByText('The end must come after the start.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save holiday')).toBeDisabled();
});

test('a preset duration counts from the start', async () => {
  await openHoliday();

  fireEvent.press(screen.getByText('14 days'));

  expect(screen.getByLabelText('End date, 15 Feb 2027')).toBeOnTheScreen();
});
