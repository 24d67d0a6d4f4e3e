import { fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { renderWithServices } from '../../../dev/testing/render.jsx';
import { usePreferencesStore } from '../../stores/preferences.js';
import Thermostat from './Thermostat.jsx';

jest.mock('expo-haptics');

function renderThermostat(settings, props) {
  const onSetpointChange = jest.fn();
  renderWithServices(
    <Thermostat
      settings={{ mode: 'comfort', setpointC: 21, ...settings }}
      onSetpointChange={onSetpointChange}
      {...props}
    />,
  );
  return onSetpointChange;
}

const getDial = () => screen.getByLabelText('Temperature');
const getIncreaseButton = () => screen.getByLabelText('Raise temperature');
const getDecreaseButton = () => screen.getByLabelText('Lower temperature');
const adjustDial = (actionName) =>
  fireEvent(getDial(), 'accessibilityAction', { nativeEvent: { actionName } });

test('Eco shows its target, with the comfort setpoint in a caption', () => {
  renderThermostat({ mode: 'eco' });

  expect(getDial()).toHaveAccessibilityValue({ text: '17.5 °C' });
  expect(screen.getByText('Eco is 3.5° below your comfort temperature of 21.0°')).toBeVisible();
});

test('the Eco offset converts to °F without the 32', () => {
  usePreferencesStore.setState({ unit: 'F' });
  renderThermostat({ mode: 'eco' });

  expect(screen.getByText('Eco is 6.3° below your comfort temperature of 70°')).toBeVisible();
});

test.each([
  ['comfort', undefined],
  ['eco', undefined],
  ['auto', 'off'],
])('+ raises the comfort setpoint in %s', (mode, slotMode) => {
  const onSetpointChange = renderThermostat({ mode }, { slotMode });

  fireEvent.press(getIncreaseButton());

  expect(onSetpointChange).toHaveBeenCalledWith(21.5);
});

test('a step in °F is one whole degree', () => {
  usePreferencesStore.setState({ unit: 'F' });
  const onSetpointChange = renderThermostat({ setpointC: 22 });

  fireEvent.press(getIncreaseButton());

  expect(getDial()).toHaveAccessibilityValue({ text: '72 °F' });
  expect(onSetpointChange).toHaveBeenCalledWith(23);
});

test('a step gives haptic feedback', () => {
  selectionAsync.mockClear();
  renderThermostat();

  fireEvent.press(getDecreaseButton());

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['antifrost', /Anti-frost is fixed at 7.0°/],
  ['off', /Off has no temperature/],
])('%s disables − and + and says why', (mode, expectedCaption) => {
  renderThermostat({ mode });

  expect(getDecreaseButton()).toBeDisabled();
  expect(getIncreaseButton()).toBeDisabled();
  expect(screen.getByText(expectedCaption)).toBeVisible();
});

test('hotel mode marks its range and stops at its limit', () => {
  renderThermostat({ hotelMode: true, setpointC: 23 });

  expect(screen.getByText('19–23°')).toBeVisible();
  expect(getIncreaseButton()).toBeDisabled();
});

test.each([
  ['increment', 21.5],
  ['decrement', 20.5],
])('a screen reader can %s the dial', (actionName, expectedSetpointC) => {
  const onSetpointChange = renderThermostat();

  adjustDial(actionName);

  expect(onSetpointChange).toHaveBeenCalledWith(expectedSetpointC);
});

test('a screen reader cannot adjust a disabled dial', () => {
  const onSetpointChange = renderThermostat({}, { disabled: true });

  adjustDial('increment');

  expect(onSetpointChange).not.toHaveBeenCalled();
});
