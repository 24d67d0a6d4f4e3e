import { create } from 'axios';
import { endSession, getTokens, startSession } from '../stores/authentication.js';
import { showError } from '../stores/toast.js';
import { convertToApiError } from './errors.js';

const REQUEST_TIMEOUT_MS = 15_000;
const REFRESH_PATH = '/auth/refresh';

/** Sends the access token, refreshes it once on a 401, and rejects with an `ApiError`. */
export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** @param {import('axios').CreateAxiosDefaults} defaults */
export function configureApiClient(defaults) {
  Object.assign(apiClient.defaults, defaults);
}

function getAuthorizationHeader() {
  const tokens = getTokens();
  return tokens && `Bearer ${tokens.accessToken}`;
}

async function rotateTokens() {
  const tokens = getTokens();
  // The user can sign out, or in to another account, while the request is in flight.
  const isSameSession = () => getTokens() === tokens;
  try {
    const response = await apiClient.post(REFRESH_PATH, { refreshToken: tokens.refreshToken });
    if (isSameSession()) {
      startSession(response.data);
    }
  } catch (error) {
    if (error.status === 401 && isSameSession()) {
      endSession();
      showError(error);
    }
    throw error;
  }
}

let activeRotation = null;

/** Rotates the tokens. Concurrent callers share one request. */
function refreshTokens() {
  activeRotation ??= rotateTokens().finally(() => {
    activeRotation = null;
  });
  return activeRotation;
}

function addAuthorizationHeader(request) {
  request.headers.set('Authorization', getAuthorizationHeader());
  return request;
}

function addDeadline(request) {
  return { ...request, deadline: Date.now() + request.timeout };
}

async function retryUnauthorizedRequest(error) {
  const { config: request, response } = error;
  const canRetry =
    response?.status === 401 && getTokens() && request.url !== REFRESH_PATH && !request.isRetry;
  if (!canRetry) {
    throw convertToApiError(error);
  }
  if (request.headers.get('Authorization') === getAuthorizationHeader()) {
    await refreshTokens();
  }
  return apiClient.request({ ...request, isRetry: true });
}

apiClient.interceptors.request.use(addAuthorizationHeader);
apiClient.interceptors.request.use(addDeadline);
apiClient.interceptors.response.use(undefined, retryUnauthorizedRequest);
