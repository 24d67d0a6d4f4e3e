import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { HOTEL_SETPOINT_RANGE } from '../../helpers/temperature.js';
import { useHotelRangeText } from '../../hooks/useHotelRangeText.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import { buildArcPath, buildTickPath, DIAL_SIZE, getAngle } from './geometry.js';

const BRACKET_RADIUS = 141;
const BRACKET_END_RADIUS = 136;
const { minC, maxC } = HOTEL_SETPOINT_RANGE;
const BRACKET_PATH = [
  buildTickPath(getAngle(minC), BRACKET_END_RADIUS, BRACKET_RADIUS),
  buildArcPath(getAngle(minC), getAngle(maxC), BRACKET_RADIUS),
  buildTickPath(getAngle(maxC), BRACKET_END_RADIUS, BRACKET_RADIUS),
].join('');

/** A labelled bracket, outside the ring, over the setpoints that hotel mode allows. */
export default function HotelRangeMark() {
  const rangeText = useHotelRangeText();

  return (
    <>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={StyleSheet.absoluteFill}>
        <Path
          d={BRACKET_PATH}
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.label}>
        <Icon name="bed-outline" size={16} color={colors.textSecondary} />
        <AppText variant="label" color={colors.textSecondary} allowFontScaling={false}>
          {rangeText}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 6,
    left: 238,
    width: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
  },
});
