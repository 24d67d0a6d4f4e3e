import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Portal } from 'react-native-paper';
import AppProviders from './AppProviders.jsx';
import AccessibilityLayer from './components/AccessibilityLayer.jsx';
import ErrorBoundary from './components/ErrorBoundary.jsx';
import ToastHost from './components/ToastHost.jsx';
import { useStartup } from './hooks/useStartup.js';
import AppStack from './navigation/AppStack.jsx';
import { linking } from './navigation/linking.js';
import { colors } from './theme.js';

SplashScreen.preventAutoHideAsync();

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

export default function App({ services }) {
  const isReady = useStartup(services);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  return (
    <AppProviders services={services}>
      <StatusBar style="light" />
      <ErrorBoundary>
        {/* Dialogs render here: inside the error boundary, and below the toast. */}
        <Portal.Host>
          <AccessibilityLayer>
            <NavigationContainer
              theme={navigationTheme}
              linking={linking}
              documentTitle={{ enabled: false }}
            >
              <AppStack />
            </NavigationContainer>
          </AccessibilityLayer>
        </Portal.Host>
      </ErrorBoundary>
      <ToastHost />
    </AppProviders>
  );
}
