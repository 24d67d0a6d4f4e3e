import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSetpointEditable } from '../../helpers/setpointEditing.js';
import { getModeTargetC } from '../../helpers/temperature.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import ModeSelector from './ModeSelector.jsx';
import QueuedBadge from './QueuedBadge.jsx';
import SetpointCaption from './SetpointCaption.jsx';
import SetpointStepper from './SetpointStepper.jsx';
import TemperatureFigure from './TemperatureFigure.jsx';

const STEP_BUTTON_SIZE = 52;

/** `activeMode` is read in Auto only: the mode of the current slot, once the schedule is loaded. */
export default function SetpointCard({
  label,
  mode,
  activeMode,
  setpointC,
  range,
  isQueued = false,
  onSetpointChange,
  onModeChange,
}) {
  const { t } = useTranslation();
  const runningMode = mode === 'auto' ? (activeMode ?? 'comfort') : mode;
  const targetC = getModeTargetC(runningMode, setpointC);

  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.readout}>
          <View style={styles.labelRow}>
            <AppText variant="caption" color={colors.textSecondary}>
              {label}
            </AppText>
            {isQueued && <QueuedBadge />}
          </View>
          <View aria-live="polite">
            {targetC === null ? (
              <AppText
                variant="figure"
                color={colors.textSecondary}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t('modes.off')}
              </AppText>
            ) : (
              <TemperatureFigure temperatureC={targetC} />
            )}
          </View>
        </View>
        <SetpointStepper
          setpointC={setpointC}
          range={range}
          size={STEP_BUTTON_SIZE}
          disabled={!isSetpointEditable(mode)}
          onChange={onSetpointChange}
        />
      </View>
      <ModeSelector value={mode} onChange={onModeChange} inset />
      <SetpointCaption mode={mode} activeMode={runningMode} setpointC={setpointC} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  readout: { flex: 1 },
  // As tall as the badge, so the buttons do not move when it appears.
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    minHeight: 24,
    marginBottom: -spacing.tiny,
  },
});
