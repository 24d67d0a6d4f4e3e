import { pickBrowserDocument, pickBrowserPhoto } from './fakes/documentPicker.js';
import FakeBarcodeScanner from './fakes/FakeBarcodeScanner.jsx';
import FakeDateTimePicker from './fakes/FakeDateTimePicker.jsx';
import { downloadFile } from './fakes/fileSharing.js';
import { createFakeTokenStorage } from './fakes/tokenStorage.js';

/** Browser tests point the preview at their own backend through localStorage. */
export function getPreviewAddresses(defaults) {
  return {
    apiUrl: localStorage.getItem('tepore.dev.apiUrl') ?? defaults.apiUrl,
    accessPointUrl: localStorage.getItem('tepore.dev.accessPointUrl') ?? defaults.accessPointUrl,
  };
}

/** Stand-ins for the native modules that a browser lacks. */
export function createPreviewServices() {
  return {
    tokenStorage: createFakeTokenStorage(),
    pickDocument: pickBrowserDocument,
    pickPhoto: pickBrowserPhoto,
    takePhoto: pickBrowserPhoto,
    shareFile: downloadFile,
    // The stand-ins above keep no files.
    clearFileCache() {},
    BarcodeScanner: FakeBarcodeScanner,
    DateTimePicker: FakeDateTimePicker,
  };
}
