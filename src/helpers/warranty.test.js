import { isInvoiceTooLarge, isValidSerial, normalizeSerial, scaleFileSize } from './warranty.js';

test.each([' tp-r-4f7k2m9q ', 'TP-R-4F7K 2M9Q\n', 'TP–R–4F7K2M9Q'])(
  'normalizes the serial %j',
  (text) => {
    expect(normalizeSerial(text)).toBe('TP-R-4F7K2M9Q');
  },
);

test.each(['   ', 'A'.repeat(41), 'https://example.com/manual'])(
  'rejects the serial %j',
  (text) => {
    expect(isValidSerial(text)).toBe(false);
  },
);

test.each([
  [10_485_760, false],
  [10_485_761, true],
])('isInvoiceTooLarge(%s) is %s', (sizeBytes, expected) => {
  expect(isInvoiceTooLarge(sizeBytes)).toBe(expected);
});

test.each([
  [188_416, { amount: 184, unit: 'kilobytes' }],
  [10_485_761, { amount: 10.1, unit: 'megabytes' }],
])('scales %d bytes', (sizeBytes, expected) => {
  expect(scaleFileSize(sizeBytes)).toEqual(expected);
});
