import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { TEST_PASSWORD } from '../../dev/fakes/routes/account.js';
import { pressByRole, submitForm } from '../../dev/testing/interactions.js';
import { renderApp } from '../../dev/testing/render.jsx';

function signIn() {
  return submitForm({ 'E-mail': 'name@example.com', Password: TEST_PASSWORD }, 'Sign in');
}

test('a link that starts the app while signed out opens after sign-in', async () => {
  await renderApp({ path: '/settings', isSignedIn: false });

  await signIn();

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a link received on Sign in opens after sign-in, above Installations', async () => {
  await renderApp({ isSignedIn: false });
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  act(() => emitUrl({ url: 'tepore://change-password' }));

  await signIn();
  await screen.findByRole('heading', { name: 'Change password' });
  await pressByRole('button', 'Back');

  expect(await screen.findByRole('heading', { name: 'Installations' })).toBeOnTheScreen();
});
