import { createURL } from 'expo-linking';

/** Deep links, such as `tepore://products/<deviceId>`. Back from any of them leads home. */
export const linking = {
  prefixes: [createURL('/')],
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
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      ForgotPassword: 'forgot-password',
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
