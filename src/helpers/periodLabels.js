import { getPeriodEnd } from './periods.js';

/** @typedef {ReturnType<typeof import('./formatters.js').createFormatters>} Formatters */

const PERIOD_FORMATS = {
  day: { weekday: 'long', day: 'numeric', month: 'long' },
  week: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
};

const BUCKET_FORMATS = {
  day: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  week: { weekday: 'short', day: 'numeric' },
  month: { weekday: 'short', day: 'numeric' },
  year: { month: 'long' },
};

const AXIS_FORMATS = {
  day: BUCKET_FORMATS.day,
  week: { weekday: 'short' },
  month: { day: 'numeric' },
  year: { month: 'narrow' },
};

const AXIS_LABEL_INTERVALS = { day: 6, week: 1, month: 7, year: 1 };

/**
 * Builds the labels of one `period` and of its buckets. A bucket's `periodStart` carries the
 * installation's UTC offset, and is shown as written whatever the phone's time zone.
 * @param {import('../api/schema').Period} period
 * @param {Formatters} formatters
 */
export function createPeriodLabels(period, { formatDate }) {
  const formatInUtc = (date, options) => formatDate(date, { ...options, timeZone: 'UTC' });
  const formatWallClock = (periodStart, options) =>
    formatInUtc(`${periodStart.slice(0, 'YYYY-MM-DDThh:mm:ss'.length)}Z`, options);

  /** A day or a week shows its year only when that is not the year of `today`. */
  function formatPeriod(startDate, today) {
    const format = PERIOD_FORMATS[period];
    const endDate = getPeriodEnd(period, startDate);
    const isThisYear = getPeriodEnd('year', endDate) === getPeriodEnd('year', today);
    const endLabel = formatInUtc(endDate, isThisYear ? format : { ...format, year: 'numeric' });
    return period === 'week' ? `${formatInUtc(startDate, format)} – ${endLabel}` : endLabel;
  }

  return {
    formatPeriod,
    formatBucket: ({ periodStart }) => formatWallClock(periodStart, BUCKET_FORMATS[period]),
    /** Returns null for the buckets between two labelled ones. */
    formatAxisLabel: ({ periodStart }, index) =>
      index % AXIS_LABEL_INTERVALS[period] === 0
        ? formatWallClock(periodStart, AXIS_FORMATS[period])
        : null,
  };
}
