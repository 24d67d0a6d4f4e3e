import { NavigationContainer } from '@react-navigation/native';
import { notifyManager } from '@tanstack/react-query';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { configureApiClient } from '../../src/api/client.js';
import App from '../../src/App.jsx';
import AppProviders from '../../src/AppProviders.jsx';
import { createFakeBackend } from '../fakes/backend.js';
import { createTestServices, TEST_TOKENS } from './services.js';

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

/**
 * Renders the whole app against a fake backend, opened at the deep link `path`.
 * @param {{path?: string, backend?: object, services?: object, isSignedIn?: boolean}} [options]
 *   `services` replaces single services.
 */
export async function renderApp({
  path = '/',
  backend = createFakeBackend(),
  services: serviceOverrides,
  isSignedIn = true,
} = {}) {
  const services = { ...createTestServices(backend), ...serviceOverrides };
  configureApiClient({ adapter: backend.httpAdapter });
  if (isSignedIn) {
    await services.tokenStorage.saveTokens(TEST_TOKENS);
  }
  Linking.getInitialURL.mockResolvedValue(`tepore:/${path}`);
  render(<App services={services} />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  return { backend, services };
}

/** Renders one `element` inside the app's providers, with no connection and no navigator. */
export function renderWithServices(
  element,
  { backend = createFakeBackend(), services: serviceOverrides } = {},
) {
  const services = { ...createTestServices(backend), ...serviceOverrides };
  configureApiClient({ adapter: backend.httpAdapter });
  render(element, {
    wrapper: ({ children }) => (
      <AppProviders services={services}>
        <NavigationContainer>{children}</NavigationContainer>
      </AppProviders>
    ),
  });
  return { backend, services };
}
