import { useTranslation } from 'react-i18next';

import { getRemainingMinutes } from '../helpers/boost.js';

const MINUTES_PER_HOUR = 60;

/** Returns `formatDuration(minuteCount)` ("1 h 30 min") and `formatTimeLeft(endsAt, now)`. */
export function useDurationText() {
  const { t } = useTranslation();

  function formatDuration(minuteCount) {
    const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const minutes = minuteCount % MINUTES_PER_HOUR;
    if (hours === 0) {
      return t('duration.minutes', { minutes });
    }
    if (minutes === 0) {
      return t('duration.hours', { hours });
    }
    return t('duration.hoursAndMinutes', { hours, minutes });
  }

  function formatTimeLeft(endsAt, now) {
    return t('duration.left', { duration: formatDuration(getRemainingMinutes(endsAt, now)) });
  }

  return { formatDuration, formatTimeLeft };
}
