import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme.js';
import StateIcon from './StateIcon.jsx';

/** The icons of hotel mode and the lock. Renders nothing when both are off. */
export default function RestrictionIcons({ isHotelMode, isLocked, size }) {
  if (!isHotelMode && !isLocked) {
    return null;
  }

  return (
    <View style={styles.row}>
      {isHotelMode && <StateIcon state="hotelMode" size={size} />}
      {isLocked && <StateIcon state="locked" size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.tiny },
});
