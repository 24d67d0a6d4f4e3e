import { screen } from '@testing-library/react-native';

import { pressByRole, submitForm } from '../../../dev/testing/interactions.js';
import { renderApp } from '../../../dev/testing/render.jsx';

test('requests a link for the address typed on Sign in', async () => {
  const { backend } = await renderApp({ path: '/sign-in', isSignedIn: false });
  await submitForm({ 'E-mail': 'name@example.com' }, 'Forgot password?');

  await pressByRole('button', 'Send link');

  expect(await screen.findByText(/If name@example.com has an account/)).toBeOnTheScreen();
  expect(backend.requests).toMatchObject([
    { path: '/auth/forgot-password', body: { email: 'name@example.com' } },
  ]);
});

test('reports a request that did not reach the server', async () => {
  const { backend } = await renderApp({ path: '/forgot-password', isSignedIn: false });
  backend.isReachable = false;

  await submitForm({ 'E-mail': 'name@example.com' }, 'Send link');

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs a connection/);
});
