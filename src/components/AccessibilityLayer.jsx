import { StyleSheet, View } from 'react-native';

import { useDialogsStore } from '../stores/dialogs.js';

/**
 * Hides its children from screen readers while a dialog covers them; Android ignores `aria-modal`.
 * The children are the content of the dialog `dialogId` or, without one, the screens.
 */
export default function AccessibilityLayer({ dialogId, children }) {
  const isCovered = useDialogsStore((state) => state.dialogIds.at(-1) !== dialogId);

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
