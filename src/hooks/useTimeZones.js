import { useQuery } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy.js';

import { fetchTimeZones } from '../api/timeZones.js';
import { foldText } from '../helpers/text.js';
import { usePreferences } from './usePreferences.js';

/** Queries the time zones in order of their city. Hermes can neither list nor translate them. */
export function useTimeZones() {
  const { locale } = usePreferences();
  return useQuery({
    queryKey: ['timeZones', locale],
    queryFn: async () => sortBy(await fetchTimeZones(locale), ({ city }) => foldText(city)),
    staleTime: Infinity,
  });
}
