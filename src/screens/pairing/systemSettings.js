import { Linking, Platform } from 'react-native';

/** Undefined on iOS, which has no public link to its Wi-Fi settings. */
export const openWifiSettings = Platform.select({
  android: () => Linking.sendIntent('android.settings.WIFI_SETTINGS'),
});
