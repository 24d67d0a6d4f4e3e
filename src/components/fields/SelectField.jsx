import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import Touchable from '../Touchable.jsx';
import FieldFrame from './FieldFrame.jsx';

/** A field that opens a picker. `value` is the text of the current selection. */
export default function SelectField({
  label,
  value,
  icon = 'chevron-down',
  error,
  ...touchableProps
}) {
  return (
    <FieldFrame error={error}>
      <Touchable
        aria-label={value ? `${label}, ${value}` : label}
        style={styles.touchTarget}
        {...touchableProps}
      >
        <View style={styles.texts}>
          <AppText
            variant={value ? 'fieldLabel' : 'input'}
            color={colors.textSecondary}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
          {Boolean(value) && <AppText variant="input">{value}</AppText>}
        </View>
        <Icon name={icon} color={colors.textSecondary} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 2,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
  },
  texts: { flex: 1 },
});
