import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildInstallation } from '../../../dev/fakes/records.js';
import { pressByRole, submitForm } from '../../../dev/testing/interactions.js';
import { renderApp } from '../../../dev/testing/render.jsx';

function renderEditForm(fields) {
  const backend = createFakeBackend({ installations: [buildInstallation(fields)] });
  return renderApp({ path: '/installation-form?installationId=installation-1', backend });
}

test('invalid fields show their errors and nothing is created', async () => {
  const { backend } = await renderApp({ path: '/installation-form' });

  await submitForm({ Name: '  ', 'Price per kWh': '0,2,5' }, 'Create installation');

  expect(screen.getAllByRole('alert')).toHaveLength(2);
  expect(screen.getByText('Enter a price such as 0.25.')).toBeOnTheScreen();
  expect(backend.installations).toEqual([]);
});

test('a blank price removes the price', async () => {
  const { backend } = await renderEditForm({ pricePerKWh: 0.28, currency: 'EUR' });

  await submitForm({ 'Price per kWh': '' }, 'Save changes');

  expect(await screen.findByText('Installation saved')).toBeOnTheScreen();
  expect(backend.installations[0].pricePerKWh).toBeNull();
});

test('a failed save shows the reason and keeps the typed name', async () => {
  const { backend } = await renderEditForm();
  await screen.findByLabelText('Name');
  backend.isReachable = false;

  await submitForm({ Name: 'Chalet' }, 'Save changes');

  expect(await screen.findByRole('alert')).toHaveTextContent(/connection/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chalet');
});

test('closing with a typed name asks first', async () => {
  await renderEditForm();
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Chalet');

  await pressByRole('button', 'Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('saving a new name keeps a price that another phone has set meanwhile', async () => {
  const { backend } = await renderEditForm();
  await screen.findByLabelText('Name');
  backend.installations[0].pricePerKWh = 0.31;

  await submitForm({ Name: 'Chalet' }, 'Save changes');

  await screen.findByText('Installation saved');
  expect(backend.installations[0]).toMatchObject({ name: 'Chalet', pricePerKWh: 0.31 });
});

describe('time zone', () => {
  test.each([
    ['wien', 'Vienna', 'Vienna, Austria'],
    [' OSTERREICH', 'Vienna', 'Vienna, Austria'],
    ['Milan', 'Rome', 'Rome, Italy'],
  ])('searching for "%s" finds %s', async (searchText, city, expectedValue) => {
    await renderEditForm({ timeZone: 'Europe/Bucharest' });
    await pressByRole('button', 'Time zone, Bucharest, Romania');

    fireEvent.changeText(await screen.findByRole('searchbox'), searchText);
    await pressByRole('radio', city);

    expect(screen.getByLabelText(`Time zone, ${expectedValue}`)).toBeOnTheScreen();
  });

  test('a city that starts with the search text precedes a country that does', async () => {
    await renderEditForm({ timeZone: 'Europe/Bucharest' });
    await pressByRole('button', 'Time zone, Bucharest, Romania');

    fireEvent.changeText(await screen.findByRole('searchbox'), 'rom');

    expect(screen.getAllByRole('radio', { name: /Rom/ })[0]).toHaveTextContent(/Italy/);
  });

  test('an alias that the list lacks shows as its city', async () => {
    await renderEditForm({ timeZone: 'America/Buenos_Aires' });

    expect(await screen.findByLabelText('Time zone, Buenos Aires')).toBeOnTheScreen();
  });
});
