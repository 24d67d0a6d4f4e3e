import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import AppTextInput from './AppTextInput.jsx';
import FieldFrame from './FieldFrame.jsx';

export default function TextField({
  ref,
  label,
  error,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current, []);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame error={error} isFocused={isFocused} style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={styles.touchTarget}
      >
        <AppText aria-hidden variant="fieldLabel" color={colors.textSecondary}>
          {label}
        </AppText>
        <AppTextInput
          ref={inputRef}
          aria-label={label}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
        />
      </Pressable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flex: 1, paddingHorizontal: spacing.card, paddingVertical: spacing.small },
  trailing: { marginLeft: -spacing.gap, marginRight: spacing.tiny },
});
