import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import App from '../src/App.jsx';
import { createPhoneServices } from '../src/services/phoneServices.js';
import { emulateFontScale } from './fontScale.js';
import { createPreviewServices, getPreviewAddresses } from './previewServices.js';

const isPreview = Platform.OS === 'web';

/** The API and the simulator run on the machine that serves this bundle. */
const host = isPreview ? location.hostname : Constants.expoConfig.hostUri.split(':')[0];
const addresses = {
  apiUrl: `http://${host}:8000`,
  accessPointUrl: `http://${host}:8100/access-point`,
};

const services = {
  ...createPhoneServices(isPreview ? getPreviewAddresses(addresses) : addresses),
  ...(isPreview && createPreviewServices()),
};

const fontScale = isPreview && Number(localStorage.getItem('tepore.dev.fontScale'));
if (fontScale) {
  emulateFontScale(fontScale);
}

registerRootComponent(() => <App services={services} />);
