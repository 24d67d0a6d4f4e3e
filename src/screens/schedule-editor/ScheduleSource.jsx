import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import { useRecord } from '../../hooks/useRecords.js';
import { colors, spacing } from '../../theme.js';

/** Names the owner of the effective schedule. */
export default function ScheduleSource({ schedule, isInherited, hasChanges }) {
  const { t } = useTranslation();
  const { data: owner } = useRecord(schedule.targetType, schedule.targetId);
  const color = isInherited ? colors.info : colors.textSecondary;

  function describeSource() {
    if (!isInherited) {
      return t(`schedule.source.${schedule.targetType}`);
    }
    if (hasChanges) {
      return t('schedule.source.overriding');
    }
    return owner && t('schedule.source.inherited', { name: owner.name });
  }

  return (
    <View style={styles.row}>
      <Icon
        name={isInherited ? 'link-variant' : 'calendar-check-outline'}
        size={16}
        color={color}
      />
      <AppText variant="caption" color={color} style={styles.text}>
        {describeSource()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.small,
    paddingVertical: spacing.tiny,
  },
  text: { flexShrink: 1 },
});
