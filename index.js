import { registerRootComponent } from 'expo';
import App from './src/App.jsx';
import { createPhoneServices } from './src/services/phoneServices.js';

/** The address of a heater in pairing mode, on its own Wi-Fi. app.json allows cleartext to it. */
const ACCESS_POINT_URL = 'http://192.168.4.1';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

const services = createPhoneServices({ apiUrl, accessPointUrl: ACCESS_POINT_URL });

registerRootComponent(() => <App services={services} />);
