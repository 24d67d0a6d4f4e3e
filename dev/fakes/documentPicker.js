import { getDocumentAsync } from 'expo-document-picker';

/** Browser preview replacement for `pickDocument`: a browser uploads a `File`, not a URI. */
export async function pickBrowserDocument(mimeTypes) {
  const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  if (canceled) {
    return null;
  }
  const [{ name, size, file }] = assets;
  return { name, sizeBytes: size, formDataValue: file };
}

/** Browser preview replacement for `pickPhoto` and `takePhoto`. */
export async function pickBrowserPhoto() {
  const file = await pickBrowserDocument(['image/*']);
  return file && { ...file, name: null };
}
