import { render, screen } from '@testing-library/react-native';

import DuskScene from './DuskScene.jsx';

test.each([
  ['home', 0, 0],
  ['home', 3 / 8, 2],
  ['home', 1, 5],
  ['business', 1 / 240, 1],
  ['business', 0.5, 10],
])('a %s with litFraction %d has %d lit windows', (type, litFraction, expectedCount) => {
  render(<DuskScene type={type} litFraction={litFraction} height={160} />);

  const litWindows = screen.queryAllByTestId('lit-window', { includeHiddenElements: true });
  expect(litWindows).toHaveLength(expectedCount);
});
