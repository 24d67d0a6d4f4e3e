import { secureTokenStorage } from './tokenStorage.js';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

test('saved tokens load unchanged', async () => {
  await secureTokenStorage.saveTokens(TOKENS);

  expect(await secureTokenStorage.loadTokens()).toEqual(TOKENS);
});

test('cleared tokens load as null', async () => {
  await secureTokenStorage.saveTokens(TOKENS);

  await secureTokenStorage.clearTokens();

  expect(await secureTokenStorage.loadTokens()).toBeNull();
});
