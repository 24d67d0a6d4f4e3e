import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import NewZoneDialog from '../../../components/zones/NewZoneDialog.jsx';
import ZoneRangeDialog from '../../../components/zones/ZoneRangeDialog.jsx';
import { useInstallation } from '../../../hooks/useInstallations.js';
import { spacing } from '../../../theme.js';
import UnassignedRow from './UnassignedRow.jsx';

/** The unassigned devices, and the actions that add zones. */
export default function ZoneTreeFooter({ installationId, hasZones }) {
  const { t } = useTranslation();
  const { data: installation } = useInstallation(installationId);
  const [openDialog, setOpenDialog] = useState(null);
  const dialogProps = { installationId, onDismiss: () => setOpenDialog(null) };
  const handleNewZone = () => setOpenDialog('newZone');

  return (
    <View style={styles.footer}>
      <UnassignedRow installationId={installationId} />
      {!hasZones && (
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
        {installation?.type === 'business' && (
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

const styles = StyleSheet.create({
  footer: { gap: spacing.gap },
  emptyState: { paddingBottom: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
