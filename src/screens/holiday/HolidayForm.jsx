import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import UnsavedChangesGuard from '../../components/dialogs/UnsavedChangesGuard.jsx';
import Screen from '../../components/Screen.jsx';
import {
  createDefaultHoliday,
  findHolidayErrorCode,
  moveHolidayStart,
} from '../../helpers/holiday.js';
import { getHolidayStatus } from '../../helpers/target.js';
import { useControl } from '../../hooks/useControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useNow } from '../../hooks/useNow.js';
import { colors, spacing } from '../../theme.js';
import DurationChips from './DurationChips.jsx';
import HolidayIntroduction from './HolidayIntroduction.jsx';
import InstantFields from './InstantFields.jsx';

export default function HolidayForm({ installation, navigation }) {
  const { name, timeZone } = installation;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { sendCommand } = useControl({ targetType: 'installation', targetId: installation.id });
  const now = useNow();
  const [hasHoliday] = useState(getHolidayStatus(installation.holiday, now) !== null);
  const [initialHoliday] = useState(
    hasHoliday ? installation.holiday : createDefaultHoliday(now, timeZone),
  );
  const [holiday, setHoliday] = useState(initialHoliday);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errorCode = findHolidayErrorCode(holiday, now);

  // The guard must render without changes before the screen closes.
  useEffect(() => {
    if (isSubmitted) {
      navigation.goBack();
    }
  }, [isSubmitted, navigation]);

  function handleEndChange(endsAt) {
    setHoliday({ ...holiday, endsAt });
  }

  function submitHoliday(value) {
    sendCommand({ holiday: value });
    setIsSubmitted(true);
  }

  return (
    <Screen
      title={t('holiday.title')}
      subtitle={name}
      onBack={() => navigation.goBack()}
      footer={
        <ButtonRow>
          {hasHoliday && (
            <Button
              variant="secondary"
              label={t('holiday.endNow')}
              onPress={() => submitHoliday(null)}
            />
          )}
          <Button
            label={t('holiday.save')}
            disabled={errorCode !== null}
            onPress={() => submitHoliday(holiday)}
          />
        </ButtonRow>
      }
    >
      <ConnectionBanner />
      <HolidayIntroduction installationType={installation.type} />
      <InstantFields
        dateLabel={t('holiday.startDate')}
        timeLabel={t('holiday.startTime')}
        value={holiday.startsAt}
        minimum={now.toISOString()}
        timeZone={timeZone}
        onChange={(startsAt) => setHoliday(moveHolidayStart(holiday, startsAt, timeZone))}
      />
      <InstantFields
        dateLabel={t('holiday.endDate')}
        timeLabel={t('holiday.endTime')}
        value={holiday.endsAt}
        minimum={now.toISOString()}
        timeZone={timeZone}
        error={errorCode && t(`errors.${errorCode}`)}
        onChange={handleEndChange}
      />
      <DurationChips holiday={holiday} timeZone={timeZone} onSelect={handleEndChange} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.note}>
        {t('holiday.timeZoneNote', { name, time: formatTime(now, timeZone) })}
      </AppText>
      <UnsavedChangesGuard hasChanges={holiday !== initialHoliday && !isSubmitted} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.small },
});
