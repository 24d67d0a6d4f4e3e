import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MenuDialog from '../../components/dialogs/MenuDialog.jsx';
import IconButton from '../../components/IconButton.jsx';
import NewZoneDialog from '../../components/zones/NewZoneDialog.jsx';
import ZoneRangeDialog from '../../components/zones/ZoneRangeDialog.jsx';
import { useInstallation } from '../../hooks/useInstallations.js';
import DeleteZoneDialog from './DeleteZoneDialog.jsx';
import MoveZoneDialog from './MoveZoneDialog.jsx';
import RenameZoneDialog from './RenameZoneDialog.jsx';

export default function ZoneMenu({ zone }) {
  const { t } = useTranslation();
  const { navigate, goBack } = useNavigation();
  const [openDialog, setOpenDialog] = useState(null);
  const handleDismiss = () => setOpenDialog(null);
  const { id: zoneId, installationId } = zone;
  const { data: installation } = useInstallation(installationId);
  const subZoneDialogProps = { installationId, parentZoneId: zoneId, onDismiss: handleDismiss };

  const items = [
    {
      icon: 'radiator',
      label: t('products.add'),
      onPress: () => navigate('Pairing', { installationId, zoneId }),
    },
    {
      icon: 'floor-plan',
      label: t('zoneDetail.addSubZone'),
      onPress: () => setOpenDialog('newZone'),
    },
    installation?.type === 'business' && {
      icon: 'format-list-numbered',
      label: t('zoneRange.title'),
      onPress: () => setOpenDialog('zoneRange'),
    },
    {
      icon: 'chart-bar',
      label: t('tabs.Statistics'),
      onPress: () => navigate('TargetStatistics', { targetType: 'zone', targetId: zoneId }),
    },
    {
      icon: 'pencil-outline',
      label: t('zoneDetail.rename'),
      onPress: () => setOpenDialog('rename'),
    },
    {
      icon: 'file-tree-outline',
      label: t('zoneDetail.move'),
      onPress: () => setOpenDialog('move'),
    },
    {
      icon: 'trash-can-outline',
      label: t('zoneDetail.delete'),
      danger: true,
      onPress: () => setOpenDialog('delete'),
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setOpenDialog('menu')}
      />
      <MenuDialog
        visible={openDialog === 'menu'}
        title={zone.name}
        items={items}
        onDismiss={handleDismiss}
      />
      {openDialog === 'newZone' && <NewZoneDialog {...subZoneDialogProps} />}
      {openDialog === 'zoneRange' && <ZoneRangeDialog {...subZoneDialogProps} />}
      {openDialog === 'rename' && <RenameZoneDialog zone={zone} onDismiss={handleDismiss} />}
      {openDialog === 'move' && <MoveZoneDialog zone={zone} onDismiss={handleDismiss} />}
      {openDialog === 'delete' && (
        <DeleteZoneDialog zone={zone} onDeleted={goBack} onDismiss={handleDismiss} />
      )}
    </>
  );
}
