import { Directory, Paths } from 'expo-file-system';

export const SHARED_FILES_DIRECTORY = 'SharedFiles';

/** Where expo-document-picker puts its copy of a picked file. */
const PICKED_FILES_DIRECTORY = 'DocumentPicker';

/** Deletes the cached invoices and exports. */
export function clearFileCache() {
  for (const directoryName of [SHARED_FILES_DIRECTORY, PICKED_FILES_DIRECTORY]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) {
      directory.delete();
    }
  }
}
