import { useMutation } from '@tanstack/react-query';

import {
  exchangeAuthorizationCode,
  requestPasswordReset,
  revokeRefreshToken,
  signIn,
  signUp,
} from '../api/auth.js';
import { requestAuthorizationCode } from '../services/hostedLogin.js';
import { endSession, getTokens, startSession } from '../stores/authentication.js';
import { usePreferencesStore } from '../stores/preferences.js';
import { useServices } from './useServices.js';

/** Returns a mutation that takes `{email, password}`. */
export function useSignIn() {
  return useMutation({ mutationFn: signIn, onSuccess: startSession });
}

/** Returns a mutation that takes `{email, password}`. The account gets the app's language. */
export function useSignUp() {
  const locale = usePreferencesStore((state) => state.locale);
  return useMutation({
    mutationFn: (credentials) => signUp({ ...credentials, locale }),
    onSuccess: startSession,
  });
}

/** Returns a mutation that signs in through the system browser. Closing it is not an error. */
export function useHostedSignIn() {
  const { apiUrl } = useServices();
  const locale = usePreferencesStore((state) => state.locale);
  return useMutation({
    mutationFn: async () => {
      const authorization = await requestAuthorizationCode({ apiUrl, locale });
      if (authorization) {
        startSession(await exchangeAuthorizationCode(authorization));
      }
    },
  });
}

/** Returns a mutation that takes `{email}`. */
export function useRequestPasswordReset() {
  return useMutation({ mutationFn: requestPasswordReset });
}

/** Returns a mutation that ends the session before it tells the server, so it works offline. */
export function useSignOut() {
  return useMutation({
    mutationFn: () => {
      const { refreshToken } = getTokens();
      endSession();
      return revokeRefreshToken(refreshToken);
    },
  });
}
