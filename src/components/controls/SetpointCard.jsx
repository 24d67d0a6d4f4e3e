import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSetpointEditable } from '../../helpers/setpointEditing.js';
import { resolveTarget } from '../../helpers/target.js';
import { getSetpointRange } from '../../helpers/temperature.js';
import { useNow } from '../../hooks/useNow.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import { useIsLargeText } from '../useIsLargeText.js';
import ModeSelector from './ModeSelector.jsx';
import QueuedBadge from './QueuedBadge.jsx';
import SetpointCaption from './SetpointCaption.jsx';
import SetpointStepper from './SetpointStepper.jsx';
import { TARGET_OVERRIDES } from './targetOverrides.js';
import TemperatureFigure from './TemperatureFigure.jsx';

const STEP_BUTTON_SIZE = 52;

/** The compact form of Thermostat, with the same `settings` and `slotMode`. */
export default function SetpointCard({
  label,
  settings,
  slotMode = 'comfort',
  isQueued = false,
  onSetpointChange,
  onModeChange,
}) {
  const { t } = useTranslation();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { mode, setpointC } = settings;
  const { targetC, reason } = resolveTarget({ settings, slotMode, now });
  const override = TARGET_OVERRIDES[reason];
  const labelRow = (
    <View style={styles.labelRow}>
      {isQueued ? (
        <QueuedBadge />
      ) : (
        <AppText
          variant="caption"
          color={override?.color ?? colors.textSecondary}
          numberOfLines={1}
        >
          {override ? t(override.labelKey) : label}
        </AppText>
      )}
    </View>
  );

  return (
    <Card role="group" aria-label={label} style={styles.card}>
      {isLargeText && labelRow}
      <View style={styles.header}>
        <View style={styles.readout}>
          {!isLargeText && labelRow}
          <TargetFigure targetC={targetC} />
        </View>
        <SetpointStepper
          setpointC={setpointC}
          range={getSetpointRange(settings.hotelMode)}
          size={STEP_BUTTON_SIZE}
          disabled={!isSetpointEditable(mode)}
          onChange={onSetpointChange}
        />
      </View>
      <ModeSelector value={mode} onChange={onModeChange} inset />
      <SetpointCaption mode={mode} slotMode={slotMode} reason={reason} setpointC={setpointC} />
    </Card>
  );
}

function TargetFigure({ targetC }) {
  const { t } = useTranslation();

  if (targetC !== null) {
    return <TemperatureFigure temperatureC={targetC} />;
  }
  return (
    <AppText variant="figure" color={colors.textSecondary} numberOfLines={1} adjustsFontSizeToFit>
      {t('modes.off')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  readout: { flex: 1 },
  // As tall as the Queued badge, so the buttons do not move when it replaces the label.
  labelRow: { justifyContent: 'center', minHeight: 24, marginBottom: -spacing.tiny },
});
