import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors } from '../theme.js';

/** A decorative glyph. The control that contains it provides the accessible name. */
export default function Icon({ name, size = 22, color = colors.text, style }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
