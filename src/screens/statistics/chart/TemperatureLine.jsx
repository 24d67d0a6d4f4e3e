import { useTranslation } from 'react-i18next';
import { LineChart } from 'react-native-chart-kit/v2';

import { getTemperatureScale } from '../../../helpers/chartScales.js';
import { convertToUnit } from '../../../helpers/temperature.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { colors } from '../../../theme.js';
import PlotArea from './PlotArea.jsx';

const HEIGHT = 42;
const LINE_CHART_INSETS = { top: 16, right: 18, bottom: 12, left: 10 };
const SERIES = [{ yKey: 'temperature', color: colors.info, strokeWidth: 2.5 }];
// The dots are as wide as the line, so only a point between two gaps shows one.
const DOT = { radius: 1.25, fill: colors.info, strokeWidth: 0 };
const SELECTED_DOT = { radius: 5, fill: colors.info, stroke: colors.surface, strokeWidth: 2 };

export default function TemperatureLine({ buckets, width, selectedIndex }) {
  const { t } = useTranslation();
  const { unit, formatNumber } = useFormatters();
  const points = buckets.map(({ periodStart, avgTempC }) => ({
    periodStart,
    temperature: avgTempC === null ? null : convertToUnit(avgTempC, unit),
  }));

  // The first and last points lie above the centres of their bars.
  const halfColumnWidth = width / buckets.length / 2;
  const insets = {
    ...LINE_CHART_INSETS,
    left: LINE_CHART_INSETS.left - halfColumnWidth,
    right: LINE_CHART_INSETS.right - halfColumnWidth,
  };

  return (
    <PlotArea
      width={width}
      height={HEIGHT}
      insets={insets}
      scale={getTemperatureScale(points.flatMap((point) => point.temperature ?? []))}
      formatTick={(tick) => `${formatNumber(tick)}°`}
      tickColor={colors.info}
    >
      {(chartProps) => (
        <LineChart
          {...chartProps}
          data={points}
          series={SERIES}
          curve="monotone"
          dots={DOT}
          activeDot={SELECTED_DOT}
          selectedIndex={selectedIndex}
          yAxisLabelWidth={0}
          accessibilityLabel={t('statistics.temperatureChart')}
        />
      )}
    </PlotArea>
  );
}
