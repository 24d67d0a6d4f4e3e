import { DeviceEventEmitter } from 'react-native';
import NativeNetworking from 'react-native/Libraries/Network/NativeNetworkingAndroid';

import { configureApiClient } from './client.js';
import { createWarranty, fetchInvoice } from './warranties.js';

// axios runs on React Native's own XMLHttpRequest and FormData; only the native module is mocked.
jest.mock('react-native/Libraries/Network/NativeNetworkingAndroid', () => ({
  __esModule: true,
  default: { sendRequest: jest.fn() },
}));
jest.mock('axios', () => {
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  const requireNetworkClass = (name) =>
    jest.requireActual(`react-native/Libraries/Network/${name}`).default;
  globalThis.XMLHttpRequest = requireNetworkClass('XMLHttpRequest');
  globalThis.FormData = installFormDataPatch(requireNetworkClass('FormData'));
  return jest.requireActual('axios');
});

const FIELDS = {
  serial: 'TP-R-4F7K2M9Q',
  purchaseDate: '2026-01-04',
  seller: 'Casa Calda',
  invoice: {
    formDataValue: { uri: 'file:///cache/1.pdf', name: 'Caffè "1".pdf', type: 'application/pdf' },
  },
};

beforeAll(() => configureApiClient({ baseURL: 'http://127.0.0.1:8000', adapter: 'xhr' }));

async function waitForNativeRequest() {
  await jest.advanceTimersByTimeAsync(0);
  const [, , requestId, headers, body] = NativeNetworking.sendRequest.mock.lastCall;
  return { requestId, headers: Object.fromEntries(headers), body };
}

async function emitBinaryResponse(status, contentType, binaryString) {
  const { requestId } = await waitForNativeRequest();
  const headers = { 'content-type': contentType };
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers, '']);
  DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, btoa(binaryString)]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null]);
}

describe('createWarranty', () => {
  test('leaves the Content-Type, with its boundary, to the native client', async () => {
    createWarranty(FIELDS, {});

    const { headers } = await waitForNativeRequest();

    expect(Object.keys(headers)).toEqual(['accept']);
  });

  test('sends the invoice as a file part with ASCII headers', async () => {
    createWarranty(FIELDS, {});

    const { body } = await waitForNativeRequest();

    expect(body.formData.at(-1)).toMatchObject({
      uri: 'file:///cache/1.pdf',
      headers: [
        ['content-disposition', 'form-data; name="invoice"; filename="Caff%C3%A8%20%221%22.pdf"'],
        ['content-type', 'application/pdf'],
      ],
    });
  });

  test('reports the uploaded fraction', async () => {
    const onProgress = jest.fn();
    createWarranty(FIELDS, { onProgress });
    const { requestId } = await waitForNativeRequest();

    DeviceEventEmitter.emit('didSendNetworkData', [requestId, 400, 1000]);

    expect(onProgress).toHaveBeenCalledWith(0.4);
  });
});

describe('fetchInvoice', () => {
  test('resolves to the bytes of the file', async () => {
    const invoice = fetchInvoice('warranty-1');

    await emitBinaryResponse(200, 'application/pdf', '\x00\xff\x7f\x80');

    expect([...(await invoice)]).toEqual([0, 255, 127, 128]);
  });

  test.each([
    [404, 'application/json', '{"code": "not_found"}', 'not_found'],
    [502, 'text/html', '<h1>Bad Gateway</h1>', 'service_unavailable'],
  ])('rejects a %d response in %s', async (status, contentType, body, expectedCode) => {
    const invoice = fetchInvoice('warranty-1');

    await emitBinaryResponse(status, contentType, body);

    await expect(invoice).rejects.toMatchObject({ code: expectedCode });
  });
});
