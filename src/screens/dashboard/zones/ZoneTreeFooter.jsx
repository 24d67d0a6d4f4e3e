import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import ListRow from '../../../components/lists/ListRow.jsx';
import RowGroup from '../../../components/lists/RowGroup.jsx';
import NewZoneDialog from '../../../components/zones/NewZoneDialog.jsx';
import ZoneRangeDialog from '../../../components/zones/ZoneRangeDialog.jsx';
import { useDeviceCount } from '../../../hooks/useDevices.js';
import { colors, spacing } from '../../../theme.js';
import UnassignedRow from './UnassignedRow.jsx';

/** The unassigned devices, and the next steps of setting up the installation. */
export default function ZoneTreeFooter({ installation, hasZones }) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState(null);
  const installationId = installation.id;
  const dialogProps = { installationId, onDismiss: () => setOpenDialog(null) };
  const handleNewZone = () => setOpenDialog('newZone');

  return (
    <View style={styles.footer}>
      <UnassignedRow installationId={installationId} />
      {hasZones ? (
        <FirstProductRow installationId={installationId} />
      ) : (
        <EmptyState
          icon="floor-plan"
          title={t('zones.emptyTitle')}
          message={t('zones.emptyMessage')}
          actionIcon="plus"
          actionLabel={t('zoneForm.new')}
          onAction={handleNewZone}
          style={styles.emptyState}
        />
      )}
      <View style={styles.buttons}>
        {hasZones && (
          <Button variant="text" icon="plus" label={t('zoneForm.new')} onPress={handleNewZone} />
        )}
        {installation.type === 'business' && (
          <Button
            variant="text"
            icon="format-list-numbered"
            label={t('zoneRange.title')}
            onPress={() => setOpenDialog('zoneRange')}
          />
        )}
      </View>
      {openDialog === 'newZone' && <NewZoneDialog {...dialogProps} />}
      {openDialog === 'zoneRange' && <ZoneRangeDialog {...dialogProps} />}
    </View>
  );
}

function FirstProductRow({ installationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: deviceCount } = useDeviceCount(installationId);
  if (deviceCount !== 0) {
    return null;
  }

  return (
    <RowGroup glowTint={colors.accent}>
      <ListRow
        icon="radiator"
        title={t('products.addFirst')}
        subtitle={t('products.addFirstHint')}
        onPress={() => navigation.navigate('Pairing', { installationId })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.gap },
  emptyState: { paddingBottom: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
