import clamp from 'lodash/clamp.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../theme.js';
import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';
import DuskScene from './illustrations/DuskScene.jsx';
import KeyboardSafeView from './KeyboardSafeView.jsx';

// The sign-in form's height. Shorter forms reserve it too, so the scene is the same on each screen.
const MIN_FORM_HEIGHT = 500;
const MIN_SCENE_HEIGHT = 120;
const MAX_SCENE_HEIGHT = 380;

/** The frame of the signed-out screens. The scene shrinks to keep the form above the keyboard. */
export default function WelcomeLayout({
  title,
  titleVariant = 'title',
  message,
  litFraction,
  onBack,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [visibleHeight, setVisibleHeight] = useState(windowHeight);
  const [formHeight, setFormHeight] = useState(0);
  const sceneHeight = clamp(
    visibleHeight - Math.max(formHeight, MIN_FORM_HEIGHT) - insets.bottom,
    MIN_SCENE_HEIGHT + insets.top,
    MAX_SCENE_HEIGHT,
  );

  return (
    <KeyboardSafeView style={styles.screen}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
      >
        <DuskScene litFraction={litFraction} height={sceneHeight} />
        <View
          style={[styles.content, { marginBottom: insets.bottom }]}
          onLayout={(event) => setFormHeight(event.nativeEvent.layout.height)}
        >
          <View style={styles.titles}>
            <AppText role="heading" variant={titleVariant}>
              {title}
            </AppText>
            <AppText variant="input" color={colors.textSecondary}>
              {message}
            </AppText>
          </View>
          {children}
        </View>
      </ScrollView>
      {onBack && (
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={onBack}
          style={[styles.backButton, { marginTop: insets.top, marginLeft: insets.left }]}
        />
      )}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    gap: spacing.gap,
    padding: spacing.gutter,
  },
  titles: { gap: spacing.tiny, paddingHorizontal: spacing.small, paddingVertical: spacing.tiny },
  backButton: { position: 'absolute', top: spacing.gap, left: spacing.gutter },
});
