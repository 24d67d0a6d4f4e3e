import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildDevice } from '../../dev/fakes/records.js';
import { renderWithServices } from '../../dev/testing/render.jsx';
import { useDeviceStatusText } from './useDeviceStatusText.js';

const BOOST = { setpointC: 24, endsAt: '2027-01-11T18:05:00Z' };
const HOLIDAY = { startsAt: '2027-01-10T08:00:00Z', endsAt: '2027-01-17T16:00:00Z' };

beforeEach(() => jest.setSystemTime(new Date('2027-01-11T17:40:00Z')));

function StatusText({ fields }) {
  return <Text>{useDeviceStatusText(buildDevice(fields))}</Text>;
}

test.each([
  ['Heating to 22.0°', { setpointC: 22, powerW: 1200 }],
  ['At temperature', { currentTempC: 20.1 }],
  ['Eco · 16.5°', { mode: 'eco', powerW: 1200 }],
  ['Auto · 16.5°', { mode: 'auto', targetC: 16.5 }],
  ['Auto · Off', { mode: 'auto', targetC: null }],
  ['Off', { mode: 'off' }],
  ['Preheating to 20.0°', { mode: 'auto', heatingState: 'preheating', powerW: 1200 }],
  ['Floor limit reached', { setpointC: 22, floorProbe: true, floorTempC: 27 }],
  ['Window open', { windowOpen: true }],
  ['Boost · 25 min left', { boost: BOOST }],
  ['Boost · 1 h 30 min left', { boost: { ...BOOST, endsAt: '2027-01-11T19:10:00Z' } }],
  ['Holiday · 7.0°', { holiday: HOLIDAY }],
  ['Last updated 4 Jan, 16:05', { online: false, lastSeen: '2027-01-04T16:05:00' }],
  ['Not connected yet', { online: false, lastSeen: null }],
])('reads "%s" for %j', (expectedText, fields) => {
  renderWithServices(<StatusText fields={fields} />);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a boost disappears at its end without a report from the heater', () => {
  renderWithServices(
    <StatusText fields={{ boost: { ...BOOST, endsAt: '2027-01-11T17:41:00Z' } }} />,
  );

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText('At temperature')).toBeVisible();
});
