import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isSetpointEditable } from '../../helpers/setpointEditing.js';
import { getActiveMode } from '../../helpers/target.js';
import { ANTIFROST_TARGET_C, ECO_OFFSET_C, getModeTargetC } from '../../helpers/temperature.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors } from '../../theme.js';
import AppText from '../AppText.jsx';

function getCaptionName({ mode, slotMode, reason, setpointC }) {
  if (reason === 'boost') {
    return isSetpointEditable(mode) ? 'boost' : 'boostOverFixedMode';
  }
  if (!isSetpointEditable(mode)) {
    return mode;
  }
  if (reason === 'window' || reason === 'holiday') {
    return 'setpoint';
  }

  const activeMode = getActiveMode(mode, slotMode);
  if (activeMode === 'comfort') {
    return null;
  }

  const hasFullEcoOffset =
    activeMode === 'eco' && getModeTargetC('eco', setpointC) === setpointC - ECO_OFFSET_C;
  return hasFullEcoOffset ? 'eco' : 'setpoint';
}

/** Shows the comfort setpoint when it is not the target, or says why − and + are disabled. */
export default function SetpointCaption({ mode, slotMode, reason, setpointC }) {
  const { t } = useTranslation();
  const { formatDegreeDifference, formatSetpoint } = useFormatters();
  const captionName = getCaptionName({ mode, slotMode, reason, setpointC });
  if (!captionName) {
    return null;
  }

  return (
    <AppText variant="caption" color={colors.textSecondary} style={styles.caption}>
      {t(`thermostat.captions.${captionName}`, {
        mode: t(`modes.${mode}`),
        setpoint: formatSetpoint(setpointC),
        ecoOffset: formatDegreeDifference(ECO_OFFSET_C),
        antifrostTarget: formatSetpoint(ANTIFROST_TARGET_C),
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
});
