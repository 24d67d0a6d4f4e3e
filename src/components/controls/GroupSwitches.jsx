import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHotelRangeText } from '../../hooks/useHotelRangeText.js';
import { usePendingSettings } from '../../hooks/usePendingSettings.js';
import MenuDialog from '../dialogs/MenuDialog.jsx';
import RowGroup from '../lists/RowGroup.jsx';
import SwitchRow from '../lists/SwitchRow.jsx';

/**
 * "Lock all" and "Hotel mode for all", for a zone or an installation. `settings` is its
 * `{lock, hotelMode}`. A switch that is off shows how many devices of `summary` have it on.
 */
export default function GroupSwitches({ target, settings, summary, onChange }) {
  const { t } = useTranslation();
  const hotelRangeText = useHotelRangeText();
  const pendingSettings = usePendingSettings([target]);
  const { deviceCount, lockedCount, hotelModeCount } = summary;
  const { lock: isLocked, hotelMode: isHotelMode } = { ...settings, ...pendingSettings };
  // The counts predate a pending command, which gives every device the same value.
  const isLockMixed = !isLocked && lockedCount > 0 && !('lock' in pendingSettings);
  const isHotelModeMixed = !isHotelMode && hotelModeCount > 0 && !('hotelMode' in pendingSettings);

  return (
    <RowGroup>
      <GroupSwitch
        icon="lock-outline"
        title={t('zoneDetail.lockAll')}
        subtitle={
          isLockMixed
            ? t('zoneDetail.lockMixed', { count: lockedCount, deviceCount })
            : t('zoneDetail.lockHint')
        }
        offOption={{ icon: 'lock-open-variant-outline', label: t('zoneDetail.unlockAll') }}
        value={isLocked}
        isMixed={isLockMixed}
        onValueChange={(lock) => onChange({ lock })}
      />
      <GroupSwitch
        icon="bed-outline"
        title={t('zoneDetail.hotelAll')}
        subtitle={
          isHotelModeMixed
            ? t('zoneDetail.hotelMixed', { hotelModeCount, deviceCount })
            : t('zoneDetail.hotelHint', { range: hotelRangeText })
        }
        offOption={{ icon: 'home-outline', label: t('zoneDetail.hotelOffForAll') }}
        value={isHotelMode}
        isMixed={isHotelModeMixed}
        onValueChange={(hotelMode) => onChange({ hotelMode })}
      />
    </RowGroup>
  );
}

/** A mixed switch has no opposite state, so a press on it offers both on and off. */
function GroupSwitch({ icon, title, subtitle, offOption, value, isMixed, onValueChange }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <SwitchRow
        icon={icon}
        title={title}
        subtitle={subtitle}
        value={value}
        mixed={isMixed}
        onValueChange={isMixed ? () => setIsMenuOpen(true) : onValueChange}
      />
      <MenuDialog
        visible={isMenuOpen}
        title={subtitle}
        items={[
          { icon, label: title, onPress: () => onValueChange(true) },
          { ...offOption, onPress: () => onValueChange(false) },
        ]}
        onDismiss={() => setIsMenuOpen(false)}
      />
    </>
  );
}
