import { fireEvent, screen } from '@testing-library/react-native';

import { pressByRole } from './render.jsx';

/** Types each value of `valuesByLabel` into its field, then presses the button `buttonName`. */
export async function submitForm(valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
  await pressByRole('button', buttonName);
}
