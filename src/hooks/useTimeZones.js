import { useQuery } from '@tanstack/react-query';

import { fetchTimeZones } from '../api/timeZones.js';

/** Queries the IANA time zone names, because Hermes has no `Intl.supportedValuesOf`. */
export function useTimeZones() {
  return useQuery({ queryKey: ['timeZones'], queryFn: fetchTimeZones, staleTime: Infinity });
}
