import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import Card from '../../components/Card.jsx';
import Icon from '../../components/Icon.jsx';
import ProductIllustration from '../../components/illustrations/ProductIllustration.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { colors, spacing } from '../../theme.js';
import WizardPage from './WizardPage.jsx';

export default function SendStep({ model }) {
  const { t } = useTranslation();

  return (
    <WizardPage step="send" title={t('pairing.send.title')} message={t('pairing.send.message')}>
      <Card aria-hidden glowTint={colors.info} style={styles.illustration}>
        <Icon name="cellphone-wireless" size={68} color={colors.text} />
        <ActivityIndicator size="large" color={colors.accent} />
        <ProductIllustration model={model} screenColor={colors.info} size={104} centered />
      </Card>
      <RowGroup>
        <ListRow
          icon="lock-outline"
          iconColor={colors.success}
          title={t('pairing.send.privacyTitle')}
          subtitle={t('pairing.send.privacyMessage')}
        />
      </RowGroup>
    </WizardPage>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: 2 * spacing.large,
  },
});
