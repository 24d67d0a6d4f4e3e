import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { ApiError } from '../api/errors.js';

/** @typedef {import('./documentPicker.js').PickedFile} PickedFile */

// A compressed JPEG, whatever format the phone stores its photos in.
const PICKER_OPTIONS = { quality: 0.6, preferredAssetRepresentationMode: 'compatible' };

function convertPickerResult({ canceled, assets }) {
  if (canceled) {
    return null;
  }
  const [{ uri, mimeType }] = assets;
  // On Android, the asset's `fileSize` is that of the photo before compression.
  const { name, size } = new File(uri);
  return { name: null, sizeBytes: size, formDataValue: { uri, name, type: mimeType } };
}

/**
 * Opens the system photo picker, which needs no permission.
 * @returns {Promise<PickedFile | null>} `null` when the user cancels.
 */
export async function pickPhoto() {
  return convertPickerResult(await launchImageLibraryAsync(PICKER_OPTIONS));
}

/**
 * Opens the system camera. Rejects with `camera_denied` without the camera permission.
 * @returns {Promise<PickedFile | null>} `null` when the user cancels.
 */
export async function takePhoto() {
  const { granted, status } = await requestCameraPermissionsAsync();
  if (!granted) {
    throw new ApiError({ code: 'camera_denied', message: `The camera permission is ${status}` });
  }
  return convertPickerResult(await launchCameraAsync(PICKER_OPTIONS));
}
