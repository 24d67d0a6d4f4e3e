import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Icon from '../../components/Icon.jsx';
import DuskScene from '../../components/illustrations/DuskScene.jsx';
import { colors, radii, spacing } from '../../theme.js';

const INSTALLATION_TYPES = ['home', 'business'];
const SCENE_HEIGHT = 92;
const SELECTED_LIT_FRACTION = 0.75;

export default function InstallationTypeField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'type' });

  return (
    <View role="radiogroup" aria-label={t('installationForm.type')} style={styles.options}>
      {INSTALLATION_TYPES.map((type) => (
        <TypeOption
          key={type}
          type={type}
          isSelected={type === field.value}
          onPress={() => field.onChange(type)}
        />
      ))}
    </View>
  );
}

function TypeOption({ type, isSelected, onPress }) {
  const { t } = useTranslation();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <DuskScene
        type={type}
        litFraction={isSelected ? SELECTED_LIT_FRACTION : 0}
        height={SCENE_HEIGHT}
        groundColor={colors.surface}
      />
      <View style={styles.caption}>
        <AppText variant="row" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
          {t(`installations.types.${type}`)}
        </AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={20}
          color={isSelected ? colors.accent : colors.textSecondary}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.gap },
  option: {
    flex: 1,
    padding: 0,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.option,
  },
  selectedOption: { borderColor: colors.accent },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    padding: spacing.gap,
    paddingTop: spacing.small,
  },
  label: { flex: 1 },
});
