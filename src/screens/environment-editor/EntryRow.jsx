import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon.jsx';
import CardSegment from '../../components/lists/CardSegment.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import {
  excludeZone,
  getEntryTemperatureC,
  summarizeEntries,
  updateEntries,
} from '../../helpers/environments.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors, modeColors, modeIcons, spacing } from '../../theme.js';
import EntryControls from './EntryControls.jsx';

function findSharedEntry(entries) {
  return entries.every(({ mode }) => mode === entries[0].mode) ? entries[0] : undefined;
}

/**
 * What the environment gives `row.zone`, or all zones when that is null, and the controls that
 * change it. `onChange` receives all entries.
 */
export default function EntryRow({ row, zones, entries, isExpanded, onToggle, onChange }) {
  const { t } = useTranslation();
  const { formatSetpoint } = useFormatters();
  const { zone, depth, isFirst, isLast } = row;
  const zoneId = zone?.id ?? null;
  const rowEntries = zone ? entries.filter((entry) => entry.zoneId === zoneId) : entries;
  const entry = findSharedEntry(rowEntries);

  function describeEntries() {
    if (rowEntries.length === 0) {
      return t('environments.editor.unchanged');
    }
    if (!zone) {
      return summarizeEntries(rowEntries, t);
    }
    const temperatureC = getEntryTemperatureC(entry);
    const modeName = t(`modes.${entry.mode}`);
    return temperatureC === null ? modeName : `${modeName} ${formatSetpoint(temperatureC)}`;
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        aria-expanded={isExpanded}
        icon={zone ? (modeIcons[entry?.mode] ?? 'minus') : 'floor-plan'}
        iconColor={modeColors[entry?.mode] ?? colors.textSecondary}
        title={zone?.name ?? t('environments.editor.allZones')}
        subtitle={describeEntries()}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textSecondary} />
        }
        style={{ marginLeft: depth * spacing.gutter }}
        onPress={onToggle}
      />
      {isExpanded && (
        <EntryControls
          entry={entry}
          isHotelMode={zone ? zone.hotelAll : zones.every(({ hotelAll }) => hotelAll)}
          onChange={(changes) => onChange(updateEntries(entries, zones, zoneId, changes))}
          onExclude={rowEntries.length > 0 && (() => onChange(excludeZone(entries, zones, zoneId)))}
        />
      )}
    </CardSegment>
  );
}
