import BarcodeScanner from './BarcodeScanner.jsx';
import { createConnection } from './connection.js';
import DateTimePicker from './DateTimePicker.jsx';
import { pickDocument } from './documentPicker.js';
import { clearFileCache } from './fileCache.js';
import { shareFile } from './fileSharing.js';
import { pickPhoto, takePhoto } from './photoPicker.js';
import { createProvisioningClient } from './provisioning.js';
import { createPushService } from './push.js';
import { createSocket } from './socket.js';
import { secureTokenStorage } from './tokenStorage.js';

/**
 * Builds the services that `App` needs on a phone.
 * @param {{apiUrl: string, accessPointUrl: string}} addresses
 */
export function createPhoneServices({ apiUrl, accessPointUrl }) {
  const connection = createConnection(createSocket(apiUrl));
  return {
    apiUrl,
    connection,
    push: createPushService(connection),
    tokenStorage: secureTokenStorage,
    provisioning: createProvisioningClient(accessPointUrl),
    pickDocument,
    pickPhoto,
    takePhoto,
    shareFile,
    clearFileCache,
    BarcodeScanner,
    DateTimePicker,
  };
}
