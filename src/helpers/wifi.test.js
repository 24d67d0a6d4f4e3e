import { isSsidTooLong, isValidWifiPassword, mergeScanResults } from './wifi.js';

function buildScanResult(ssid, frequencyMhz, rssi = -50) {
  return { ssid, frequencyMhz, rssi, secured: true };
}

describe('mergeScanResults', () => {
  test('lists a dual-band network once, with its 2.4 GHz signal', () => {
    const scanResults = [buildScanResult('Casa', 5180, -40), buildScanResult('Casa', 2437, -70)];

    expect(mergeScanResults(scanResults)).toEqual([
      { ssid: 'Casa', rssi: -70, secured: true, isSupported: true },
    ]);
  });

  test.each([
    ['Casa_5G', 2437, true],
    ['Fast', 5180, false],
  ])('judges %s on %d MHz by its frequency', (ssid, frequencyMhz, isSupported) => {
    expect(mergeScanResults([buildScanResult(ssid, frequencyMhz)])).toMatchObject([
      { isSupported },
    ]);
  });

  test('sorts the strongest network first', () => {
    const scanResults = [buildScanResult('Weak', 2412, -80), buildScanResult('Strong', 2437, -40)];

    expect(mergeScanResults(scanResults).map(({ ssid }) => ssid)).toEqual(['Strong', 'Weak']);
  });

  test('distinguishes SSIDs that differ by a trailing space', () => {
    expect(
      mergeScanResults([buildScanResult('Casa', 2412), buildScanResult('Casa ', 2437)]),
    ).toHaveLength(2);
  });

  test('omits hidden networks', () => {
    expect(mergeScanResults([buildScanResult('', 2412)])).toEqual([]);
  });
});

test.each([
  ['a'.repeat(32), false],
  ['a'.repeat(33), true],
  ['è'.repeat(17), true],
])('isSsidTooLong(%s) is %s', (ssid, expected) => {
  expect(isSsidTooLong(ssid)).toBe(expected);
});

test.each([
  ['x'.repeat(7), false],
  ['x'.repeat(8), true],
  ['x'.repeat(63), true],
  ['x'.repeat(64), false],
  ['0f'.repeat(32), true],
])('isValidWifiPassword(%s) is %s', (password, expected) => {
  expect(isValidWifiPassword(password)).toBe(expected);
});
