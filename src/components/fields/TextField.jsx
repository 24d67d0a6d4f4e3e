import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import { useIsLargeText } from '../useIsLargeText.js';
import AppTextInput from './AppTextInput.jsx';
import FieldFrame from './FieldFrame.jsx';

/** While the field is empty and not focused, its label is centred and hides the placeholder. */
export default function TextField({
  ref,
  label,
  value,
  placeholder,
  error,
  trailing,
  onBlur,
  style,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current, []);
  // With large text a centred label would be truncated, and the field would grow on focus.
  const isLargeText = useIsLargeText();
  const isLabelCentered = !value && !isFocused && !isLargeText;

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
        <AppText
          aria-hidden
          variant={isLabelCentered ? 'input' : 'fieldLabel'}
          color={colors.textSecondary}
          numberOfLines={isLabelCentered ? 1 : undefined}
          style={isLabelCentered && styles.centeredLabel}
        >
          {label}
        </AppText>
        <AppTextInput
          ref={inputRef}
          aria-label={label}
          value={value}
          placeholder={isLabelCentered ? undefined : placeholder}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
      </Pressable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
  },
  centeredLabel: {
    position: 'absolute',
    left: spacing.card,
    right: spacing.card,
    pointerEvents: 'none',
  },
  trailing: { marginLeft: -spacing.gap, marginRight: spacing.tiny },
});
