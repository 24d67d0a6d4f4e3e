import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/**
 * @typedef {object} PickedFile
 * @property {string | null} name Null for a photo, whose file name means nothing to the user.
 * @property {number} sizeBytes
 * @property {unknown} formDataValue The value to append to a `FormData` to upload the file.
 */

/**
 * Opens the system document picker.
 *
 * @param {string[]} mimeTypes
 * @returns {Promise<PickedFile | null>} `null` when the user cancels.
 */
export async function pickDocument(mimeTypes) {
  const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
  if (canceled) {
    return null;
  }
  const [{ name, size, uri, mimeType }] = assets;
  // React Native streams the file from `uri`; Android rejects a part that has no `type`.
  const formDataValue = { uri, name, type: mimeType ?? 'application/octet-stream' };
  // Some Android document providers report no size; `uri` is the picker's copy in the cache.
  return { name, sizeBytes: size ?? new File(uri).size, formDataValue };
}
