import AsyncStorage from '@react-native-async-storage/async-storage';
import difference from 'lodash/difference.js';
import times from 'lodash/times.js';
import zip from 'lodash/zip.js';

/** In UTF-16 code units, so a chunk is at most 1.5 MB as UTF-8. */
const CHUNK_LENGTH = 500_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function splitIntoChunks(text) {
  const chunks = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const splitsSurrogatePair =
      text.codePointAt(startIndex + CHUNK_LENGTH - 1) > MAX_SINGLE_UNIT_CODE_POINT;
    const endIndex = startIndex + CHUNK_LENGTH - (splitsSurrogatePair ? 1 : 0);
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

function buildChunkKeys(key, chunkCount) {
  return times(chunkCount, (index) => `${key}.${index}`);
}

async function listChunkKeys(key) {
  const allKeys = await AsyncStorage.getAllKeys();
  return buildChunkKeys(key, allKeys.filter((storedKey) => storedKey.startsWith(`${key}.`)).length);
}

function removeKeys(keys) {
  return Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

/** Stores a value in several AsyncStorage rows, because Android cannot read a row over 2 MB. */
export const chunkedStorage = {
  async getItem(key) {
    const chunkKeys = await listChunkKeys(key);
    const chunks = await Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.getItem(chunkKey)));
    return chunks.length > 0 ? chunks.join('') : null;
  },
  async setItem(key, value) {
    const chunks = splitIntoChunks(value);
    const chunkKeys = buildChunkKeys(key, chunks.length);
    await AsyncStorage.multiSet(zip(chunkKeys, chunks));
    await removeKeys(difference(await listChunkKeys(key), chunkKeys));
  },
  async removeItem(key) {
    await removeKeys(await listChunkKeys(key));
  },
};
