import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getHolidayStatus } from '../../helpers/target.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useNow } from '../../hooks/useNow.js';
import Banner from '../Banner.jsx';
import { TARGET_OVERRIDES } from './targetOverrides.js';

/** Shows the end of `holiday` while it runs. With an `installationId`, a press opens its editor. */
export default function RunningHolidayBanner({ holiday, installationId, timeZone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  if (getHolidayStatus(holiday, now) !== 'running') {
    return null;
  }

  const handlePress = () => navigation.navigate('Holiday', { installationId });

  return (
    <Banner
      icon={TARGET_OVERRIDES.holiday.icon}
      title={t('holiday.running.title')}
      message={t('holiday.running.message', { end: formatDateTime(holiday.endsAt, timeZone) })}
      onPress={installationId ? handlePress : undefined}
    />
  );
}
