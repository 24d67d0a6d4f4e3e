import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SelectField from '../../components/fields/SelectField.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import ZonePickerDialog from '../../components/ZonePickerDialog.jsx';
import NewZoneDialog from '../../components/zones/NewZoneDialog.jsx';
import { findById } from '../../helpers/collections.js';
import { useZones } from '../../hooks/useZones.js';

export default function ZoneField({ control, installationId }) {
  const { t } = useTranslation();
  const { data: zones = [] } = useZones(installationId);
  const { value: zoneId, onChange } = useController({ control, name: 'zoneId' }).field;
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <SelectField
        label={t('pairing.finish.zone')}
        value={findById(zones, zoneId)?.name ?? t('common.unassigned')}
        onPress={() => setOpenDialog('picker')}
      />
      <RowGroup>
        <ListRow icon="plus" title={t('zoneForm.new')} onPress={() => setOpenDialog('newZone')} />
      </RowGroup>
      <ZonePickerDialog
        visible={openDialog === 'picker'}
        title={t('pairing.finish.zone')}
        zones={zones}
        selectedZoneId={zoneId}
        noneLabel={t('common.unassigned')}
        onSelect={onChange}
        onDismiss={closeDialog}
      />
      {openDialog === 'newZone' && (
        <NewZoneDialog
          installationId={installationId}
          onSaved={(zone) => onChange(zone.id)}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
