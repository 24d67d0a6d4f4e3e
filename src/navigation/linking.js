import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { getTokens } from '../stores/authentication.js';

const SIGNED_OUT_PATHS = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  ForgotPassword: 'forgot-password',
};

/** The navigation action of the latest link that arrived while signed out. */
let deferredAction = null;

/** Returns no state for a link to a screen that needs an account, while nobody is signed in. */
function resolveOrDeferLink(path, config) {
  const state = getStateFromPath(path, config);
  if (!state || getTokens() || state.routes.at(-1).name in SIGNED_OUT_PATHS) {
    return state;
  }
  deferredAction = getActionFromState(state, config);
  return undefined;
}

/** Opens the link that arrived while signed out, if there is one. */
export function openDeferredLink(navigation) {
  if (deferredAction) {
    navigation.dispatch(deferredAction);
    deferredAction = null;
  }
}

/** Deep links, such as `tepore://products/<deviceId>`. Back from any of them leads home. */
export const linking = {
  prefixes: [createURL('/')],
  getStateFromPath: resolveOrDeferLink,
  config: {
    initialRouteName: 'MainTabs',
    screens: {
      MainTabs: {
        screens: {
          Home: {
            initialRouteName: 'Installations',
            screens: { Installations: '', Dashboard: 'installations/:installationId' },
          },
          Statistics: 'statistics',
          Warranties: 'warranties',
          Settings: 'settings',
        },
      },
      ...SIGNED_OUT_PATHS,
      ChangePassword: 'change-password',
      InstallationForm: 'installation-form',
      Holiday: 'installations/:installationId/holiday',
      EnvironmentEditor: 'installations/:installationId/environment',
      ZoneDetail: 'zones/:zoneId',
      DeviceList: 'products',
      DeviceDetail: 'products/:deviceId',
      Advanced: 'products/:deviceId/advanced',
      ScheduleEditor: 'schedules/:targetType(device|zone|installation)/:targetId',
      TargetStatistics: 'statistics/:targetType(device|zone|installation)/:targetId',
      Pairing: 'pairing',
      PendingCommands: 'changes',
      WarrantyForm: 'warranty-form',
      WarrantyDetail: 'warranties/:warrantyId',
    },
  },
};
