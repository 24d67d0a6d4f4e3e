import { screen } from '@testing-library/react-native';

import { submitForm } from '../../../dev/testing/interactions.js';
import { renderApp } from '../../../dev/testing/render.jsx';
import { setPreferences } from '../../stores/preferences.js';

const renderSignUp = () => renderApp({ path: '/sign-up', isSignedIn: false });

test('the new account gets the language of the phone', async () => {
  setPreferences({ locale: 'it' });
  const { backend } = await renderSignUp();

  await submitForm({ 'E-mail': 'new@example.com', Password: '12345678' }, 'Registrati');

  await screen.findByRole('heading', { name: 'Impianti' });
  expect(backend.account).toMatchObject({ email: 'new@example.com', locale: 'it' });
});

test.each([
  ['7 digits', '1234567', 'Use at least 8 characters.'],
  ['4 surrogate pairs', '🔥🔥🔥🔥', 'Use at least 8 characters.'],
  ['129 letters', 'a'.repeat(129), 'Use at most 128 characters.'],
])('refuses a password of %s', async (_description, password, expectedMessage) => {
  await renderSignUp();

  await submitForm({ 'E-mail': 'new@example.com', Password: password }, 'Sign up');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('reports an address that already has an account', async () => {
  await renderSignUp();

  await submitForm({ 'E-mail': 'name@example.com', Password: '12345678' }, 'Sign up');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already has an account/);
});
