import { StyleSheet, View } from 'react-native';

import DateTimeField from '../../components/fields/DateTimeField.jsx';
import { convertToInstant, convertToLocalTime } from '../../helpers/holiday.js';
import { spacing } from '../../theme.js';

/** Edits an instant as a date and a time in `timeZone`. `value` and `minimum` are ISO 8601. */
export default function InstantFields({
  dateLabel,
  timeLabel,
  value,
  minimum,
  timeZone,
  error,
  onChange,
}) {
  const localTime = convertToLocalTime(value, timeZone);
  const handleChange = (changes) =>
    onChange(convertToInstant({ ...localTime, ...changes }, timeZone));

  return (
    <View style={styles.row}>
      <View style={styles.date}>
        <DateTimeField
          mode="date"
          label={dateLabel}
          value={localTime.date}
          minimum={convertToLocalTime(minimum, timeZone).date}
          error={error}
          onChange={(date) => handleChange({ date })}
        />
      </View>
      <View style={styles.time}>
        <DateTimeField
          mode="time"
          label={timeLabel}
          value={localTime.time}
          onChange={(time) => handleChange({ time })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  date: { flex: 3 },
  time: { flex: 2 },
});
