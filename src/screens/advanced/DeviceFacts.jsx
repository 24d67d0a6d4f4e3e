import { useTranslation } from 'react-i18next';

import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { useFormatters } from '../../hooks/useFormatters.js';

export default function DeviceFacts({ device }) {
  const { t } = useTranslation();
  const { formatWatts } = useFormatters();

  return (
    <RowGroup>
      <ListRow title={t('advanced.model')} value={t(`models.${device.model}`)} />
      <ListRow title={t('advanced.ratedPower')} value={formatWatts(device.ratedPowerW)} />
      <ListRow title={t('advanced.serial')} value={device.serial} />
      <ListRow title={t('advanced.firmware')} value={device.firmware} />
    </RowGroup>
  );
}
