import { screen } from '@testing-library/react-native';

import { renderWithServices } from '../../dev/testing/render.jsx';
import { advanceTime } from '../../dev/testing/timers.js';
import { setConnectionStatus } from '../stores/connection.js';
import ConnectionBanner from './ConnectionBanner.jsx';

test('"last updated" gains its day after midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 11, 23, 59));
  setConnectionStatus('offline');
  renderWithServices(<ConnectionBanner updatedAt={Date.now()} />);
  await screen.findByText('You’re offline · last updated 23:59');

  await advanceTime(60_000);

  expect(screen.getByText('You’re offline · last updated 11 Jan, 23:59')).toBeOnTheScreen();
});
