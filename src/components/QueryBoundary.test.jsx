import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithServices } from '../../dev/testing/render.jsx';
import AppText from './AppText.jsx';
import QueryBoundary from './QueryBoundary.jsx';
import Skeleton from './Skeleton.jsx';

function renderBoundary(query) {
  renderWithServices(
    <QueryBoundary query={query} placeholder={<Skeleton height={60} />}>
      {(zone) => <AppText>{zone.name}</AppText>}
    </QueryBoundary>,
  );
}

test('shows the placeholder while loading', async () => {
  renderBoundary({ data: undefined, error: null });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows cached data after a failed refetch', async () => {
  renderBoundary({ data: { name: 'Kitchen' }, error: { code: 'timeout' } });

  expect(await screen.findByText('Kitchen')).toBeOnTheScreen();
});

test('reports null data as deleted', async () => {
  renderBoundary({ data: null });

  expect(await screen.findByText('This no longer exists')).toBeOnTheScreen();
});

test.each([
  ['network_error', 'No connection'],
  ['internal_error', 'We couldn’t load this'],
])('titles the error %s "%s"', async (code, expectedTitle) => {
  renderBoundary({ error: { code } });

  expect(await screen.findByRole('heading')).toHaveTextContent(expectedTitle);
});

test('the retry button refetches', async () => {
  const refetch = jest.fn();
  renderBoundary({ error: { code: 'timeout' }, refetch });

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});
