import Slider from '@react-native-community/slider';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HUE_SPECTRUM, MAX_HUE } from '../../helpers/screenColor.js';
import { colors, radii, sizes } from '../../theme.js';

export default function HueSlider({ hue, disabled, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <LinearGradient
        colors={HUE_SPECTRUM}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.track}
      />
      <Slider
        accessibilityLabel={t('screenColor.hue')}
        aria-valuetext={`${hue}°`}
        value={hue}
        maximumValue={MAX_HUE}
        step={1}
        disabled={disabled}
        tapToSeek
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor={colors.thumb}
        onValueChange={onChange}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  track: { position: 'absolute', left: 0, right: 0, height: 10, borderRadius: radii.round },
  slider: { height: sizes.touchTarget },
});
