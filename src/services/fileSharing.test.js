import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareFile } from './fileSharing.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'week.csv', mimeType: 'text/csv', content: 'Caffè,1.5' };

test('shares a cached file that holds the content', async () => {
  await shareFile(CSV_FILE);

  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('Caffè,1.5');
  expect(options.mimeType).toBe('text/csv');
});

test('overwrites an earlier file of the same name', async () => {
  await shareFile(CSV_FILE);
  await shareFile({ ...CSV_FILE, content: 'Bar,2' });

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('Bar,2');
});

test('replaces path separators in the file name', async () => {
  await shareFile({ ...CSV_FILE, fileName: '../Room#1/2.csv' });

  expect(new File(shareAsync.mock.lastCall[0]).name).toBe('.._Room_1_2.csv');
});
