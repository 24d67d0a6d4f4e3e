import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import { getHolidayStatus } from '../../helpers/target.js';
import { useControl } from '../../hooks/useControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useInstallation } from '../../hooks/useInstallations.js';
import { useNow } from '../../hooks/useNow.js';

/** Shows the installation's planned or running holiday, and nothing without one. */
export default function HolidayBanner({ installationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { holiday, timeZone } = useInstallation(installationId).data ?? {};
  const { sendCommand } = useControl({ targetType: 'installation', targetId: installationId });
  const status = getHolidayStatus(holiday, useNow());
  if (!status) {
    return null;
  }

  return (
    <Banner
      icon="bag-suitcase-outline"
      title={t(`holiday.${status}.title`)}
      message={t(`holiday.${status}.message`, {
        start: formatDateTime(holiday.startsAt, timeZone),
        end: formatDateTime(holiday.endsAt, timeZone),
      })}
      actions={[
        {
          label: t('common.edit'),
          onPress: () => navigation.navigate('Holiday', { installationId }),
        },
        { label: t('holiday.endNow'), onPress: () => sendCommand({ holiday: null }) },
      ]}
    />
  );
}
