import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ListRow from '../../components/lists/ListRow.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import { usePreferences } from '../../hooks/usePreferences.js';

const UNIT_OPTIONS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
];

export default function UnitRow() {
  const { t } = useTranslation();
  const { unit, changePreferences } = usePreferences();

  return (
    <ListRow
      icon="thermometer"
      title={t('settings.unit')}
      trailing={
        <SegmentedControl
          inset
          label={t('settings.unit')}
          options={UNIT_OPTIONS}
          value={unit}
          onChange={(value) => changePreferences({ unit: value })}
          style={styles.control}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Yoga would otherwise give a container of growing children the whole width of the row.
  control: { width: 112 },
});
