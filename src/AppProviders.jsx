import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { configureFonts, MD3DarkTheme, PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient.js';
import { ServicesContext } from './hooks/useServices.js';
import { i18n } from './services/i18n.js';
import { colors, fonts } from './theme.js';

const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.medium } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.textOnColor,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.text,
    inverseOnSurface: colors.background,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};

export default function AppProviders({ services, children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <PaperProvider theme={paperTheme}>{children}</PaperProvider>
            </QueryClientProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
