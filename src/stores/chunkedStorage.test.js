import AsyncStorage from '@react-native-async-storage/async-storage';

import { chunkedStorage } from './chunkedStorage.js';

const LONG_TEXT = 'a'.repeat(1_200_000);

test('a missing key reads as null', async () => {
  expect(await chunkedStorage.getItem('cache')).toBeNull();
});

test('a short value replaces every chunk of a long one', async () => {
  await chunkedStorage.setItem('cache', LONG_TEXT);

  await chunkedStorage.setItem('cache', 'short');

  expect(await chunkedStorage.getItem('cache')).toBe('short');
});

test('an emoji at a chunk boundary stays in one chunk', async () => {
  await chunkedStorage.setItem('cache', `${'a'.repeat(499_999)}🔥`);

  expect(await AsyncStorage.getItem('cache.1')).toBe('🔥');
});

test('removing a value keeps the other keys', async () => {
  await AsyncStorage.setItem('other', 'value');
  await chunkedStorage.setItem('cache', LONG_TEXT);

  await chunkedStorage.removeItem('cache');

  expect(await AsyncStorage.getAllKeys()).toEqual(['other']);
});
