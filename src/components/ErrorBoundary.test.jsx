import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithServices } from '../../dev/testing/render.jsx';
import Badge from './Badge.jsx';
import ErrorBoundary from './ErrorBoundary.jsx';

test('renders its children again when the user retries after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Badge label="Recovered" />;
  }
  renderWithServices(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  consoleError.mockRestore();

  shouldThrow = false;
  fireEvent.press(retryButton);

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
