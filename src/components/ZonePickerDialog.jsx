import { useTranslation } from 'react-i18next';
import { flattenZoneTree } from '../helpers/zoneTree.js';
import OptionDialog from './dialogs/OptionDialog.jsx';

/**
 * Lists `zones` as a tree. The `noneLabel` option, if given, selects null. The optional
 * `describeZone(zone)` returns a second line for each zone.
 */
export default function ZonePickerDialog({
  zones,
  selectedZoneId,
  noneLabel,
  describeZone,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const zoneOptions = flattenZoneTree(zones).map(({ zone, depth }) => ({
    value: zone.id,
    label: zone.name,
    description: describeZone?.(zone),
    depth,
  }));

  return (
    <OptionDialog
      {...dialogProps}
      options={noneLabel ? [{ value: null, label: noneLabel }, ...zoneOptions] : zoneOptions}
      value={selectedZoneId}
      searchLabel={t('zones.search')}
    />
  );
}
