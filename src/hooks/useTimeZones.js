import { useQuery } from '@tanstack/react-query';

import { fetchTimeZones } from '../api/timeZones.js';

/** Query the IANA time zone names. Hermes has no `Intl.supportedValuesOf`, so the server lists them. */
export function useTimeZones() {
  return useQuery({ queryKey: ['timeZones'], queryFn: fetchTimeZones, staleTime: Infinity });
}
