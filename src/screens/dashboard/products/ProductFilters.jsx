import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Chip from '../../../components/Chip.jsx';
import { deviceFilters, getListedDevices } from '../../../helpers/deviceSummary.js';
import { useDevices } from '../../../hooks/useDevices.js';
import { spacing } from '../../../theme.js';

const FILTERS = ['all', 'heating', 'individual', 'offline'];

function countByFilter(devices) {
  return Object.fromEntries(
    FILTERS.map((filter) => [filter, devices.filter(deviceFilters[filter]).length]),
  );
}

export default function ProductFilters({ installationId, value, onChange }) {
  const { t } = useTranslation();
  const { data: counts } = useDevices(undefined, (devices) =>
    countByFilter(getListedDevices(devices, installationId)),
  );

  if (!counts || (counts.all === 0 && value === 'all')) {
    return null;
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('products.filter')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={`${t(`products.filters.${filter}`)} ${counts[filter]}`}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter },
  chips: { gap: 6, paddingHorizontal: spacing.gutter },
});
