import axios, { AxiosError } from 'axios';

import { createProvisioningClient } from './provisioning.js';

const CREDENTIALS = {
  ssid: 'B&B Caffè ',
  password: 'a"b\\c+%20 #1',
  serverUrl: 'http://127.0.0.1:8000',
  claimToken: 'claim-1',
};

function createClient(adapter) {
  axios.defaults.adapter = adapter;
  return createProvisioningClient('http://127.0.0.1:8100/access-point');
}

test.each([
  ['getInfo', '/info', { serial: 'TP-R-1' }, { serial: 'TP-R-1' }],
  ['scanNetworks', '/networks', [{ ssid: 'Casa' }], [{ ssid: 'Casa' }]],
  ['getStatus', '/status', { status: 'wrong_password' }, 'wrong_password'],
])('%s reads %s from the access point', async (methodName, path, data, expected) => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, data });

  await expect(createClient(adapter)[methodName]()).resolves.toEqual(expected);
  expect(axios.getUri(adapter.mock.lastCall[0])).toBe(`http://127.0.0.1:8100/access-point${path}`);
});

test("bypasses the phone's HTTP cache", async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, data: {} });

  await createClient(adapter).getInfo();

  expect(adapter.mock.lastCall[0].headers['Cache-Control']).toBe('no-cache, no-store');
});

test('posts the credentials unchanged as JSON', async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 204 });

  await createClient(adapter).sendCredentials(CREDENTIALS);

  const [{ method, url, data }] = adapter.mock.lastCall;
  expect([method, url, JSON.parse(data)]).toEqual(['post', '/credentials', CREDENTIALS]);
});

test('rejects with an error that does not reference the request', async () => {
  const client = createClient(async (config) => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });

  const error = await client.sendCredentials(CREDENTIALS).catch((rejection) => rejection);

  expect(error.message).toBe('Access point request /credentials failed: Network Error');
  expect(Object.getOwnPropertyNames(error).sort()).toEqual(['message', 'stack']);
});
