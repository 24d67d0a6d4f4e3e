import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKENS_KEY = 'tepore.dev.tokens';

/** Keeps the tokens unencrypted, where there is no secure store. */
export function createFakeTokenStorage() {
  return {
    loadTokens: async () => JSON.parse(await AsyncStorage.getItem(TOKENS_KEY)),
    saveTokens: (tokens) => AsyncStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: () => AsyncStorage.removeItem(TOKENS_KEY),
  };
}
