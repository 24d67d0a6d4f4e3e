import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import WindowOpenBanner from '../../components/controls/WindowOpenBanner.jsx';
import { useHasSubZones } from '../../hooks/useZones.js';

/**
 * Explains why devices of `zone` do not heat to its target. A zone with sub-zones leaves that to
 * their rows, because its command would also overwrite their own settings.
 */
export default function ZoneExceptionBanners({ zone, summary, onChange }) {
  const { t } = useTranslation();
  const hasSubZones = useHasSubZones(zone);
  if (hasSubZones) {
    return null;
  }

  const followAction = {
    label: t('deviceDetail.followZone'),
    onPress: () => onChange({ mode: zone.mode, setpointC: zone.setpointC }),
  };

  return (
    <>
      {summary.windowOpenCount > 0 && <WindowOpenBanner />}
      {summary.individualCount > 0 && (
        <Banner
          icon="link-variant-off"
          title={t('deviceDetail.individualTitle')}
          message={t('common.productCount', { count: summary.individualCount })}
          actions={[followAction]}
        />
      )}
    </>
  );
}
