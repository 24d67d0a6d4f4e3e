import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import IconIllustration from '../../components/illustrations/IconIllustration.jsx';
import { WARRANTY_STATUS_APPEARANCES } from '../../components/WarrantyStatusBadge.jsx';
import { colors, spacing } from '../../theme.js';

export default function WarrantyStatusCard({ warranty: { status, rejectionReason } }) {
  const { t } = useTranslation();
  const { icon, color } = WARRANTY_STATUS_APPEARANCES[status];

  return (
    <Card glowTint={color} style={styles.card}>
      <IconIllustration icon={icon} color={color} />
      <AppText role="heading" variant="headline" style={styles.text}>
        {t(`warranties.statuses.${status}.label`)}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.text}>
        {rejectionReason ?? t(`warranties.statuses.${status}.message`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.tiny,
    padding: spacing.large,
    paddingTop: spacing.small,
  },
  text: { textAlign: 'center' },
});
