import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import OptionDialog from '../../components/dialogs/OptionDialog.jsx';
import Icon from '../../components/Icon.jsx';
import Touchable from '../../components/Touchable.jsx';
import { listTargets } from '../../helpers/statisticsTargets.js';
import { useDevices } from '../../hooks/useDevices.js';
import { useInstallations } from '../../hooks/useInstallations.js';
import { useZones } from '../../hooks/useZones.js';
import { colors, fonts, radii, sizes, spacing } from '../../theme.js';

const TARGET_ICONS = {
  home: { icon: 'home-variant-outline', iconColor: colors.accent },
  business: { icon: 'office-building-outline', iconColor: colors.accent },
  zone: { icon: 'floor-plan', iconColor: colors.info },
  device: { icon: 'radiator', iconColor: colors.textSecondary },
};

/** Drops the live readings, so that `state` events do not rebuild the options. */
function selectDeviceNames(devices) {
  return devices.map(({ id, name, installationId, zoneId }) => ({
    id,
    name,
    installationId,
    zoneId,
  }));
}

export default function TargetPicker({ target, name, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('statistics.targetButton', { name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="link" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={20} color={colors.textSecondary} />
      </Touchable>
      {isOpen && (
        <TargetDialog target={target} onSelect={onChange} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

function TargetDialog({ target, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { data: installations = [] } = useInstallations();
  const { data: zones = [] } = useZones();
  const { data: devices = [] } = useDevices(undefined, selectDeviceNames);
  const targets = listTargets({ installations, zones, devices });

  function handleSelect(targetId) {
    const { targetType } = targets.find(({ record }) => record.id === targetId);
    onSelect({ targetType, targetId });
  }

  return (
    <OptionDialog
      visible
      title={t('statistics.chooseTarget')}
      searchLabel={t('statistics.targetSearch')}
      options={targets.map(({ targetType, record, parentNames }) => ({
        value: record.id,
        label: record.name,
        description: parentNames.join(' · '),
        ...TARGET_ICONS[targetType === 'installation' ? record.type : targetType],
      }))}
      value={target.targetId}
      onSelect={handleSelect}
      onDismiss={onDismiss}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.card,
    paddingRight: spacing.small,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1, fontFamily: fonts.semiBold },
});
