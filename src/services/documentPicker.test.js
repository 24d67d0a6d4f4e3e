import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickDocument } from './documentPicker.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { name: 'invoice.pdf', size: 2048, uri: 'file:///cache/1.pdf' };

test('describes the file in the form that React Native uploads', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ ...ASSET, mimeType: 'application/pdf' }] });

  await expect(pickDocument(['application/pdf'])).resolves.toEqual({
    name: 'invoice.pdf',
    sizeBytes: 2048,
    formDataValue: { uri: 'file:///cache/1.pdf', name: 'invoice.pdf', type: 'application/pdf' },
  });
});

test('uses a generic type when the provider reports none', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [ASSET] });

  const { formDataValue } = await pickDocument(['application/pdf']);

  expect(formDataValue.type).toBe('application/octet-stream');
});

test('measures the cached copy when the provider reports no size', async () => {
  const cachedFile = new File(Paths.cache, '1.pdf');
  cachedFile.write('%PDF-1.7');
  getDocumentAsync.mockResolvedValue({ assets: [{ ...ASSET, uri: cachedFile.uri, size: null }] });

  const { sizeBytes } = await pickDocument(['application/pdf']);

  expect(sizeBytes).toBe(8);
});

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(pickDocument(['application/pdf'])).resolves.toBeNull();
});
