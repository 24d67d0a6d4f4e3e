import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../theme.js';
import Icon from '../Icon.jsx';

const STATES = {
  heating: { icon: 'fire', color: colors.accent, labelKey: 'products.filters.heating' },
  hotelMode: { icon: 'bed-outline', color: colors.textSecondary, labelKey: 'products.hotelMode' },
  locked: { icon: 'lock', color: colors.textSecondary, labelKey: 'products.locked' },
};

/** The icon of `state`, with its name for a screen reader. */
export default function StateIcon({ state, size }) {
  const { t } = useTranslation();
  const { icon, color, labelKey } = STATES[state];

  return (
    <View accessible role="img" aria-label={t(labelKey)}>
      <Icon name={icon} size={size} color={color} />
    </View>
  );
}
