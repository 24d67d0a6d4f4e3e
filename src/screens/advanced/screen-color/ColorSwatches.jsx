import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { HUE_SPECTRUM, SCREEN_COLORS } from '../../../helpers/screenColor.js';
import { colors, opacities, radii, sizes } from '../../../theme.js';

const COLOR_NAMES = [...Object.keys(SCREEN_COLORS), 'custom'];

export default function ColorSwatches({ selectedName, selectedColor, disabled, onSelect }) {
  const { t } = useTranslation();

  return (
    <View
      role="radiogroup"
      aria-label={t('screenColor.title')}
      style={[styles.row, disabled && styles.disabled]}
    >
      {COLOR_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === selectedName}
          aria-label={t(`screenColor.names.${name}`)}
          disabled={disabled}
          onPress={() => onSelect(name)}
          style={[styles.ring, name === selectedName && { borderColor: selectedColor }]}
        >
          <Swatch name={name} isSelected={name === selectedName} />
        </Touchable>
      ))}
    </View>
  );
}

function Swatch({ name, isSelected }) {
  if (name === 'custom') {
    return (
      <LinearGradient
        colors={HUE_SPECTRUM}
        start={{ x: 0.1, y: 0.1 }}
        end={{ x: 1, y: 1 }}
        style={styles.swatch}
      >
        <Icon name={isSelected ? 'check' : 'plus'} size={20} color={colors.textOnColor} />
      </LinearGradient>
    );
  }

  return (
    <View style={[styles.swatch, { backgroundColor: SCREEN_COLORS[name] }]}>
      {isSelected && <Icon name="check" size={20} color={colors.textOnColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin fits seven touch targets on a phone that is 360 wide.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -6,
  },
  disabled: { opacity: opacities.disabled },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.round,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
