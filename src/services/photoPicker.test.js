import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { pickPhoto, takePhoto } from './photoPicker.js';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

/** Caches a compressed photo of 4 bytes, whose original has 12 MB. */
function createAsset() {
  const file = new File(Paths.cache, '1.jpg');
  file.write('JFIF');
  return { uri: file.uri, mimeType: 'image/jpeg', fileSize: 12_000_000 };
}

test('a picked photo has the size of its compressed copy', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [createAsset()] });

  await expect(pickPhoto()).resolves.toMatchObject({ sizeBytes: 4 });
});

test('resolves to null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(pickPhoto()).resolves.toBeNull();
});

test('describes a new photo in the form that React Native uploads', async () => {
  const asset = createAsset();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [asset] });

  const { formDataValue } = await takePhoto();

  expect(formDataValue).toEqual({ uri: asset.uri, name: '1.jpg', type: 'image/jpeg' });
});

test('taking a photo without the camera permission rejects with camera_denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
});
