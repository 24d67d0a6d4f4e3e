import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDayIndex, getDaySlots, getSlotIndex, SLOTS_PER_DAY } from '../../helpers/schedule.js';
import { formatSlotTime } from '../../helpers/scheduleEditing.js';
import { useNow } from '../../hooks/useNow.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import Icon from '../Icon.jsx';
import { useIsLargeText } from '../useIsLargeText.js';
import HourAxis from './HourAxis.jsx';
import ScheduleBar from './ScheduleBar.jsx';

const DAY_MS = 24 * 60 * 60_000;

function describeNextChange(t, { slotMode, nextChange, timeZone }, now) {
  if (!nextChange) {
    return t('schedule.allWeek', { mode: t(`modes.${slotMode}`) });
  }

  const slotIndex = getSlotIndex(nextChange.startsAt, timeZone);
  const values = {
    mode: t(`modes.${nextChange.mode}`),
    day: t(`schedule.shortDays.${getDayIndex(slotIndex)}`),
    time: formatSlotTime(slotIndex % SLOTS_PER_DAY),
  };
  return nextChange.startsAt - now < DAY_MS
    ? t('schedule.nextChange', values)
    : t('schedule.nextChangeOnDay', values);
}

/** `status` is undefined until the schedule has loaded; `mode` is the target's present mode. */
export default function TodayScheduleCard({ status, mode, onPress }) {
  const { t } = useTranslation();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const change = status && describeNextChange(t, status, now);

  return (
    <Card style={styles.card} onPress={onPress}>
      <View style={styles.header}>
        <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
          <AppText variant="row">{t('schedule.title')}</AppText>
          <AppText
            variant="caption"
            color={colors.textSecondary}
            style={!isLargeText && styles.inlineChange}
          >
            {change && mode !== 'auto' ? t('schedule.inAuto', { change }) : change}
          </AppText>
        </View>
        <Icon name="chevron-right" color={colors.textSecondary} style={styles.chevron} />
      </View>
      {status ? (
        <TodayBar slots={status.slots} slotIndex={getSlotIndex(now, status.timeZone)} />
      ) : (
        <ScheduleBar daySlots={[]} style={styles.emptyBar} />
      )}
      <HourAxis />
    </Card>
  );
}

function TodayBar({ slots, slotIndex }) {
  const dayFraction = ((slotIndex % SLOTS_PER_DAY) + 0.5) / SLOTS_PER_DAY;

  return (
    <View>
      <ScheduleBar daySlots={getDaySlots(slots, getDayIndex(slotIndex))} />
      <View testID="now-marker" style={[styles.nowMarker, { left: `${dayFraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: spacing.gap, paddingBottom: 10 },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: 2 },
  texts: { flex: 1 },
  inlineTexts: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  inlineChange: { flex: 1, textAlign: 'right' },
  chevron: { marginRight: -spacing.tiny },
  emptyBar: { backgroundColor: colors.raised },
  nowMarker: {
    position: 'absolute',
    top: -5,
    bottom: -5,
    width: 7,
    marginLeft: -3.5,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.thumb,
  },
});
