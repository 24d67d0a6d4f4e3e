import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import ProductIllustration from '../illustrations/ProductIllustration.jsx';

/** Introduces the product that a form is about. */
export default function ProductSummaryCard({ device, title, subtitle, trailing, ...cardProps }) {
  return (
    <Card glowTint={colors.heat} style={styles.card} {...cardProps}>
      <ProductIllustration
        model={device.model}
        screenColor={device.screenColor}
        size={72}
        centered
      />
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {subtitle}
        </AppText>
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.dialog },
  texts: { flex: 1 },
});
