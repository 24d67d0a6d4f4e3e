import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/lists/ListRow.jsx';
import RowGroup from '../../../components/lists/RowGroup.jsx';
import { useFilteredDevices } from '../../../hooks/useDevices.js';
import { colors } from '../../../theme.js';

export default function UnassignedRow({ installationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listParams = { installationId, filter: 'unassigned' };
  const { data: deviceCount } = useFilteredDevices(listParams, (devices) => devices.length);

  if (!deviceCount) {
    return null;
  }

  return (
    <RowGroup>
      <ListRow
        icon="help-box-outline"
        iconColor={colors.warning}
        title={t('common.unassigned')}
        subtitle={t('zones.unassignedCount', { count: deviceCount })}
        onPress={() => navigation.navigate('DeviceList', listParams)}
      />
    </RowGroup>
  );
}
