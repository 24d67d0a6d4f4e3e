import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithServices } from '../../../dev/testing/render.jsx';
import DateTimePicker from '../../services/DateTimePicker.jsx';
import DateTimeField from './DateTimeField.jsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => DateTimePickerAndroid.open.mockClear());

function renderField() {
  const onChange = jest.fn();
  renderWithServices(
    <DateTimeField label="Date" mode="date" value="2027-01-09" onChange={onChange} />,
    { services: { DateTimePicker } },
  );
  return onChange;
}

async function openSystemDialog() {
  fireEvent.press(await screen.findByRole('button', { name: 'Date, 9 January 2027' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('reports the date that the system dialog confirms', async () => {
  const onChange = renderField();
  const { onValueChange } = await openSystemDialog();

  act(() => onValueChange({}, new Date(2027, 0, 4, 12)));

  expect(onChange).toHaveBeenCalledWith('2027-01-04');
});

test('opens the system dialog again after it is dismissed', async () => {
  renderField();
  const { onDismiss } = await openSystemDialog();

  act(() => onDismiss());
  await openSystemDialog();

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
});
