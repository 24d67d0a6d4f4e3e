import { colors, fonts, radii, spacing, typography } from '../../src/theme.js';

/** Browser preview replacement for the native picker, built on the browser's own date input. */
export default function FakeDateTimePicker({
  label,
  mode,
  value,
  minimum,
  maximum,
  minuteInterval,
  onChange,
}) {
  function handleChange({ target }) {
    // A typed value can exceed the limits; it is passed on so that the form reports it.
    if (target.value !== '') {
      onChange(target.value);
    }
  }

  return (
    <input
      aria-label={label}
      data-testid="date-time-picker"
      defaultValue={value}
      max={maximum}
      min={minimum}
      onChange={handleChange}
      required
      step={minuteInterval && minuteInterval * 60}
      style={inputStyle}
      type={mode}
    />
  );
}

const inputStyle = {
  backgroundColor: colors.surface,
  border: `1px solid ${colors.accent}`,
  borderRadius: radii.field,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fonts.semiBold,
  fontSize: typography.reading.fontSize,
  outline: 'none',
  padding: spacing.card,
};
