import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills a parent that starts at the top of the window, and shrinks to stay above the keyboard. */
export default function KeyboardSafeView({ style, children }) {
  const insets = useSafeAreaInsets();

  // An edge-to-edge Android window is not resized, so both platforms need the padding behaviour.
  // The keyboard covers the bottom inset, which the children already reserve.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingLeft: insets.left, paddingRight: insets.right }, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
