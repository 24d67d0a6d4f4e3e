import { create as createHttpClient } from 'axios';

const REQUEST_TIMEOUT_MS = 4_000;
const SCAN_TIMEOUT_MS = 12_000;

/**
 * @typedef {{serial: string, model: string, firmware: string}} HeaterInfo
 * @typedef {{ssid: string, frequencyMhz: number, rssi: number, secured: boolean}} ScanResult
 * @typedef {{ssid: string, password: string, serverUrl: string, claimToken: string}} Credentials
 * @typedef {'idle' | 'connecting' | 'connected' | 'wrong_password' | 'network_not_found'} JoinStatus
 */

/**
 * Creates the HTTP client for a heater's own access point. It shares nothing with the API client,
 * so the account's tokens never reach a heater.
 *
 * @param {string} accessPointUrl
 */
export function createProvisioningClient(accessPointUrl) {
  const httpClient = createHttpClient({
    baseURL: accessPointUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Every heater has this address, and iOS may reuse a response that has no cache header.
    headers: { 'Cache-Control': 'no-cache, no-store' },
  });

  httpClient.interceptors.response.use(
    (response) => response.data,
    (error) => {
      // An axios error references the request body, so rethrowing it would expose the password.
      throw new Error(`Access point request ${error.config.url} failed: ${error.message}`);
    },
  );

  return {
    /** @returns {Promise<HeaterInfo>} */
    getInfo: () => httpClient.get('/info'),
    /** @returns {Promise<ScanResult[]>} */
    scanNetworks: () => httpClient.get('/networks', { timeout: SCAN_TIMEOUT_MS }),
    /** @param {Credentials} credentials */
    sendCredentials: (credentials) => httpClient.post('/credentials', credentials),
    /** @returns {Promise<JoinStatus>} */
    getStatus: async () => (await httpClient.get('/status')).status,
  };
}
