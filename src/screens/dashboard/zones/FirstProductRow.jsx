import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/lists/ListRow.jsx';
import RowGroup from '../../../components/lists/RowGroup.jsx';
import { useDeviceCount } from '../../../hooks/useDevices.js';
import { colors } from '../../../theme.js';

/** Leads to pairing while the installation has no devices. */
export default function FirstProductRow({ installationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: deviceCount } = useDeviceCount(installationId);
  if (deviceCount !== 0) {
    return null;
  }

  return (
    <RowGroup glowTint={colors.accent}>
      <ListRow
        icon="radiator"
        title={t('products.addFirst')}
        subtitle={t('products.addFirstHint')}
        onPress={() => navigation.navigate('Pairing', { installationId })}
      />
    </RowGroup>
  );
}
