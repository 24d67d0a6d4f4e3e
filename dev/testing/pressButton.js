import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the button with the accessible `name` once it appears, and flushes form validation. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
