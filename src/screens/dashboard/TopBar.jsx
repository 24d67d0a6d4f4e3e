import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import Touchable from '../../components/Touchable.jsx';
import { colors, fonts, fontScales, radii, spacing } from '../../theme.js';

const VIEW_ICONS = {
  zones: 'floor-plan',
  products: 'radiator',
  environments: 'creation',
  thermostat: 'thermostat',
};

export default function TopBar({ views, activeView, onChange }) {
  const { t } = useTranslation();

  function handlePress(view) {
    Keyboard.dismiss();
    onChange(view);
  }

  return (
    <View role="tablist" style={styles.bar}>
      {views.map((view) => {
        const isActive = view === activeView;
        const color = isActive ? colors.textOnColor : colors.textSecondary;
        return (
          <Touchable
            key={view}
            role="tab"
            aria-selected={isActive}
            onPress={() => handlePress(view)}
            style={[styles.tab, isActive && styles.activeTab]}
          >
            <Icon name={VIEW_ICONS[view]} size={22} color={color} />
            <AppText
              variant="label"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={fontScales.compact}
              style={styles.label}
            >
              {t(`dashboard.views.${view}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    padding: spacing.tiny,
    borderRadius: radii.option + spacing.tiny,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 56,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.option,
  },
  activeTab: { backgroundColor: colors.accent },
  label: { fontFamily: fonts.bold },
});
