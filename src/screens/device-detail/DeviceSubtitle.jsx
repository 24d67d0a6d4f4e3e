import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import StateIcon from '../../components/devices/StateIcon.jsx';
import { useConnectionState } from '../../hooks/useConnectionState.js';
import { useZone } from '../../hooks/useZones.js';
import { colors, fontScales, spacing } from '../../theme.js';

const SEPARATOR = '\u00A0· ';
const TEXT_PROPS = {
  variant: 'caption',
  color: colors.textSecondary,
  maxFontSizeMultiplier: fontScales.compact,
};

/** Always one line: a tap on + can add "Individual", and a second line would move that button. */
export default function DeviceSubtitle({ device }) {
  const { t } = useTranslation();
  const { data: zone } = useZone(device.zoneId);
  // Without a connection, the last known presence may no longer be true.
  const { isStale } = useConnectionState();

  return (
    <View style={styles.row}>
      <AppText {...TEXT_PROPS} numberOfLines={1} style={styles.zoneName}>
        {device.zoneId ? zone?.name : t('common.unassigned')}
      </AppText>
      <AppText {...TEXT_PROPS} numberOfLines={1} style={styles.states}>
        {device.online && !isStale && (
          <StateLabel label={t('common.online')} color={colors.success} />
        )}
        {!device.online && <StateLabel label={t('common.offline')} color={colors.danger} />}
        {device.individual && <StateLabel label={t('common.individual')} color={colors.info} />}
      </AppText>
      {device.lock && <StateIcon state="locked" size={13} />}
    </View>
  );
}

function StateLabel({ label, color }) {
  return (
    <>
      {SEPARATOR}
      <AppText {...TEXT_PROPS} color={color}>
        {label}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  zoneName: { flexShrink: 1 },
  states: { flexShrink: 0, maxWidth: '75%', marginRight: spacing.tiny },
});
