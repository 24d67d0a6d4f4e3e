import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithServices } from '../../../dev/testing/render.jsx';
import SetpointCard from './SetpointCard.jsx';

const BOOST = { setpointC: 24, endsAt: '2027-01-11T18:40:00Z' };
const RUNNING_HOLIDAY = { startsAt: '2027-01-10T08:00:00Z', endsAt: '2027-01-17T08:00:00Z' };
const PLANNED_HOLIDAY = { startsAt: '2027-02-10T08:00:00Z', endsAt: '2027-02-17T08:00:00Z' };

beforeEach(() => jest.setSystemTime(new Date('2027-01-11T17:40:00Z')));

function renderCard(settings, slotMode) {
  renderWithServices(
    <SetpointCard
      label="Zone"
      settings={{ mode: 'comfort', setpointC: 21, ...settings }}
      slotMode={slotMode}
      onSetpointChange={() => {}}
    />,
  );
}

test.each([
  ['comfort', 'eco', '21.0'],
  ['auto', 'eco', '17.5'],
  ['auto', undefined, '21.0'],
  ['antifrost', undefined, '7.0'],
])('%s with the slot mode %s shows the target %s', (mode, slotMode, expectedTarget) => {
  renderCard({ mode }, slotMode);

  expect(screen.getByText(expectedTarget)).toBeVisible();
});

test.each([
  ['a boost', 'Boost', '24.0', { boost: BOOST }],
  ['a running holiday', 'Holiday', '7.0', { holiday: RUNNING_HOLIDAY }],
  ['a planned holiday', 'Zone', '21.0', { holiday: PLANNED_HOLIDAY }],
])('%s shows "%s" with the target %s', (_description, expectedLabel, expectedTarget, settings) => {
  renderCard(settings);

  expect(screen.getByText(expectedLabel)).toBeVisible();
  expect(screen.getByText(expectedTarget)).toBeVisible();
});

test('the caption omits the Eco offset when the 5 °C minimum shortens it', () => {
  renderCard({ mode: 'eco', setpointC: 7 });

  expect(screen.getByText('− and + change your comfort temperature of 7.0°')).toBeVisible();
});

test('a step announces the new setpoint to a screen reader', () => {
  renderCard();

  fireEvent.press(screen.getByLabelText('Raise temperature'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('21.5°');
});
