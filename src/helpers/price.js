export const MAX_PRICE_PER_KWH = 1_000_000;

/**
 * Parses a typed price. It may have a decimal comma or point, spaces and a currency symbol.
 * @param {string} text
 * @returns {number | null} Null when `text` is blank, and NaN when it is not a price.
 */
export function parsePrice(text) {
  const numeral = text.replace(/[€$£]/, '').trim().replace(',', '.');
  if (numeral === '') {
    return null;
  }
  return /^(\d+\.?\d*|\.\d+)$/.test(numeral) ? Number(numeral) : NaN;
}
