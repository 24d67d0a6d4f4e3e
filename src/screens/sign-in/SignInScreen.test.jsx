import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../../dev/fakes/routes/account.js';
import { pressByRole, submitForm } from '../../../dev/testing/interactions.js';
import { renderApp } from '../../../dev/testing/render.jsx';
import { requestAuthorizationCode } from '../../services/hostedLogin.js';

jest.mock('../../services/hostedLogin.js');

const CREDENTIALS = { 'E-mail': ' Name@Example.com ', Password: TEST_PASSWORD };

const renderSignIn = () => renderApp({ path: '/sign-in', isSignedIn: false });

test('signing in opens Installations in the language of the account', async () => {
  const { backend } = await renderSignIn();
  backend.account.locale = 'it';

  await submitForm(CREDENTIALS, 'Sign in');

  expect(await screen.findByRole('heading', { name: 'Impianti' })).toBeOnTheScreen();
});

test.each([
  [{ 'E-mail': '' }, 'Enter your e-mail address.'],
  [{ 'E-mail': 'name@example,com' }, 'Enter an address like name@example.com.'],
  [{ Password: '' }, 'Enter your password.'],
])('%j shows "%s" and sends no request', async (invalidValues, expectedMessage) => {
  const { backend } = await renderSignIn();

  await submitForm({ ...CREDENTIALS, ...invalidValues }, 'Sign in');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(backend.requests).toEqual([]);
});

test('a wrong password shows the refusal and keeps the address', async () => {
  await renderSignIn();

  await submitForm({ 'E-mail': 'name@example.com', Password: 'wrong' }, 'Sign in');

  expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('name@example.com');
});

test('the password is masked until the user reveals it', async () => {
  await renderSignIn();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('closing the browser of the hosted login shows no error', async () => {
  requestAuthorizationCode.mockResolvedValue(null);
  const { backend } = await renderSignIn();

  await pressByRole('button', 'Sign in with your browser');

  await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());
  expect(requestAuthorizationCode).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(backend.requests).toEqual([]);
});
