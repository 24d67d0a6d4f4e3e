import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  deleteItemAsync: async () => {},
}));

// Its Android entry requires a native module when it is imported.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test('the production entry opens Sign in', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:8000';
  jest.requireActual('./index.js');
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }, { timeout: 20_000 }),
  ).toBeOnTheScreen();
}, 180_000);
