import { File, Paths } from 'expo-file-system';
import { clearFileCache } from './fileCache.js';

test.each([
  ['SharedFiles', false],
  ['DocumentPicker', false],
  ['ImagePicker', false],
  ['Fonts', true],
])('after clearing, a file in %s exists: %s', (directoryName, expectedToExist) => {
  const file = new File(Paths.cache, directoryName, 'file.bin');
  file.create({ intermediates: true });

  clearFileCache();

  expect(file.exists).toBe(expectedToExist);
});
