import { useTranslation } from 'react-i18next';

import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { useDevices } from '../../hooks/useDevices.js';

/** Links to the devices that have no installation. Renders nothing when there are none. */
export default function UnassignedDevicesRow({ onPress }) {
  const { t } = useTranslation();
  const { data: deviceCount } = useDevices(null, (devices) => devices.length);

  if (!deviceCount) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="radiator"
        title={t('common.unassigned')}
        subtitle={t('installations.unassignedCount', { count: deviceCount })}
        onPress={onPress}
      />
    </RowGroup>
  );
}
