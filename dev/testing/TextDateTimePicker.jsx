import { TextInput } from 'react-native';

/** Jest replacement for the native picker: `changeText` selects a value. */
export default function TextDateTimePicker({ value, onChange }) {
  return <TextInput onChangeText={onChange} testID="date-time-picker" value={value} />;
}
