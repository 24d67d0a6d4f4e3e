/**
 * The Wi-Fi networks around a simulated heater. Besides the scan fields, an entry can have
 * `isHidden`, and a `fault` that the access point reproduces.
 */
export const WIFI_NETWORKS = [
  { ssid: 'Aurora', frequencyMhz: 2437, rssi: -48, secured: true },
  { ssid: 'Aurora', frequencyMhz: 5180, rssi: -55, secured: true },
  { ssid: 'Aurora Fast', frequencyMhz: 5180, rssi: -52, secured: true },
  { ssid: 'Aurora Guests', frequencyMhz: 2412, rssi: -64, secured: false },
  { ssid: 'B&B Caffè ', frequencyMhz: 2462, rssi: -78, secured: true },
  { ssid: 'Hidden', frequencyMhz: 2412, secured: true, isHidden: true },
  { ssid: 'No internet', frequencyMhz: 2412, secured: false, isHidden: true, fault: 'no_internet' },
  { ssid: 'Slow', frequencyMhz: 2412, secured: false, isHidden: true, fault: 'late_registration' },
  { ssid: 'Unreachable', frequencyMhz: 2412, secured: false, isHidden: true, fault: 'unreachable' },
];

/** A secured network accepts every non-empty password that does not start with "wrong". */
export function isPasswordAccepted(network, password) {
  return !network.secured || (password !== '' && !password.startsWith('wrong'));
}
