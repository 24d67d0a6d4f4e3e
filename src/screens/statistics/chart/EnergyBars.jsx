import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { getEnergyScale } from '../../../helpers/chartScales.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { colors } from '../../../theme.js';
import PlotArea from './PlotArea.jsx';

export const BAR_RADIUS = 7;

const HEIGHT = 116;
const BAR_CHART_INSETS = { top: 18, right: 14, bottom: 34, left: 10 };
const UNSELECTED_OPACITY = 0.55;
// A bucket of 0 kWh keeps a visible bar, which tells it from a gap.
const MIN_BAR_HEIGHT = 2;

export default function EnergyBars({ buckets, width, selectedIndex }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function renderBar({ bar, radius }) {
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    return (
      <Rect
        x={bar.x}
        y={bar.baselineY - height}
        width={bar.width}
        height={height}
        rx={radius}
        fill={colors.accent}
        fillOpacity={bar.dataIndex === selectedIndex ? 1 : UNSELECTED_OPACITY}
      />
    );
  }

  return (
    <PlotArea
      width={width}
      height={HEIGHT}
      insets={BAR_CHART_INSETS}
      scale={getEnergyScale(buckets.map((bucket) => bucket.kWh ?? 0))}
      formatTick={(tick) => formatNumber(tick, { useGrouping: false })}
      tickColor={colors.textSecondary}
    >
      {(chartProps) => (
        <BarChart
          {...chartProps}
          data={buckets}
          yKey="kWh"
          barRadius={BAR_RADIUS}
          renderBar={renderBar}
          accessibilityLabel={t('statistics.energyChart')}
        />
      )}
    </PlotArea>
  );
}
