import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { configureApiClient } from '../api/client.js';
import { persistLocalState } from '../services/localState.js';

const FONT_ASSETS = {
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Loads the fonts and the stored state, with no network. Returns true once the app can render. */
export function useStartup(services) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    configureApiClient({ baseURL: services.apiUrl });
    const { restored, stopPersisting } = persistLocalState(services);
    restored.then(() => setIsRestored(true));
    return stopPersisting;
  }, [services]);

  return isRestored && (areFontsLoaded || fontError !== null);
}
