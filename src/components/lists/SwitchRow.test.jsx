import { screen, userEvent } from '@testing-library/react-native';

import { renderWithServices } from '../../../dev/testing/render.jsx';
import SwitchRow from './SwitchRow.jsx';

test.each([
  [{ value: false }, [[true]]],
  [{ value: true }, [[false]]],
  [{ value: false, mixed: true }, [[true]]],
  [{ value: false, disabled: true }, []],
])('a press with the props %j makes the calls %j', async (props, expectedCalls) => {
  const onValueChange = jest.fn();
  renderWithServices(<SwitchRow title="Lock all" onValueChange={onValueChange} {...props} />);

  await userEvent.press(await screen.findByRole('switch', { name: 'Lock all' }));

  expect(onValueChange.mock.calls).toEqual(expectedCalls);
});
