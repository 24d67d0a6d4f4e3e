import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, opacities, radii, sizes } from '../theme.js';
import Icon from './Icon.jsx';

export default function IconTile({ icon, color = colors.accent }) {
  return (
    <View style={[styles.tile, { backgroundColor: applyOpacity(color, opacities.tint) }]}>
      <Icon name={icon} size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
