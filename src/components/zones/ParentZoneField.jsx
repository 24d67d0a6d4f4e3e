import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findById } from '../../helpers/collections.js';
import { getSubtreeZoneIds } from '../../helpers/zoneTree.js';
import { useInstallation } from '../../hooks/useInstallations.js';
import { useZones } from '../../hooks/useZones.js';
import SelectField from '../fields/SelectField.jsx';
import ZonePickerDialog from '../ZonePickerDialog.jsx';

/** The form field `parentZoneId`. It does not offer `movedZoneId` or its descendants. */
export default function ParentZoneField({ control, installationId, movedZoneId }) {
  const { t } = useTranslation();
  const { data: zones = [] } = useZones(installationId);
  const { data: installation } = useInstallation(installationId);
  const { field, fieldState } = useController({ control, name: 'parentZoneId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const topLevelLabel = installation?.name ?? t('dashboard.wholeInstallation');
  const excludedZoneIds = movedZoneId ? getSubtreeZoneIds(zones, movedZoneId) : new Set();

  return (
    <>
      <SelectField
        label={t('zoneForm.parent')}
        value={findById(zones, field.value)?.name ?? topLevelLabel}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <ZonePickerDialog
        visible={isPickerOpen}
        title={t('zoneForm.parent')}
        zones={zones.filter((zone) => !excludedZoneIds.has(zone.id))}
        selectedZoneId={field.value}
        noneLabel={topLevelLabel}
        onSelect={field.onChange}
        onDismiss={() => setIsPickerOpen(false)}
      />
    </>
  );
}
