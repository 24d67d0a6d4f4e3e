import { StyleSheet } from 'react-native';

import { colors, fonts, sizes } from '../theme.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/** A question followed by its action, as one touch target: "New here? Create an account". */
export default function PromptLink({ prompt, label, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.touchTarget}>
      <AppText variant="link" color={colors.textSecondary} style={styles.prompt}>
        {prompt}{' '}
        <AppText variant="link" color={colors.accent}>
          {label}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  prompt: { fontFamily: fonts.medium, textAlign: 'center' },
});
