import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { parsePickerValue, serializePickerValue } from '../helpers/pickerValue.js';
import { colors } from '../theme.js';

/**
 * The platform's picker: a system dialog on Android, an inline view on iOS.
 * `value`, `minimum` and `maximum` are `YYYY-MM-DD` or `HH:mm`, according to `mode`.
 */
export default function DateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

function buildNativeProps({ mode, value, minimum, maximum, minuteInterval, onChange }) {
  return {
    mode,
    minuteInterval,
    value: parsePickerValue(value, mode),
    minimumDate: minimum ? parsePickerValue(minimum, mode) : undefined,
    maximumDate: maximum ? parsePickerValue(maximum, mode) : undefined,
    onValueChange: (_event, date) => onChange(serializePickerValue(date, mode)),
  };
}

function AndroidPicker({ onDismiss, ...props }) {
  // The declarative component resets the open dialog whenever a handler's identity changes.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({ ...buildNativeProps(props), onDismiss });
  });

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

function IosPicker({ label, locale, ...props }) {
  return (
    <NativeDateTimePicker
      {...buildNativeProps(props)}
      aria-label={label}
      display="spinner"
      locale={locale}
      style={styles.picker}
      textColor={colors.text}
      themeVariant="dark"
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
