import maxBy from 'lodash/maxBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createPeriodLabels } from '../../../helpers/periodLabels.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { spacing } from '../../../theme.js';
import BucketAxis from './BucketAxis.jsx';
import BucketCallout from './BucketCallout.jsx';
import BucketSelector from './BucketSelector.jsx';
import EnergyBars from './EnergyBars.jsx';
import { VALUE_AXIS_WIDTH } from './PlotArea.jsx';
import TemperatureLine from './TemperatureLine.jsx';

export const CHART_HEIGHT = 236;

/** The temperature line above the energy bars. At least one of `buckets` must have samples. */
export default function EnergyChart({ period, buckets }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const labels = createPeriodLabels(period, formatters);
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedBucket = buckets[selectedIndex] ?? maxBy(buckets, 'kWh');
  const plotProps = { buckets, width, selectedIndex: buckets.indexOf(selectedBucket) };

  function describeBucket(bucket) {
    const date = labels.formatBucket(bucket);
    if (bucket.kWh === null) {
      return { date, energy: t('statistics.noBucketData') };
    }
    return {
      date,
      energy: formatters.formatKilowattHours(bucket.kWh),
      temperature: formatters.formatDegrees(bucket.avgTempC),
    };
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.chart}>
      <TemperatureLine {...plotProps} />
      <BucketCallout
        {...describeBucket(selectedBucket)}
        centerX={((plotProps.selectedIndex + 0.5) * width) / buckets.length}
        width={width}
      />
      <EnergyBars {...plotProps} />
      <BucketAxis labels={buckets.map(labels.formatAxisLabel)} />
      <BucketSelector
        labels={buckets.map((bucket) => Object.values(describeBucket(bucket)).join(', '))}
        width={width}
        onSelect={setSelectedIndex}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: CHART_HEIGHT, marginLeft: VALUE_AXIS_WIDTH, paddingTop: spacing.gap },
});
