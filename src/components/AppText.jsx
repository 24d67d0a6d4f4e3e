import { Text } from 'react-native';

import { colors, getMaxFontScale, typography } from '../theme.js';

export default function AppText({ variant = 'body', color = colors.text, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], { color }, style]}
      {...textProps}
    />
  );
}
