import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, opacities, radii, sizes, spacing } from '../theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** The touch targets of the summary and of wrapped actions overlap by twice this. */
const VERTICAL_OVERLAP = 8;

/** `tone` is warning, danger, info or success. */
export default function Banner({ tone = 'info', icon, title, message, onPress, actions }) {
  const color = colors[tone];
  const Summary = onPress ? Touchable : View;
  const summaryProps = onPress
    ? { onPress }
    : { accessible: true, role: tone === 'danger' ? 'alert' : 'status' };

  return (
    <View style={[styles.banner, { backgroundColor: applyOpacity(color, opacities.tint) }]}>
      <Summary aria-live="polite" style={styles.summary} {...summaryProps}>
        {icon && <Icon name={icon} color={color} />}
        <View style={styles.texts}>
          <AppText variant="link" color={color}>
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText variant="caption" color={colors.textSecondary}>
              {message}
            </AppText>
          )}
        </View>
        {onPress && <Icon name="chevron-right" color={color} />}
      </Summary>
      {actions?.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, ...touchableProps }) => (
            <Touchable key={label} style={styles.action} {...touchableProps}>
              <AppText variant="link">{label}</AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The actions wrap below the summary when they would leave it less than its flexBasis.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: VERTICAL_OVERLAP,
    borderRadius: radii.option,
  },
  summary: {
    flexGrow: 1,
    flexBasis: '70%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.touchTarget,
    marginVertical: -VERTICAL_OVERLAP,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
  },
  texts: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
    marginVertical: -VERTICAL_OVERLAP,
    paddingRight: spacing.tiny,
  },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
  },
});
