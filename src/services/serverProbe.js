import { fetchAccount } from '../api/account.js';
import { queryClient } from '../api/queryClient.js';

const PROBE_QUERY_KEY = ['serverProbe'];
const MAX_RETRY_DELAY_MS = 8000;

/**
 * Repeats an authenticated request, with backoff, until the server answers it. The request also
 * refreshes an expired access token. Does nothing while an earlier probe is running.
 * @param {{onFailure: () => void, onSuccess: () => void}} handlers `onFailure` follows each failed
 *   attempt.
 */
export async function startServerProbe({ onFailure, onSuccess }) {
  if (queryClient.getQueryState(PROBE_QUERY_KEY)) {
    return;
  }
  try {
    await queryClient.fetchQuery({
      queryKey: PROBE_QUERY_KEY,
      queryFn: fetchAccount,
      retry: () => {
        onFailure();
        return true;
      },
      retryDelay: (failureCount) => Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    });
  } catch {
    // Every failure is retried, so only a cancelled probe rejects.
    return;
  }
  stopServerProbe();
  onSuccess();
}

export function stopServerProbe() {
  queryClient.removeQueries({ queryKey: PROBE_QUERY_KEY });
}
