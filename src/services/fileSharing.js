import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SHARED_FILES_DIRECTORY } from './fileCache.js';

/**
 * Writes `content` to the cache directory and opens the system share sheet on it.
 * @param {{ fileName: string, mimeType: string, content: string | Uint8Array }} file
 */
export async function shareFile({ fileName, mimeType, content }) {
  const file = new File(Paths.cache, SHARED_FILES_DIRECTORY, sanitizeFileName(fileName));
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

/** File names hold user input, so replace what is reserved in a path or a file URI. */
function sanitizeFileName(fileName) {
  return fileName.replace(/[/\\:*?"<>|#%[\]{}^`]/g, '_');
}
