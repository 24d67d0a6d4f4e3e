import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import AppDialog from '../../components/dialogs/AppDialog.jsx';
import MenuDialog from '../../components/dialogs/MenuDialog.jsx';
import IconButton from '../../components/IconButton.jsx';
import NewZoneDialog from '../../components/zones/NewZoneDialog.jsx';
import ZoneRangeDialog from '../../components/zones/ZoneRangeDialog.jsx';
import { useDeviceCount } from '../../hooks/useDevices.js';
import { useToast } from '../../hooks/useToast.js';
import InstallationSwitches from './InstallationSwitches.jsx';

/** The header's two buttons, with their menus and dialogs. */
export default function DashboardActions({ installationId, name }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { showSuccess } = useToast();
  const { data: deviceCount } = useDeviceCount(installationId);
  const [openDialog, setOpenDialog] = useState(null);
  const handleDismiss = () => setOpenDialog(null);
  const target = { targetType: 'installation', targetId: installationId };

  const addItems = [
    {
      icon: 'radiator',
      label: t('products.add'),
      onPress: () => navigate('Pairing', { installationId }),
    },
    { icon: 'floor-plan', label: t('zoneForm.new'), onPress: () => setOpenDialog('newZone') },
    {
      icon: 'format-list-numbered',
      label: t('zoneRange.title'),
      description: t('zoneRange.example'),
      onPress: () => setOpenDialog('zoneRange'),
    },
    {
      icon: 'creation',
      label: t('environments.new'),
      onPress: () => navigate('EnvironmentEditor', { installationId }),
    },
  ];
  const moreItems = [
    {
      icon: 'calendar-clock',
      label: t('schedule.title'),
      onPress: () => navigate('ScheduleEditor', target),
    },
    {
      icon: 'bag-suitcase-outline',
      label: t('holiday.title'),
      description: t('dashboard.holidayHint'),
      onPress: () => navigate('Holiday', { installationId }),
    },
    {
      icon: 'lock-outline',
      label: t('dashboard.restrictions'),
      disabled: !deviceCount,
      onPress: () => setOpenDialog('restrictions'),
    },
    {
      icon: 'chart-bar',
      label: t('tabs.Statistics'),
      onPress: () => navigate('TargetStatistics', target),
    },
    {
      icon: 'pencil-outline',
      label: t('dashboard.edit'),
      onPress: () => navigate('InstallationForm', { installationId }),
    },
  ];

  return (
    <>
      <IconButton icon="plus" label={t('dashboard.add')} onPress={() => setOpenDialog('add')} />
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setOpenDialog('more')}
      />
      <MenuDialog
        visible={openDialog === 'add'}
        title={t('dashboard.add')}
        items={addItems}
        onDismiss={handleDismiss}
      />
      <MenuDialog
        visible={openDialog === 'more'}
        title={name}
        items={moreItems}
        onDismiss={handleDismiss}
      />
      <AppDialog
        visible={openDialog === 'restrictions'}
        title={t('dashboard.restrictions')}
        onDismiss={handleDismiss}
        actions={<Button label={t('common.done')} onPress={handleDismiss} />}
      >
        <InstallationSwitches installationId={installationId} />
      </AppDialog>
      {openDialog === 'newZone' && (
        <NewZoneDialog
          installationId={installationId}
          onSaved={() => showSuccess(t('zoneForm.added', { count: 1 }))}
          onDismiss={handleDismiss}
        />
      )}
      {openDialog === 'zoneRange' && (
        <ZoneRangeDialog installationId={installationId} onDismiss={handleDismiss} />
      )}
    </>
  );
}
