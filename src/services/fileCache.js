import { Directory, Paths } from 'expo-file-system';

export const SHARED_FILES_DIRECTORY = 'SharedFiles';

/** Where expo-document-picker and expo-image-picker put their copy of a picked file. */
const PICKER_DIRECTORIES = ['DocumentPicker', 'ImagePicker'];

/** Deletes the cached invoices and exports. */
export function clearFileCache() {
  for (const directoryName of [SHARED_FILES_DIRECTORY, ...PICKER_DIRECTORIES]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) {
      directory.delete();
    }
  }
}
