const MAX_SSID_BYTES = 32;
const MIN_PASSPHRASE_BYTES = 8;
const MAX_PASSPHRASE_BYTES = 63;
const HEXADECIMAL_KEY_PATTERN = /^[0-9a-f]{64}$/i;
const SIGNAL_THRESHOLDS_DBM = [-80, -70, -60];

/**
 * @typedef {object} WifiNetwork
 * @property {string} ssid
 * @property {number} rssi
 * @property {boolean} secured
 * @property {boolean} isSupported Whether it is available on 2.4 GHz.
 */

/** @param {number} frequencyMhz */
export function isSupportedFrequency(frequencyMhz) {
  return frequencyMhz >= 2400 && frequencyMhz < 2500;
}

/**
 * Merges scan results into one entry per SSID, strongest first. The band comes from the frequency,
 * never from the name, and a 2.4 GHz result represents a dual-band network.
 *
 * @param {import('../services/provisioning.js').ScanResult[]} scanResults
 * @returns {WifiNetwork[]} Without hidden networks, whose SSID is empty.
 */
export function mergeScanResults(scanResults) {
  const candidates = scanResults
    .filter(({ ssid }) => ssid !== '')
    .map(({ ssid, rssi, secured, frequencyMhz }) => ({
      ssid,
      rssi,
      secured,
      isSupported: isSupportedFrequency(frequencyMhz),
    }))
    .sort((first, second) => second.isSupported - first.isSupported || second.rssi - first.rssi);

  return candidates
    .filter((candidate) => candidate === candidates.find(({ ssid }) => ssid === candidate.ssid))
    .sort((first, second) => second.rssi - first.rssi);
}

/**
 * @param {number} rssi In dBm.
 * @returns {number} From 1 (weak) to 4 (strong).
 */
export function getSignalLevel(rssi) {
  return 1 + SIGNAL_THRESHOLDS_DBM.filter((threshold) => rssi >= threshold).length;
}

function countBytes(text) {
  return new TextEncoder().encode(text).length;
}

/** @param {string} ssid Untrimmed: leading and trailing spaces are part of an SSID. */
export function isSsidTooLong(ssid) {
  return countBytes(ssid) > MAX_SSID_BYTES;
}

/** @param {string} password A WPA passphrase or a 256-bit hexadecimal key. */
export function isValidWifiPassword(password) {
  const byteCount = countBytes(password);
  return (
    (byteCount >= MIN_PASSPHRASE_BYTES && byteCount <= MAX_PASSPHRASE_BYTES) ||
    HEXADECIMAL_KEY_PATTERN.test(password)
  );
}
