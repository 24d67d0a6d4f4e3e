import memoize from 'lodash/memoize.js';
import { convertDifferenceToUnit, convertToUnit } from './temperature.js';
import { getSupportedTimeZone } from './timeZones.js';

const MISSING_VALUE = '–';
const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
const LONG_DATE_OPTIONS = { day: 'numeric', month: 'long', year: 'numeric' };
export const SHORT_DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' };

// Energy and cost from this amount upwards are shown without decimals, so a hotel's totals fit.
const MIN_ROUNDED_AMOUNT = 10_000;

// Constructing an Intl formatter is slow on Hermes, so each one is built once.
const serializeArguments = (...values) => JSON.stringify(values);
const getNumberFormat = memoize(
  (languageTag, options) => new Intl.NumberFormat(languageTag, options),
  serializeArguments,
);
const getDateFormat = memoize(
  (languageTag, options) =>
    new Intl.DateTimeFormat(languageTag, {
      ...options,
      timeZone: getSupportedTimeZone(options.timeZone),
    }),
  serializeArguments,
);

function fixDecimals(decimalCount) {
  return { minimumFractionDigits: decimalCount, maximumFractionDigits: decimalCount };
}

/** Wraps `format` so that it returns a dash for null or undefined. */
function allowMissingValue(format) {
  return (value) => (value === null || value === undefined ? MISSING_VALUE : format(value));
}

/**
 * Builds the functions that turn values into display text. Temperatures are passed in °C, and
 * dates as anything that `new Date` accepts.
 * @param {{locale: string, unit: 'C' | 'F'}} preferences
 */
export function createFormatters({ locale, unit }) {
  const languageTag = locale === 'en' ? 'en-GB' : locale;

  const formatNumber = (value, options) => getNumberFormat(languageTag, options).format(value);
  const formatSetpointNumber = (setpointC) =>
    formatNumber(convertToUnit(setpointC, unit), fixDecimals(unit === 'F' ? 0 : 1));
  const formatDate = (date, options = LONG_DATE_OPTIONS) =>
    getDateFormat(languageTag, options).format(new Date(date));
  const formatTime = (date, timeZone) => formatDate(date, { ...TIME_OPTIONS, timeZone });

  function formatDegreeDifference(differenceC) {
    const difference = convertDifferenceToUnit(differenceC, unit);
    return `${formatNumber(difference, { maximumFractionDigits: 1 })}°`;
  }

  function formatKilowattHours(energyKWh) {
    const decimalCount = energyKWh > 0 && energyKWh < 1 ? 2 : 1;
    const options = fixDecimals(energyKWh < MIN_ROUNDED_AMOUNT ? decimalCount : 0);
    return `${formatNumber(energyKWh, options)} kWh`;
  }

  /** `currency` is an ISO 4217 code, or null: an installation can have a price without one. */
  function formatCost(cost, currency) {
    return formatNumber(cost, {
      ...(currency ? { style: 'currency', currency } : fixDecimals(2)),
      ...(cost >= MIN_ROUNDED_AMOUNT && fixDecimals(0)),
    });
  }

  /** Formats the time, preceded by the day unless `date` is on the day of `now` in `timeZone`. */
  function formatDateTime(date, timeZone, now = Date.now()) {
    const dayOptions = { ...LONG_DATE_OPTIONS, timeZone };
    const time = formatTime(date, timeZone);
    return formatDate(date, dayOptions) === formatDate(now, dayOptions)
      ? time
      : `${formatDate(date, { day: 'numeric', month: 'short', timeZone })}, ${time}`;
  }

  return {
    unit,
    unitSymbol: `°${unit}`,
    formatNumber,
    formatCost,
    formatDate,
    formatTime,
    formatDateTime,
    formatDegreeDifference,
    formatDegrees: allowMissingValue(
      (temperatureC) => `${formatNumber(convertToUnit(temperatureC, unit), fixDecimals(1))}°`,
    ),
    formatSetpoint: allowMissingValue((setpointC) => `${formatSetpointNumber(setpointC)}°`),
    formatSetpointNumber: allowMissingValue(formatSetpointNumber),
    formatWatts: allowMissingValue((powerW) => `${formatNumber(powerW, fixDecimals(0))} W`),
    formatKilowattHours: allowMissingValue(formatKilowattHours),
    formatPercent: allowMissingValue((percent) =>
      formatNumber(percent / 100, { style: 'percent' }),
    ),
  };
}
