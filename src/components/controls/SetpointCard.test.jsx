import { screen } from '@testing-library/react-native';

import { renderWithServices } from '../../../dev/testing/render.jsx';
import SetpointCard from './SetpointCard.jsx';

test.each([
  ['comfort', 'eco', '21.0'],
  ['auto', 'eco', '17.5'],
  ['auto', undefined, '21.0'],
  ['antifrost', undefined, '7.0'],
])('%s with the slot mode %s shows the target %s', (mode, activeMode, expectedTarget) => {
  renderWithServices(
    <SetpointCard label="Zone" mode={mode} activeMode={activeMode} setpointC={21} />,
  );

  expect(screen.getByText(expectedTarget)).toBeVisible();
});

test('the caption omits the Eco offset when the 5 °C minimum shortens it', () => {
  renderWithServices(<SetpointCard label="Zone" mode="eco" setpointC={7} />);

  expect(screen.getByText('− and + change your comfort temperature of 7.0°')).toBeVisible();
});
