import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card.jsx';
import DeviceRow from '../../../components/devices/DeviceRow.jsx';
import LiveDevice from '../../../components/devices/LiveDevice.jsx';
import SectionLabel from '../../../components/lists/SectionLabel.jsx';
import { isHeating } from '../../../helpers/deviceSummary.js';
import { colors, spacing } from '../../../theme.js';
import ProductTile from './ProductTile.jsx';

/** A product without a neighbour takes the full width, so the grid has no gaps. */
function FullWidthTile({ device }) {
  return (
    <Card glowTint={isHeating(device) ? colors.heat : undefined} style={styles.fullWidthTile}>
      <DeviceRow device={device} illustrationSize={56} style={styles.fullWidthRow} />
    </Card>
  );
}

export default function ProductGridRow({ row }) {
  const { t } = useTranslation();

  if (row.type === 'heading') {
    return (
      <SectionLabel style={styles.heading}>{row.zoneName ?? t('common.unassigned')}</SectionLabel>
    );
  }

  const Tile = row.type === 'pair' ? ProductTile : FullWidthTile;
  return (
    <View style={styles.tiles}>
      {row.deviceIds.map((deviceId, columnIndex) => (
        // An index key lets FlashList recycle the tile for another device.
        <LiveDevice key={columnIndex} deviceId={deviceId}>
          {(device) => <Tile device={device} />}
        </LiveDevice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.gutter },
  tiles: { flexDirection: 'row', gap: spacing.gap, paddingTop: 10 },
  fullWidthTile: { flex: 1, padding: 0 },
  fullWidthRow: { paddingVertical: spacing.card },
});
