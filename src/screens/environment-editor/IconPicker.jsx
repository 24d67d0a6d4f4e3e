import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ENVIRONMENT_ICONS } from '../../components/environmentIcons.js';
import Icon from '../../components/Icon.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import Touchable from '../../components/Touchable.jsx';
import { colors, radii, spacing } from '../../theme.js';

export default function IconPicker({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'icon' });

  return (
    <View role="radiogroup" aria-label={t('environments.editor.icon')} style={styles.options}>
      {Object.entries(ENVIRONMENT_ICONS).map(([icon, { name, color }]) => {
        const isSelected = icon === field.value;
        return (
          <Touchable
            key={icon}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`environments.icons.${icon}`)}
            style={[styles.option, isSelected && { backgroundColor: color }]}
            onPress={() => field.onChange(icon)}
          >
            <Icon name={name} size={24} color={isSelected ? colors.textOnColor : color} />
          </Touchable>
        );
      })}
    </View>
  );
}

export function IconPickerSkeleton() {
  return (
    <View style={styles.options}>
      {Object.keys(ENVIRONMENT_ICONS).map((icon) => (
        <Skeleton key={icon} style={styles.option} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  option: {
    flexGrow: 1,
    flexBasis: '13.5%',
    alignItems: 'center',
    justifyContent: 'center',
    height: 48,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
});
