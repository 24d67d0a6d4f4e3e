import round from 'lodash/round.js';
import Papa from 'papaparse';

import { convertToUnit } from './temperature.js';

// Without a byte order mark, Excel decodes the file with a legacy code page and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';
// A cell that a spreadsheet would evaluate, apart from a negative number.
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;
const BUCKET_DATE_PATTERNS = {
  day: 'YYYY-MM-DD hh:mm',
  week: 'YYYY-MM-DD',
  month: 'YYYY-MM-DD',
  year: 'YYYY-MM',
};

/**
 * Writes one row for each bucket, one for the total and one for each zone or device below.
 * @param {import('../api/schema').Statistics} statistics
 * @param {object} options
 * @param {string[]} options.path The names from the installation down to the target.
 * @param {'C' | 'F'} options.unit
 * @param {string | null} options.decimalSeparator With a comma, columns are separated by `;`.
 * @param {import('i18next').TFunction} options.t
 * @returns {string}
 */
export function createStatisticsCsv(statistics, { path, unit, decimalSeparator, t }) {
  const { period, buckets, totalKWh, avgTempC, cost, currency, flatRanking } = statistics;
  const hasDecimalComma = decimalSeparator === ',';

  function formatCell(value, decimalCount) {
    if (value === null) {
      return '';
    }
    const numeral = String(round(value, decimalCount));
    return hasDecimalComma ? numeral.replace('.', ',') : numeral;
  }

  // Writing the whole path also keeps a spreadsheet from reading a zone named "1.01" as a date.
  const createRow = (names, periodLabel, figures) => [
    names.join(' › '),
    periodLabel,
    formatCell(figures.kWh, 6),
    formatCell(figures.avgTempC === null ? null : convertToUnit(figures.avgTempC, unit), 2),
    ...(cost === null ? [] : [formatCell(figures.cost, 4)]),
  ];
  const formatBucketDate = ({ periodStart }) =>
    periodStart.slice(0, BUCKET_DATE_PATTERNS[period].length).replace('T', ' ');

  const costHeader = currency ? t('statistics.csv.cost', { currency }) : t('statistics.cost');
  const header = [
    t('statistics.csv.name'),
    t('statistics.period'),
    t('statistics.csv.energy'),
    t('statistics.csv.temperature', { unit: `°${unit}` }),
    ...(cost === null ? [] : [costHeader]),
  ];
  const rows = [
    ...buckets.map((bucket) => createRow(path, formatBucketDate(bucket), bucket)),
    createRow(path, t('statistics.csv.total'), { kWh: totalKWh, avgTempC, cost }),
    ...flatRanking.map((entry) =>
      createRow(
        [...path, entry.name ?? t('statistics.ranking.remainder')],
        t('statistics.csv.total'),
        entry,
      ),
    ),
  ];
  const csv = Papa.unparse([header, ...rows], {
    delimiter: hasDecimalComma ? ';' : ',',
    escapeFormulae: FORMULA_PATTERN,
    // A cell stays whole even where the file is opened with the other delimiter.
    quotes: (cell) => /[,;]/.test(cell),
  });
  return BYTE_ORDER_MARK + csv;
}
