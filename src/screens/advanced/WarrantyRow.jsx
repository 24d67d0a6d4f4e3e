import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../components/lists/ListRow.jsx';
import { normalizeSerial } from '../../helpers/warranty.js';
import { useWarranties } from '../../hooks/useWarranties.js';

export default function WarrantyRow({ device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: warranties } = useWarranties();
  const warranty = warranties?.find(({ serial }) => serial === normalizeSerial(device.serial));

  if (!warranty) {
    return (
      <ListRow
        title={t('advanced.warranty')}
        value={warranties && t('advanced.registerWarranty')}
        onPress={() => navigation.navigate('WarrantyForm', { deviceId: device.id })}
      />
    );
  }

  return (
    <ListRow
      title={t('advanced.warranty')}
      value={t(`warranties.statuses.${warranty.status}.label`)}
      onPress={() => navigation.navigate('WarrantyDetail', { warrantyId: warranty.id })}
    />
  );
}
