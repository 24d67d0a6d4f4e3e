import DateTimeField from '../../components/fields/DateTimeField.jsx';
import FieldRow from '../../components/fields/FieldRow.jsx';
import { SHORT_DATE_OPTIONS } from '../../helpers/formatters.js';
import { convertToInstant, convertToLocalTime } from '../../helpers/holiday.js';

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
    <FieldRow weights={[8, 7]}>
      <DateTimeField
        mode="date"
        label={dateLabel}
        value={localTime.date}
        minimum={convertToLocalTime(minimum, timeZone).date}
        dateFormat={SHORT_DATE_OPTIONS}
        error={error}
        onChange={(date) => handleChange({ date })}
      />
      <DateTimeField
        mode="time"
        label={timeLabel}
        value={localTime.time}
        onChange={(time) => handleChange({ time })}
      />
    </FieldRow>
  );
}
