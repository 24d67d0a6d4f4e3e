import { createConnection } from '../../src/services/connection.js';
import FakeBarcodeScanner from '../fakes/FakeBarcodeScanner.jsx';
import { createFakePushService } from '../fakes/push.js';
import { createFakeTokenStorage } from '../fakes/tokenStorage.js';
import TextDateTimePicker from './TextDateTimePicker.jsx';

export const TEST_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

/** Builds the services that Jest hands to the app. */
export function createTestServices(backend) {
  return {
    apiUrl: 'http://127.0.0.1:8000',
    connection: createConnection(backend.socket),
    tokenStorage: createFakeTokenStorage(),
    push: createFakePushService({ userId: backend.account.id }),
    pickDocument: jest.fn(),
    pickPhoto: jest.fn(),
    takePhoto: jest.fn(),
    shareFile: jest.fn(),
    clearFileCache: jest.fn(),
    BarcodeScanner: FakeBarcodeScanner,
    DateTimePicker: TextDateTimePicker,
  };
}
