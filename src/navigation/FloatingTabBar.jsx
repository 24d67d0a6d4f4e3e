import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText.jsx';
import Icon from '../components/Icon.jsx';
import ScrollFade from '../components/ScrollFade.jsx';
import Touchable from '../components/Touchable.jsx';
import { colors, fontScales, radii, sizes, spacing } from '../theme.js';

const TAB_ICONS = {
  Home: 'home-variant',
  Statistics: 'chart-box-outline',
  Warranties: 'shield-check-outline',
  Settings: 'cog-outline',
};

export default function FloatingTabBar({ state, navigation, insets }) {
  const { t } = useTranslation();

  function handlePress(route, isSelected) {
    // The Home stack listens for `tabPress` to return to its first screen.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.gap) }]}>
      <ScrollFade />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? colors.accent : colors.textSecondary;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => handlePress(route, isSelected)}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[route.name]} size={24} color={color} />
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={fontScales.compact}
              >
                {t(`tabs.${route.name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.gutter },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.contentWidth - 2 * spacing.gutter,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.card,
    backgroundColor: colors.tabBar,
  },
  tab: {
    flexGrow: 1,
    minWidth: 68,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
