import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { ApiError } from '../api/errors.js';

// Hands the redirect to the opener when the app runs in a browser. It does nothing on a phone.
maybeCompleteAuthSession();

/**
 * Opens the backend's login page in the system browser. Each call has its own PKCE verifier and
 * `state`; it rejects when the redirect carries another `state`.
 *
 * @param {{apiUrl: string, locale: string}} options
 * @returns {Promise<{code: string, codeVerifier: string, redirectUri: string} | null>} Null when
 *   the user closes the browser.
 */
export async function requestAuthorizationCode({ apiUrl, locale }) {
  const redirectUri = makeRedirectUri({ path: 'sign-in' });
  const request = new AuthRequest({ clientId: 'tepore', redirectUri, extraParams: { locale } });
  const result = await request.promptAsync(
    { authorizationEndpoint: `${apiUrl}/auth/authorize` },
    { preferEphemeralSession: true },
  );

  if (result.type === 'error') {
    throw new ApiError({ code: 'invalid_authorization_code', message: result.error.message });
  }
  if (result.type !== 'success') {
    return null;
  }
  return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
}
