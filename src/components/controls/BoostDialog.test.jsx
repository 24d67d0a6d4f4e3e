import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithServices } from '../../../dev/testing/render.jsx';
import BoostDialog from './BoostDialog.jsx';

beforeEach(() => jest.setSystemTime(new Date('2027-01-11T17:40:00Z')));

function renderDialog(settings, nextChangeAt = '2027-01-11T22:00:00Z') {
  const nextChange = { mode: 'eco', startsAt: new Date(nextChangeAt) };
  const onStart = jest.fn();
  renderWithServices(
    <BoostDialog
      visible
      settings={{ mode: 'comfort', setpointC: 21, ...settings }}
      scheduleStatus={{ timeZone: 'Europe/Rome', nextChange }}
      onStart={onStart}
      onDismiss={() => {}}
    />,
  );
  return onStart;
}

test('a duration starts a boost at the adjusted temperature', () => {
  const onStart = renderDialog();

  fireEvent.press(screen.getByLabelText('Raise temperature'));
  fireEvent.press(screen.getByText('2 h'));

  expect(onStart).toHaveBeenCalledWith({ setpointC: 23.5, endsAt: '2027-01-11T19:40:00.000Z' });
});

test("end times are shown in the installation's time zone", () => {
  renderDialog();

  expect(screen.getByText('until 19:10')).toBeOnTheScreen();
});

test('the hotel range limits the temperature', () => {
  renderDialog({ hotelMode: true });

  expect(screen.getByLabelText('Raise temperature')).toBeDisabled();
});

test('a boost can end at the next schedule change', () => {
  const onStart = renderDialog({ mode: 'auto' });

  fireEvent.press(screen.getByText('Until the next change'));

  expect(onStart).toHaveBeenCalledWith({ setpointC: 23, endsAt: '2027-01-11T22:00:00.000Z' });
});

test('a schedule change more than 24 hours away is not offered', () => {
  renderDialog({ mode: 'auto' }, '2027-01-13T22:00:00Z');

  expect(screen.queryByText('Until the next change')).toBeNull();
});

test('a schedule change is not offered outside Auto', () => {
  renderDialog({ mode: 'comfort' });

  expect(screen.queryByText('Until the next change')).toBeNull();
});
