import { parsePrice } from './price.js';

test.each(['0,25', '0.25', ' 0,250 ', ',25', '€0.25', '0,25 €'])('parses "%s" as 0.25', (text) => {
  expect(parsePrice(text)).toBe(0.25);
});

test('parses a blank price as null', () => {
  expect(parsePrice('  ')).toBeNull();
});

test.each(['-0.25', '1.444,70', '0 25', '1e3', 'free', ','])('rejects "%s"', (text) => {
  expect(parsePrice(text)).toBeNaN();
});
