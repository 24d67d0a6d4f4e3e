import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { fonts } from '../../theme.js';
import AppText from '../AppText.jsx';

/** A large setpoint with a raised unit. `variant` is "figure" or "dial". */
export default function TemperatureFigure({ temperatureC, variant = 'figure', ...textProps }) {
  const { formatSetpointNumber, unitSymbol } = useFormatters();
  const isDial = variant === 'dial';

  return (
    <View accessible style={[styles.row, isDial && styles.dialRow]}>
      <AppText variant={variant} {...textProps}>
        {formatSetpointNumber(temperatureC)}
      </AppText>
      <AppText
        variant={isDial ? 'headline' : 'row'}
        style={[styles.unit, isDial && styles.dialUnit]}
        {...textProps}
      >
        {unitSymbol}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 3 },
  // The padding offsets part of the unit's width, so the digits look centred.
  dialRow: { paddingLeft: 6 },
  unit: { marginTop: 4, fontFamily: fonts.medium },
  dialUnit: { marginTop: 9 },
});
