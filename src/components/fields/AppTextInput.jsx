import { StyleSheet, TextInput } from 'react-native';

import { colors, getMaxFontScale, typography } from '../../theme.js';

/** A borderless input in the app's typeface. Its container draws the focus indicator. */
export default function AppTextInput({ style, ...inputProps }) {
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={getMaxFontScale('input')}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.selection}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    minHeight: typography.input.lineHeight,
    padding: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
