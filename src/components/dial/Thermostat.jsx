import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTargetRange, isSetpointEditable } from '../../helpers/setpointEditing.js';
import { getActiveMode, resolveTarget } from '../../helpers/target.js';
import { getSetpointRange, stepSetpoint } from '../../helpers/temperature.js';
import { useDurationText } from '../../hooks/useDurationText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useNow } from '../../hooks/useNow.js';
import { colors, modeColors, spacing } from '../../theme.js';
import ModeSelector from '../controls/ModeSelector.jsx';
import SetpointCaption from '../controls/SetpointCaption.jsx';
import SetpointStepper from '../controls/SetpointStepper.jsx';
import { TARGET_OVERRIDES } from '../controls/targetOverrides.js';
import Dial from './Dial.jsx';
import DialReadout from './DialReadout.jsx';
import HotelRangeMark from './HotelRangeMark.jsx';
import { useSetpointDrag } from './useSetpointDrag.js';

const STEP_BUTTON_SIZE = 56;
const STEP_COUNTS = { increment: 1, decrement: -1 };
const STEP_ACTIONS = Object.keys(STEP_COUNTS).map((name) => ({ name }));

function getHeading(t, { reason, mode, slotMode, targetC, heading }) {
  if (reason in TARGET_OVERRIDES) {
    return t(TARGET_OVERRIDES[reason].labelKey);
  }
  if (heading) {
    return heading;
  }
  if (mode === 'off') {
    return t('thermostat.notHeating');
  }
  if (mode === 'auto' && targetC !== null) {
    return `${t('modes.auto')} · ${t(`modes.${slotMode}`)}`;
  }
  return t(`modes.${mode}`);
}

/**
 * The dial with − and +, the modes and a caption, for a device or an installation.
 *
 * `settings` is `{mode, setpointC, hotelMode?, boost?, holiday?}` and `slotMode` the mode of the
 * current schedule slot. `heading` replaces the name of the mode; `detail` is the line under the
 * temperature.
 */
export default function Thermostat({
  settings,
  slotMode = 'comfort',
  windowOpen = false,
  roomTempC,
  heading,
  detail,
  isQueued = false,
  disabled = false,
  onSetpointChange,
  onModeChange,
}) {
  const { t } = useTranslation();
  const { formatSetpointNumber, unit, unitSymbol } = useFormatters();
  const { formatTimeLeft } = useDurationText();
  const now = useNow();

  const { mode } = settings;
  const activeMode = getActiveMode(mode, slotMode);
  const range = getSetpointRange(settings.hotelMode);
  const { draftSetpointC, handleDrag, handleSelect } = useSetpointDrag({
    activeMode,
    unit,
    range,
    onSetpointChange,
  });
  const isDragging = draftSetpointC !== null;
  const setpointC = draftSetpointC ?? settings.setpointC;

  // A new setpoint ends a boost, so a drag previews the target without it.
  const editedTarget = resolveTarget({
    settings: { ...settings, setpointC, boost: null },
    slotMode,
    now,
    windowOpen,
  });
  const { targetC, reason } = isDragging
    ? editedTarget
    : resolveTarget({ settings, slotMode, now, windowOpen });
  const isEditable = !disabled && isSetpointEditable(mode);
  const isDraggable = isEditable && ['mode', 'schedule'].includes(editedTarget.reason);
  const color = disabled ? colors.track : (TARGET_OVERRIDES[reason]?.color ?? modeColors[mode]);
  const displayedHeading = getHeading(t, { reason, mode, slotMode, targetC, heading });

  function handleAccessibilityAction({ nativeEvent }) {
    onSetpointChange(stepSetpoint(setpointC, STEP_COUNTS[nativeEvent.actionName], { unit, range }));
  }

  return (
    <View style={styles.thermostat}>
      <View style={styles.dial}>
        <View
          accessible
          // On iOS, role="slider" does not enable VoiceOver's increment and decrement gestures.
          accessibilityRole="adjustable"
          aria-label={t('thermostat.temperature')}
          aria-valuetext={
            targetC === null ? t('modes.off') : `${formatSetpointNumber(targetC)} ${unitSymbol}`
          }
          aria-disabled={!isEditable}
          accessibilityHint={isQueued ? t('common.queued') : displayedHeading}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={isEditable ? handleAccessibilityAction : undefined}
        >
          <Dial
            targetC={targetC}
            roomTempC={roomTempC}
            color={color}
            dragRange={isDraggable ? getTargetRange(activeMode, range) : null}
            isDragging={isDragging}
            onDrag={handleDrag}
            onSelect={handleSelect}
          >
            {settings.hotelMode && <HotelRangeMark />}
            <DialReadout
              heading={displayedHeading}
              targetC={targetC}
              detail={reason === 'boost' ? formatTimeLeft(settings.boost.endsAt, now) : detail}
              color={color}
              isQueued={isQueued}
              disabled={disabled}
            />
          </Dial>
        </View>
        <SetpointStepper
          setpointC={settings.setpointC}
          range={range}
          size={STEP_BUTTON_SIZE}
          disabled={!isEditable}
          onChange={onSetpointChange}
          style={styles.stepper}
        />
      </View>
      <ModeSelector value={mode} onChange={onModeChange} disabled={disabled} />
      {!disabled && (
        <SetpointCaption mode={mode} slotMode={slotMode} reason={reason} setpointC={setpointC} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thermostat: { gap: spacing.gap },
  dial: { alignItems: 'center' },
  stepper: { gap: spacing.gutter, marginTop: -STEP_BUTTON_SIZE + 2 },
});
