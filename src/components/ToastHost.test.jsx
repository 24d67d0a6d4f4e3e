import { AccessibilityInfo } from 'react-native';

import { renderWithServices } from '../../dev/testing/render.jsx';
import { runAndAdvance } from '../../dev/testing/timers.js';
import { showError } from '../stores/toast.js';
import ToastHost from './ToastHost.jsx';

test.each([
  ['a known code in its translation', 'device_refused', 'The product refused this change.'],
  ["an unknown code in the server's words", 'added_later', 'Server message.'],
])('announces %s', async (_description, code, expectedMessage) => {
  renderWithServices(<ToastHost />);

  await runAndAdvance(500, () => showError({ code, message: 'Server message.', params: {} }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage);
});
