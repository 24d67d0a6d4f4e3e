import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';

/** Leads to the controls of a zone or a device. */
export default function OpenTargetRow({ target: { targetType, targetId }, name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function handlePress() {
    if (targetType === 'zone') {
      navigation.navigate('ZoneDetail', { zoneId: targetId });
    } else {
      navigation.navigate('DeviceDetail', { deviceId: targetId });
    }
  }

  return (
    <RowGroup>
      <ListRow
        icon="tune-variant"
        title={t('statistics.openTarget', { name })}
        subtitle={t('statistics.openTargetHint')}
        onPress={handlePress}
      />
    </RowGroup>
  );
}
