import { createHash, randomFillSync } from 'node:crypto';

import * as Crypto from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { requestAuthorizationCode } from './hostedLogin.js';

jest.mock('expo-web-browser');

// jest-expo replaces the native functions with ones that return nothing.
jest.spyOn(Crypto, 'getRandomValues').mockImplementation(randomFillSync);
jest
  .spyOn(Crypto, 'digestStringAsync')
  .mockImplementation(async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
  );

const OPTIONS = { apiUrl: 'http://127.0.0.1:8000', locale: 'it' };

function mockRedirect({ state } = {}) {
  openAuthSessionAsync.mockImplementation(async (loginUrl, redirectUri) => {
    const returnedState = state ?? new URL(loginUrl).searchParams.get('state');
    return { type: 'success', url: `${redirectUri}?code=code-1&state=${returnedState}` };
  });
}

function getLoginUrl() {
  return new URL(openAuthSessionAsync.mock.lastCall[0]);
}

test('opens the login page of the backend in the given language', async () => {
  mockRedirect();

  await requestAuthorizationCode(OPTIONS);

  expect(getLoginUrl().href).toContain('http://127.0.0.1:8000/auth/authorize?');
  expect(getLoginUrl().searchParams.get('locale')).toBe('it');
});

test('resolves with the code of the redirect', async () => {
  mockRedirect();

  expect(await requestAuthorizationCode(OPTIONS)).toMatchObject({
    code: 'code-1',
    redirectUri: 'tepore://sign-in',
  });
});

test('sends the SHA-256 hash of the verifier as the challenge', async () => {
  mockRedirect();

  const { codeVerifier } = await requestAuthorizationCode(OPTIONS);

  const expectedChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  expect(getLoginUrl().searchParams.get('code_challenge')).toBe(expectedChallenge);
});

test('rejects a redirect with another state', async () => {
  mockRedirect({ state: 'another-state' });

  await expect(requestAuthorizationCode(OPTIONS)).rejects.toMatchObject({
    code: 'invalid_authorization_code',
  });
});

test('resolves with null when the user closes the browser', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await requestAuthorizationCode(OPTIONS)).toBeNull();
});
