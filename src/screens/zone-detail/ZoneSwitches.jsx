import { useTranslation } from 'react-i18next';

import RowGroup from '../../components/lists/RowGroup.jsx';
import SwitchRow from '../../components/lists/SwitchRow.jsx';
import { useHotelRangeText } from '../../hooks/useHotelRangeText.js';
import { useZoneSummary } from '../../hooks/useZones.js';

/** "Lock all" and "Hotel mode for all". A switch that is off shows how many devices have it on. */
export default function ZoneSwitches({ zone, onChange }) {
  const { t } = useTranslation();
  const hotelRangeText = useHotelRangeText();
  const { deviceCount, lockedCount, hotelModeCount } = useZoneSummary(zone);
  const isLockMixed = !zone.lockAll && lockedCount > 0;
  const isHotelModeMixed = !zone.hotelAll && hotelModeCount > 0;

  return (
    <RowGroup>
      <SwitchRow
        icon="lock-outline"
        title={t('zoneDetail.lockAll')}
        subtitle={
          isLockMixed
            ? t('zoneDetail.lockMixed', { count: lockedCount, deviceCount })
            : t('zoneDetail.lockHint')
        }
        value={zone.lockAll}
        mixed={isLockMixed}
        onValueChange={(lock) => onChange({ lock })}
      />
      <SwitchRow
        icon="bed-outline"
        title={t('zoneDetail.hotelAll')}
        subtitle={
          isHotelModeMixed
            ? t('zoneDetail.hotelMixed', { hotelModeCount, deviceCount })
            : t('zoneDetail.hotelHint', { range: hotelRangeText })
        }
        value={zone.hotelAll}
        mixed={isHotelModeMixed}
        onValueChange={(hotelMode) => onChange({ hotelMode })}
      />
    </RowGroup>
  );
}
