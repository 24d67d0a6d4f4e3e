import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { getScreenAppearance } from '../../helpers/screenColor.js';
import { fonts } from '../../theme.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import { SCREEN_SIZE } from './ControlPanel.jsx';

/** The lit screen of the drawing. Its text is part of the picture and ignores the system's size. */
export default function ScreenFace({
  color,
  brightnessPct,
  time,
  temperature,
  modeName,
  isLocked,
  style,
}) {
  const { gradientColors, digitColor } = getScreenAppearance(color, brightnessPct);
  const textProps = { color: digitColor, allowFontScaling: false, numberOfLines: 1 };

  return (
    <LinearGradient
      colors={gradientColors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.screen, style]}
    >
      <AppText {...textProps} style={[styles.smallText, styles.time]}>
        {time}
      </AppText>
      {isLocked && <Icon name="lock" size={11} color={digitColor} style={styles.lock} />}
      <AppText {...textProps} style={styles.digits}>
        {temperature}
      </AppText>
      <AppText {...textProps} style={styles.smallText}>
        {modeName}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: {
    ...SCREEN_SIZE,
    position: 'absolute',
    alignItems: 'center',
    paddingTop: 17,
    borderRadius: 9,
  },
  time: { position: 'absolute', top: 5, left: 9 },
  lock: { position: 'absolute', top: 6, right: 8 },
  smallText: { fontFamily: fonts.bold, fontSize: 10, lineHeight: 14 },
  digits: {
    paddingLeft: 4,
    fontFamily: fonts.bold,
    fontSize: 36,
    lineHeight: 42,
    letterSpacing: -1.5,
  },
});
