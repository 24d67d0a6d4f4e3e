import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'tepore.tokens';

// A refresh can finish after the screen has locked, and a backup must not carry the tokens.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps `{accessToken, refreshToken}` in the iOS Keychain or the Android Keystore. */
export const secureTokenStorage = {
  loadTokens: async () => JSON.parse(await SecureStore.getItemAsync(TOKENS_KEY)),
  saveTokens: (tokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY),
};
