import { Text } from 'react-native';

import { colors, maxFontScales, typography } from '../theme.js';

export default function AppText({ variant = 'body', color = colors.text, style, ...textProps }) {
  const variantStyle = typography[variant];
  const isDisplaySize = variantStyle.fontSize >= typography.heading.fontSize;

  return (
    <Text
      maxFontSizeMultiplier={isDisplaySize ? maxFontScales.display : maxFontScales.text}
      style={[variantStyle, { color }, style]}
      {...textProps}
    />
  );
}
