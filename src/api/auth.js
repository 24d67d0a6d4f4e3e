import { apiClient } from './client.js';

/** @typedef {import('./schema').Tokens} Tokens */

/**
 * @param {import('./schema').SignUpRequest} fields
 * @returns {Promise<Tokens>}
 */
export async function signUp(fields) {
  return (await apiClient.post('/auth/signup', fields)).data;
}

/**
 * @param {import('./schema').LoginRequest} credentials
 * @returns {Promise<Tokens>}
 */
export async function signIn(credentials) {
  return (await apiClient.post('/auth/login', credentials)).data;
}

/**
 * @param {import('./schema').CodeExchangeRequest} authorization
 * @returns {Promise<Tokens>}
 */
export async function exchangeAuthorizationCode(authorization) {
  return (await apiClient.post('/auth/token', authorization)).data;
}

/** Ends the session of `refreshToken` on the server. */
export async function revokeRefreshToken(refreshToken) {
  await apiClient.post('/auth/logout', { refreshToken });
}

/** Resolves whether or not `email` has an account. */
export async function requestPasswordReset({ email }) {
  await apiClient.post('/auth/forgot-password', { email });
}
