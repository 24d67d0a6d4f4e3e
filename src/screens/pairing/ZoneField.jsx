import countBy from 'lodash/countBy.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SelectField from '../../components/fields/SelectField.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import ZonePickerDialog from '../../components/ZonePickerDialog.jsx';
import NewZoneDialog from '../../components/zones/NewZoneDialog.jsx';
import { findById } from '../../helpers/collections.js';
import { useDevices } from '../../hooks/useDevices.js';
import { useZones } from '../../hooks/useZones.js';

/** `onChange` receives the selected zone, or null for none. */
export default function ZoneField({ control, installationId, onChange }) {
  const { t } = useTranslation();
  const { data: zones = [] } = useZones(installationId);
  const { data: deviceCounts = {} } = useDevices(installationId, (devices) =>
    countBy(devices, 'zoneId'),
  );
  const { value: zoneId, onChange: setZoneId } = useController({ control, name: 'zoneId' }).field;
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  function selectZone(zone) {
    setZoneId(zone?.id ?? null);
    onChange(zone);
  }

  function describeZone({ id }) {
    return id in deviceCounts ? t('common.productCount', { count: deviceCounts[id] }) : undefined;
  }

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
        describeZone={describeZone}
        onSelect={(selectedZoneId) => selectZone(findById(zones, selectedZoneId))}
        onDismiss={closeDialog}
      />
      {openDialog === 'newZone' && (
        <NewZoneDialog
          installationId={installationId}
          onSaved={selectZone}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
