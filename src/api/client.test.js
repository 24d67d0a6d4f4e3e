import { AxiosError } from 'axios';
import times from 'lodash/times.js';

import { createFakeBackend } from '../../dev/fakes/backend.js';
import { Refusal } from '../../dev/fakes/httpAdapter.js';
import { endSession, getTokens, startSession } from '../stores/authentication.js';
import { useToastStore } from '../stores/toast.js';
import { apiClient, configureApiClient } from './client.js';

const OLD_TOKENS = { accessToken: 'expired', refreshToken: 'refresh-1' };
const NEW_TOKENS = { accessToken: 'valid', refreshToken: 'refresh-2' };

let backend;

function countRequests(path) {
  return backend.requests.filter((request) => request.path === path).length;
}

beforeEach(() => {
  backend = createFakeBackend();
  backend.routes['POST /auth/refresh'] = () => NEW_TOKENS;
  backend.routes['GET /zones'] = ({ headers }) =>
    headers.Authorization === 'Bearer valid'
      ? []
      : Promise.reject(new Refusal(401, 'unauthorized'));
  configureApiClient({ adapter: backend.httpAdapter });
  startSession(OLD_TOKENS);
});

test('five requests that get 401 at once share one refresh, and each is retried', async () => {
  await Promise.all(times(5, () => apiClient.get('/zones')));

  expect(countRequests('/auth/refresh')).toBe(1);
  expect(countRequests('/zones')).toBe(10);
  expect(getTokens()).toEqual(NEW_TOKENS);
});

test('a request that gets 401 again is not retried a second time', async () => {
  backend.refuseRoute('GET /zones', 401, 'unauthorized');

  await expect(apiClient.get('/zones')).rejects.toMatchObject({ code: 'unauthorized' });
  expect(countRequests('/zones')).toBe(2);
});

test('a refused refresh token signs the user out, with a message', async () => {
  backend.refuseRoute('POST /auth/refresh', 401, 'unauthorized');

  await expect(apiClient.get('/zones')).rejects.toMatchObject({ status: 401 });
  expect(getTokens()).toBeNull();
  expect(useToastStore.getState().toast.error.code).toBe('unauthorized');
});

test('a 503 during the refresh keeps the user signed in', async () => {
  backend.refuseRoute('POST /auth/refresh', 503, 'service_unavailable');

  await expect(apiClient.get('/zones')).rejects.toMatchObject({ code: 'service_unavailable' });
  expect(getTokens()).toEqual(OLD_TOKENS);
});

test('a refresh that finishes after sign-out does not sign the user in again', async () => {
  backend.routes['POST /auth/refresh'] = () => {
    endSession();
    return NEW_TOKENS;
  };

  await expect(apiClient.get('/zones')).rejects.toMatchObject({ status: 401 });
  expect(getTokens()).toBeNull();
});

test('an unreachable server gives the code network_error', async () => {
  backend.isReachable = false;

  await expect(apiClient.get('/zones')).rejects.toMatchObject({ code: 'network_error' });
});

test('a network error after 15 s gives the code timeout', async () => {
  async function failAfterTimeout(config) {
    jest.advanceTimersByTime(15_000);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  const response = apiClient.get('/zones', { adapter: failAfterTimeout });

  await expect(response).rejects.toMatchObject({ code: 'timeout' });
});
