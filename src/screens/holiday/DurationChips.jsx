import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../components/Chip.jsx';
import { useIsLargeText } from '../../components/useIsLargeText.js';
import { getEndAfterDays } from '../../helpers/holiday.js';
import { spacing } from '../../theme.js';

const DAY_COUNTS = [2, 7, 14, 30];

/** Shortcuts for the end of `holiday`. `onSelect` receives the new `endsAt`. */
export default function DurationChips({ holiday, timeZone, onSelect }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View role="radiogroup" aria-label={t('holiday.duration')} style={styles.row}>
      {DAY_COUNTS.map((dayCount) => {
        const endsAt = getEndAfterDays(holiday, dayCount, timeZone);
        return (
          <Chip
            key={dayCount}
            label={t('holiday.dayCount', { count: dayCount })}
            selected={Date.parse(endsAt) === Date.parse(holiday.endsAt)}
            onPress={() => onSelect(endsAt)}
            style={[styles.chip, isLargeText && styles.halfWidthChip]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  chip: { flexGrow: 1 },
  halfWidthChip: { flexBasis: '40%' },
});
