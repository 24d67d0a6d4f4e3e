import { StyleSheet, View } from 'react-native';

import { colors, fonts, sizes, spacing } from '../theme.js';
import AppText from './AppText.jsx';
import Card from './Card.jsx';
import Touchable from './Touchable.jsx';
import { useIsLargeText } from './useIsLargeText.js';

/** Figures side by side or, with large text, one on each line. */
export default function StatRow({ items }) {
  const layoutStyles = useIsLargeText() ? verticalStyles : horizontalStyles;

  return (
    <Card style={layoutStyles.card}>
      {items.map((item, index) => (
        <StatCell
          key={item.label}
          style={[layoutStyles.cell, index > 0 && layoutStyles.divider]}
          {...item}
        />
      ))}
    </Card>
  );
}

function StatCell({ label, value, color, onPress, style }) {
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress } : { accessible: true, role: 'group' };

  return (
    <Container aria-label={`${label}, ${value}`} style={style} {...containerProps}>
      <AppText
        variant="heading"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </AppText>
      <AppText variant="fieldLabel" color={colors.textSecondary} style={styles.label}>
        {label}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: fonts.semiBold, letterSpacing: -0.3, textAlign: 'center' },
  label: { textAlign: 'center' },
});

const horizontalStyles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: spacing.gap },
  cell: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.tiny },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.divider },
});

const verticalStyles = StyleSheet.create({
  card: { paddingVertical: 0 },
  cell: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    paddingVertical: spacing.small,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
});
