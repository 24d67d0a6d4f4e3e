import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithServices } from '../../../dev/testing/render.jsx';
import OptionDialog from './OptionDialog.jsx';

const OPTIONS = [
  { value: null, label: 'No zone' },
  { value: 'cafe', label: 'Sala Caffè' },
  { value: 'kitchen', label: 'Kitchen', description: 'Ground floor' },
  ...[1, 2, 3, 4, 5, 6].map((number) => ({ value: number, label: `Room ${number}` })),
];

async function renderDialog(options = OPTIONS) {
  const handlers = { onSelect: jest.fn(), onDismiss: jest.fn() };
  renderWithServices(
    <OptionDialog
      visible
      title="Zone"
      searchLabel="Search"
      options={options}
      value="cafe"
      {...handlers}
    />,
  );
  await screen.findByRole('heading');
  return handlers;
}

test('checks the option that has the current value', async () => {
  await renderDialog();

  expect(screen.getByRole('radio', { name: 'Sala Caffè' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Kitchen' })).not.toBeChecked();
});

test('a press selects the value and dismisses the dialog', async () => {
  const { onSelect, onDismiss } = await renderDialog();

  fireEvent.press(screen.getByRole('radio', { name: 'No zone' }));

  expect(onSelect).toHaveBeenCalledWith(null);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test.each([
  [' CAFFE ', /Sala Caffè/],
  ['ground', /Kitchen/],
])('searching %j lists only %s', async (searchText, expectedLabel) => {
  await renderDialog();

  fireEvent.changeText(screen.getByRole('searchbox'), searchText);

  expect(screen.getByRole('radio')).toHaveTextContent(expectedLabel);
});

test('a list of 8 options has no search field', async () => {
  await renderDialog(OPTIONS.slice(0, 8));

  expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen();
});

test('explains a search without results', async () => {
  await renderDialog();

  fireEvent.changeText(screen.getByRole('searchbox'), 'attic');

  expect(screen.getByText('Nothing matches your search.')).toBeOnTheScreen();
});

test('clearing the search lists every option again', async () => {
  await renderDialog();
  fireEvent.changeText(screen.getByRole('searchbox'), 'attic');

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(screen.getAllByRole('radio')).toHaveLength(9);
});
