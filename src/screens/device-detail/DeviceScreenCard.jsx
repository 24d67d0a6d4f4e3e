import { StyleSheet } from 'react-native';

import Card from '../../components/Card.jsx';
import ScreenPreview from '../../components/screen-preview/ScreenPreview.jsx';
import { useDeviceControl } from '../../hooks/useDeviceControl.js';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import BrightnessSlider from './BrightnessSlider.jsx';

/** The brightness control. A wide window also has space for a preview of its effect. */
export default function DeviceScreenCard({ device }) {
  const isWide = useIsWideLayout();
  const { schedule, status, sendDebouncedCommand } = useDeviceControl(device);

  return (
    <Card style={styles.card}>
      {isWide && (
        <ScreenPreview
          device={device}
          color={device.screenColor}
          targetC={status.targetC}
          timeZone={schedule?.timeZone}
        />
      )}
      <BrightnessSlider
        brightnessPct={device.brightnessPct}
        disabled={!device.online}
        onChange={(brightnessPct) => sendDebouncedCommand({ brightnessPct })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
