import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import ModeSelector from '../../components/controls/ModeSelector.jsx';
import SetpointStepper from '../../components/controls/SetpointStepper.jsx';
import { useIsLargeText } from '../../components/useIsLargeText.js';
import { isSetpointEditable } from '../../helpers/setpointEditing.js';
import { getSetpointRange } from '../../helpers/temperature.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors, sizes, spacing } from '../../theme.js';

/**
 * `entry` is undefined while no single mode applies. `onChange` receives only the changed field, so
 * sub-zones keep their other value.
 */
export default function EntryControls({ entry, isHotelMode, onChange, onExclude }) {
  const { t } = useTranslation();
  const { formatSetpoint } = useFormatters();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.controls}>
      <ModeSelector inset value={entry?.mode} onChange={(mode) => onChange({ mode })} />
      {entry && isSetpointEditable(entry.mode) && (
        <View style={isLargeText ? styles.setpointColumn : styles.setpointRow}>
          <AppText variant="caption" color={colors.textSecondary} style={styles.setpointLabel}>
            {t('environments.editor.temperature')}
          </AppText>
          <SetpointStepper
            setpointC={entry.setpointC}
            range={getSetpointRange(isHotelMode)}
            size={sizes.touchTarget}
            onChange={(setpointC) => onChange({ setpointC })}
          >
            <AppText variant="reading" aria-live="polite" style={styles.setpoint}>
              {formatSetpoint(entry.setpointC)}
            </AppText>
          </SetpointStepper>
        </View>
      )}
      {onExclude && (
        <Button
          variant="text"
          icon="minus-circle-outline"
          label={t('environments.editor.exclude')}
          onPress={onExclude}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.small, paddingHorizontal: spacing.card, paddingBottom: spacing.small },
  setpointRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  setpointColumn: { alignItems: 'center', gap: spacing.tiny },
  setpointLabel: { flexShrink: 1 },
  setpoint: { minWidth: 56, textAlign: 'center' },
});
