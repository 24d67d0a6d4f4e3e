import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeBackend } from '../../dev/fakes/backend.js';
import { buildDevice } from '../../dev/fakes/records.js';
import { renderWithServices } from '../../dev/testing/render.jsx';
import { enqueueCommand, releaseHeldCommand } from '../stores/pendingCommands.js';
import { useRecord, useRecords } from './useRecords.js';

const TARGET = { targetType: 'device', targetId: 'device-1' };

function Setpoints() {
  const { data: device } = useRecord('device', 'device-1');
  const { data: devices } = useRecords('device');
  return <Text>{`record ${device?.setpointC}, list ${devices?.[0].setpointC}`}</Text>;
}

async function renderWithHeldCommand() {
  const backend = createFakeBackend({ devices: [buildDevice({ setpointC: 20 })] });
  renderWithServices(<Setpoints />, { backend });
  await screen.findByText('record 20, list 20');
  act(() => enqueueCommand(TARGET, { setpointC: 21 }, { isHeld: true }));
}

test('a held command changes its record but no list', async () => {
  await renderWithHeldCommand();

  expect(screen.getByText('record 21, list 20')).toBeOnTheScreen();
});

test('a released command changes the lists', async () => {
  await renderWithHeldCommand();

  act(() => releaseHeldCommand());

  expect(screen.getByText('record 21, list 21')).toBeOnTheScreen();
});
