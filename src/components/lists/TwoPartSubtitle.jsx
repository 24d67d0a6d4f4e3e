import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme.js';
import AppText from '../AppText.jsx';

/** The `subtitle` "prefix · text" of a ListRow. It wraps between its parts before it wraps inside one. */
export default function TwoPartSubtitle({ prefix, text, textColor = colors.textSecondary }) {
  return (
    <View style={styles.parts}>
      <AppText variant="caption" color={colors.textSecondary}>{`${prefix}\u00a0·\u00a0`}</AppText>
      <AppText variant="caption" color={textColor}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap' },
});
