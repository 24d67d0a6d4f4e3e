import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { Text } from 'react-native';

import { emitAppState } from '../../dev/testing/appState.js';
import BarcodeScanner from './BarcodeScanner.jsx';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

function renderScanner(permission) {
  const onScan = jest.fn();
  const refreshPermission = jest.fn();
  useCameraPermissions.mockReturnValue([permission, jest.fn(), refreshPermission]);
  render(
    <BarcodeScanner
      renderViewfinder={(camera) => camera}
      renderDenied={({ canAskAgain }) => <Text>{canAskAgain ? 'denied' : 'blocked'}</Text>}
      onScan={onScan}
    />,
  );
  return { onScan, refreshPermission };
}

test('reports the text of a scanned barcode', () => {
  const { onScan } = renderScanner({ status: 'granted', granted: true });

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data: 'TP-R-4F7K2M9Q' });

  expect(onScan).toHaveBeenCalledWith('TP-R-4F7K2M9Q');
});

test('keeps the camera off until the permission is known', () => {
  renderScanner(null);

  expect(screen.toJSON()).toBeNull();
});

test.each([
  [true, 'denied'],
  [false, 'blocked'],
])('renders the denied state with canAskAgain %s', (canAskAgain, expectedText) => {
  renderScanner({ status: 'denied', granted: false, canAskAgain });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('reads the permission again on return from the system settings', async () => {
  const { refreshPermission } = renderScanner({ status: 'denied', canAskAgain: false });

  await emitAppState('background');
  await emitAppState('active');

  expect(refreshPermission).toHaveBeenCalledTimes(1);
});
