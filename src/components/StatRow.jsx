import { StyleSheet, View } from 'react-native';

import { colors, fonts, sizes, spacing } from '../theme.js';
import AppText from './AppText.jsx';
import Card from './Card.jsx';
import Touchable from './Touchable.jsx';

export default function StatRow({ items }) {
  return (
    <Card style={styles.row}>
      {items.map((item, index) => (
        <StatCell key={item.label} hasDivider={index > 0} {...item} />
      ))}
    </Card>
  );
}

function StatCell({ label, value, color, onPress, hasDivider }) {
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress } : { accessible: true, role: 'group' };

  return (
    <Container
      aria-label={`${label}, ${value}`}
      style={[styles.cell, hasDivider && styles.divider]}
      {...containerProps}
    >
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
  row: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: spacing.gap },
  cell: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.tiny },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  value: { fontFamily: fonts.semiBold, letterSpacing: -0.3, textAlign: 'center' },
  label: { textAlign: 'center' },
});
