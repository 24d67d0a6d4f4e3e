import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import { colors, typography } from '../../../theme.js';

export const VALUE_AXIS_WIDTH = 40;

const TICK_HEIGHT = typography.fieldLabel.lineHeight;

/** chart-kit sizes each chart's axes by its own labels, which would misalign stacked charts. */
const PROPS_WITHOUT_AXES = {
  xKey: 'periodStart',
  labelStrategy: 'hide',
  formatXLabel: () => '',
  formatYLabel: () => '',
  showHorizontalGridLines: false,
  theme: { background: 'transparent', plotBackground: 'transparent' },
};

/**
 * Draws the value axis of `scale`, and positions a chart-kit chart so that its plot covers exactly
 * `width` by `height`. `insets` is the chart's own padding; `children` receives its props.
 */
export default function PlotArea({
  width,
  height,
  insets,
  scale,
  formatTick,
  tickColor,
  children,
}) {
  const [min, max] = scale.domain;

  return (
    <View style={{ height }}>
      {scale.ticks.map((tick) => (
        <View
          key={tick}
          aria-hidden
          style={[styles.tick, { bottom: (height * (tick - min)) / (max - min) - TICK_HEIGHT / 2 }]}
        >
          <AppText
            variant="fieldLabel"
            color={tickColor}
            allowFontScaling={false}
            style={styles.tickLabel}
          >
            {formatTick(tick)}
          </AppText>
          <View style={styles.gridLine} />
        </View>
      ))}
      {width > 0 && (
        <View style={[styles.chart, { top: -insets.top, left: -insets.left }]}>
          {children({
            ...PROPS_WITHOUT_AXES,
            width: width + insets.left + insets.right,
            height: height + insets.top + insets.bottom,
            yDomain: scale.domain,
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    left: -VALUE_AXIS_WIDTH,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tickLabel: { minWidth: VALUE_AXIS_WIDTH },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.divider },
  chart: { position: 'absolute', pointerEvents: 'none' },
});
