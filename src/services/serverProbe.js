import { apiClient } from '../api/client.js';
import { queryClient } from '../api/queryClient.js';

const MAX_RETRY_DELAY_MS = 8000;

/**
 * Repeats an authenticated request, with backoff, until the server answers it. The request also
 * refreshes an expired access token. Concurrent callers share one series of attempts.
 * @returns {Promise<boolean>} False if the user was signed out meanwhile.
 */
export function waitForServer() {
  return queryClient
    .fetchQuery({
      queryKey: ['serverProbe'],
      queryFn: () => apiClient.get('/account').then(() => true),
      staleTime: 0,
      retry: (_failureCount, error) => error.status !== 401,
      retryDelay: (failureCount) => Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    })
    .catch(() => false);
}
