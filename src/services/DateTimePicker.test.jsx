import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import DateTimePicker from './DateTimePicker.jsx';

test.each([
  ['date', '2027-01-09', new Date(2027, 0, 4, 0, 0), '2027-01-04'],
  ['date', '2027-01-09', new Date(2027, 0, 4, 23, 59), '2027-01-04'],
  ['time', '12:00', new Date(2027, 0, 4, 7, 5), '07:05'],
])('reports the local %s of the selection (case %#)', (mode, value, selectedDate, expected) => {
  const onChange = jest.fn();
  render(<DateTimePicker mode={mode} value={value} onChange={onChange} />);

  fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, selectedDate);

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('passes the value and its limits as local dates', () => {
  render(
    <DateTimePicker mode="date" value="2027-01-04" minimum="2027-01-01" maximum="2027-01-09" />,
  );

  expect(screen.UNSAFE_getByType(NativeDateTimePicker).props).toMatchObject({
    value: new Date(2027, 0, 4, 12),
    minimumDate: new Date(2027, 0, 1, 12),
    maximumDate: new Date(2027, 0, 9, 12),
  });
});
