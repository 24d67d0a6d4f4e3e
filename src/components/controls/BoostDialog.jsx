import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BOOST_DURATIONS_MINUTES,
  getBoostEnd,
  getDefaultBoostSetpoint,
  isWithinBoostLimit,
} from '../../helpers/boost.js';
import { getSetpointRange } from '../../helpers/temperature.js';
import { useDurationText } from '../../hooks/useDurationText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useNow } from '../../hooks/useNow.js';
import { colors, modeColors, modeIcons, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import Button from '../Button.jsx';
import Card from '../Card.jsx';
import AppDialog from '../dialogs/AppDialog.jsx';
import Icon from '../Icon.jsx';
import ListRow from '../lists/ListRow.jsx';
import RowGroup from '../lists/RowGroup.jsx';
import SetpointStepper from './SetpointStepper.jsx';
import TemperatureFigure from './TemperatureFigure.jsx';

const DURATION_ICONS = { 30: 'circle-slice-2', 60: 'circle-slice-4', 120: 'circle-slice-8' };

/**
 * Choosing a duration calls `onStart({setpointC, endsAt})`, then `onDismiss`. `settings` is the
 * `{mode, setpointC, hotelMode}` of a device or a zone, and `scheduleStatus` its schedule, once loaded.
 */
export default function BoostDialog({ visible, onStart, onDismiss, ...optionsProps }) {
  const { t } = useTranslation();

  function handleStart(boost) {
    onStart(boost);
    onDismiss();
  }

  return (
    <AppDialog
      visible={visible}
      title={t('boost.title')}
      onDismiss={onDismiss}
      actions={<Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />}
    >
      <BoostOptions onStart={handleStart} {...optionsProps} />
    </AppDialog>
  );
}

function BoostOptions({ settings, scheduleStatus, roomTempC, onStart }) {
  const { t } = useTranslation();
  const { formatTime, unit } = useFormatters();
  const { formatDuration } = useDurationText();
  const now = useNow();
  const { mode, setpointC, hotelMode } = settings;
  const { nextChange, timeZone } = scheduleStatus ?? {};
  const range = getSetpointRange(hotelMode);
  const [boostSetpointC, setBoostSetpointC] = useState(() =>
    getDefaultBoostSetpoint({ setpointC, roomTempC, unit, range }),
  );

  const formatEnd = (endsAt) => t('boost.until', { time: formatTime(endsAt, timeZone) });
  const startBoost = (endsAt) =>
    onStart({ setpointC: boostSetpointC, endsAt: endsAt.toISOString() });
  const startIcon = <Icon name="play" size={20} color={colors.accent} />;

  return (
    <>
      <AppText color={colors.textSecondary} style={styles.message}>
        {t('boost.message')}
      </AppText>
      <Card style={styles.setpointCard}>
        <SetpointStepper
          setpointC={boostSetpointC}
          range={range}
          onChange={setBoostSetpointC}
          style={styles.stepper}
        >
          <TemperatureFigure temperatureC={boostSetpointC} color={colors.accent} />
        </SetpointStepper>
      </Card>
      <RowGroup>
        {BOOST_DURATIONS_MINUTES.map((durationMinutes) => (
          <ListRow
            key={durationMinutes}
            icon={DURATION_ICONS[durationMinutes]}
            title={formatDuration(durationMinutes)}
            value={formatEnd(getBoostEnd(durationMinutes, now))}
            trailing={startIcon}
            onPress={() => startBoost(getBoostEnd(durationMinutes, now))}
          />
        ))}
        {mode === 'auto' && nextChange && isWithinBoostLimit(nextChange.startsAt, now) && (
          <ListRow
            icon={modeIcons.auto}
            iconColor={modeColors.auto}
            title={t('boost.untilNextChange')}
            subtitle={t('boost.nextChange', {
              mode: t(`modes.${nextChange.mode}`),
              time: formatTime(nextChange.startsAt, timeZone),
            })}
            trailing={startIcon}
            onPress={() => startBoost(nextChange.startsAt)}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.tiny },
  setpointCard: { paddingVertical: spacing.gap },
  stepper: { justifyContent: 'space-between' },
});
