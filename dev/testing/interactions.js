import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the element with `role` and the accessible `name`, then presses it. */
export async function pressByRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(element);
  });
}

/** Types each value of `valuesByLabel` into its field, then presses the button `buttonName`. */
export async function submitForm(valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
  await pressByRole('button', buttonName);
}
