import { screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../../dev/fakes/routes/account.js';
import { submitForm } from '../../../dev/testing/interactions.js';
import { renderApp } from '../../../dev/testing/render.jsx';

function submitPasswords(currentPassword, newPassword) {
  const values = { 'Current password': currentPassword, 'New password': newPassword };
  return submitForm(values, 'Save password');
}

test('sends the new password unaltered and confirms the change', async () => {
  const { backend } = await renderApp({ path: '/change-password' });

  await submitPasswords(TEST_PASSWORD, ' Caffè latte ');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  const request = backend.requests.find(({ path }) => path === '/auth/change-password');
  expect(request.body.newPassword).toBe(' Caffè latte ');
});

test('a wrong current password is reported and the form keeps its values', async () => {
  await renderApp({ path: '/change-password' });

  await submitPasswords('wrong', 'new-password');

  expect(await screen.findByRole('alert')).toHaveTextContent('The password is wrong.');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('new-password');
});
