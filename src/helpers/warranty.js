export const MIN_PURCHASE_DATE = '2000-01-01';
export const MAX_SELLER_LENGTH = 80;
export const MAX_INVOICE_MEGABYTES = 10;

/** File extensions by the MIME types that the server accepts. */
export const INVOICE_EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
};

const SERIAL_PATTERN = /^[A-Z0-9._:-]{1,40}$/;
const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/**
 * @param {string} text As typed or scanned.
 * @returns {string} Upper case, without whitespace, and with typographic dashes as hyphens.
 */
export function normalizeSerial(text) {
  return text
    .replace(/\s/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .toUpperCase();
}

/** @param {string} text As typed or scanned. */
export function isValidSerial(text) {
  return SERIAL_PATTERN.test(normalizeSerial(text));
}

/**
 * Returns the devices that have no warranty, or only a rejected one.
 *
 * @param {import('../api/schema').Device[]} devices
 * @param {import('../api/schema').Warranty[]} warranties
 */
export function getRegistrableDevices(devices, warranties) {
  const registeredSerials = new Set(
    warranties.filter(({ status }) => status !== 'rejected').map(({ serial }) => serial),
  );
  return devices.filter(({ serial }) => !registeredSerials.has(normalizeSerial(serial)));
}

/** @param {number} sizeBytes */
export function isInvoiceTooLarge(sizeBytes) {
  return sizeBytes > MAX_INVOICE_MEGABYTES * BYTES_PER_MEGABYTE;
}

/**
 * Rounds up, so a file just over the limit does not read as the limit itself.
 *
 * @param {number} sizeBytes
 * @returns {{amount: number, unit: 'kilobytes' | 'megabytes'}}
 */
export function scaleFileSize(sizeBytes) {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? { amount: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE), unit: 'kilobytes' }
    : { amount: Math.ceil((10 * sizeBytes) / BYTES_PER_MEGABYTE) / 10, unit: 'megabytes' };
}
