import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { subscribeToResume } from './phoneEvents.js';

// Retail EAN and UPC codes are excluded: they identify the model, not the unit.
const SCANNER_SETTINGS = { barcodeTypes: ['code128', 'code39', 'datamatrix', 'qr'] };

/**
 * Asks for the camera permission and reports scanned barcodes to `onScan(text)`.
 * `renderViewfinder(camera)` frames the preview; `renderDenied({canAskAgain, requestPermission})`
 * replaces it while the permission is denied.
 */
export default function BarcodeScanner({ style, onScan, renderViewfinder, renderDenied }) {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });

  // The permission can be granted in the system settings while the app is in the background.
  useEffect(() => subscribeToResume(refreshPermission), [refreshPermission]);

  if (permission?.status === 'denied') {
    return renderDenied({ canAskAgain: permission.canAskAgain, requestPermission });
  }

  return renderViewfinder(
    permission?.granted && (
      <CameraView
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={({ data }) => onScan(data)}
        style={style}
      />
    ),
  );
}
