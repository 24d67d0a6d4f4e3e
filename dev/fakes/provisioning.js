/**
 * An in-memory provisioning client. A test reads and replaces the returned object's `info`,
 * `networks`, `status`, `isReachable` and `receivedCredentials`.
 */
export function createFakeProvisioningClient(fields) {
  async function respondWith(value) {
    if (!client.isReachable) {
      throw new Error('Access point request failed: Network Error');
    }
    return value;
  }

  const client = {
    info: { serial: 'TP-R-4F7K2M9Q', model: 'radiator', firmware: '1.0.0' },
    networks: [{ ssid: 'Casa', frequencyMhz: 2437, rssi: -50, secured: true }],
    status: 'idle',
    isReachable: true,
    receivedCredentials: [],
    ...fields,
    getInfo: () => respondWith(client.info),
    scanNetworks: () => respondWith(client.networks),
    getStatus: () => respondWith(client.status),
    async sendCredentials(credentials) {
      await respondWith();
      client.receivedCredentials.push(credentials);
      client.status = 'connecting';
    },
  };
  return client;
}
