import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

import { isOutageError } from '../api/errors.js';
import { createPairing } from '../api/pairings.js';

const RENEWAL_INTERVAL_MS = 4 * 60_000;
// A claim token is valid for 15 minutes, of which the heater may need 2 to register.
const MAX_USABLE_AGE_MS = 12 * 60_000;

/**
 * Requests a claim token on mount, before the phone joins the heater's access point and loses the
 * server, and renews it periodically. A failed renewal keeps the previous token.
 *
 * @param {import('../api/schema').PairingCreate} pairingFields
 */
export function usePairingClaim(pairingFields) {
  const queryClient = useQueryClient();
  const queryKey = ['pairing', 'claim', useId(), pairingFields];
  const queryOptions = { queryKey, queryFn: () => createPairing(pairingFields), gcTime: 0 };

  const { error } = useQuery({
    ...queryOptions,
    staleTime: RENEWAL_INTERVAL_MS,
    refetchInterval: RENEWAL_INTERVAL_MS,
    refetchOnWindowFocus: true,
  });

  /** Resolves to the cached claim, or requests one if that is missing or too old. */
  async function getClaim() {
    // `staleTime` cannot express this: react-query marks data as stale after any failed refetch.
    const { data: claim, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
    const isUsable = claim !== undefined && Date.now() - dataUpdatedAt < MAX_USABLE_AGE_MS;
    return isUsable ? claim : queryClient.fetchQuery(queryOptions);
  }

  /** A claim registers one serial, so each heater needs its own. */
  function replaceClaim() {
    queryClient.resetQueries({ queryKey });
  }

  const claimRefusal = error && !isOutageError(error) ? error : null;

  return { claimRefusal, getClaim, replaceClaim };
}
