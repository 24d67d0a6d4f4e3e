import range from 'lodash/range.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import Icon from '../../components/Icon.jsx';
import Touchable from '../../components/Touchable.jsx';
import { getCustomScreenColor, MAX_HUE, SCREEN_COLORS } from '../../helpers/screenColor.js';
import { colors, opacities, radii, sizes } from '../../theme.js';

const COLOR_NAMES = [...Object.keys(SCREEN_COLORS), 'custom'];
const WHEEL_HUES = range(0, MAX_HUE, 6);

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
  const isCustom = name === 'custom';

  return (
    <View style={[styles.swatch, { backgroundColor: SCREEN_COLORS[name] }]}>
      {isCustom && <HueWheel />}
      {(isSelected || isCustom) && (
        <Icon name={isSelected ? 'check' : 'plus'} size={20} color={colors.textOnColor} />
      )}
    </View>
  );
}

/** SVG has no conic gradient, so the wheel is drawn as overlapping wedges. */
function HueWheel() {
  return (
    <Svg viewBox="-10 -10 20 20" style={StyleSheet.absoluteFill}>
      {WHEEL_HUES.map((hue) => (
        <Path
          key={hue}
          d="M0 0L-1.2 -11H1.2z"
          transform={`rotate(${hue})`}
          fill={getCustomScreenColor(hue)}
        />
      ))}
      <Circle r={10} fill={colors.thumb} fillOpacity={0.2} />
    </Svg>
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
  swatch: {
    flex: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
