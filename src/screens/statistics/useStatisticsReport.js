import { useState } from 'react';

import { getPeriodStart, PERIODS } from '../../helpers/periods.js';
import { useStatistics, useTargetDetails } from '../../hooks/useStatistics.js';

const DEFAULT_PERIOD = 'week';

/**
 * Holds the period that a statistics screen shows for `target`, and queries it.
 * @param {import('../../hooks/useStatistics.js').Target} target
 * @param {{ period?: string, date?: string }} [initial] Route parameters; invalid ones are ignored.
 */
export function useStatisticsReport(target, initial = {}) {
  const { name, installation, today } = useTargetDetails(target);
  const [period, setPeriod] = useState(
    PERIODS.includes(initial.period) ? initial.period : DEFAULT_PERIOD,
  );
  // Null follows today, also past midnight.
  const [pastDate, setPastDate] = useState(() => getPeriodStart('day', initial.date));

  const currentStartDate = getPeriodStart(period, today);
  const startDate = getPeriodStart(period, pastDate ?? today);
  const isPastPeriod = startDate < currentStartDate;
  const query = useStatistics(target, { period, date: startDate, isPastPeriod });

  function stepPeriod(offset) {
    const date = getPeriodStart(period, startDate, offset);
    setPastDate(date < currentStartDate ? date : null);
  }

  return {
    target,
    name,
    installation,
    today,
    period,
    pastDate,
    startDate,
    isPastPeriod,
    query,
    setPeriod,
    stepPeriod,
  };
}
