import { createStackNavigator } from '@react-navigation/stack';
import AdvancedScreen from '../screens/advanced/AdvancedScreen.jsx';
import ChangePasswordScreen from '../screens/change-password/ChangePasswordScreen.jsx';
import DeviceDetailScreen from '../screens/device-detail/DeviceDetailScreen.jsx';
import DeviceListScreen from '../screens/device-list/DeviceListScreen.jsx';
import EnvironmentEditorScreen from '../screens/environment-editor/EnvironmentEditorScreen.jsx';
import ForgotPasswordScreen from '../screens/forgot-password/ForgotPasswordScreen.jsx';
import HolidayScreen from '../screens/holiday/HolidayScreen.jsx';
import InstallationFormScreen from '../screens/installation-form/InstallationFormScreen.jsx';
import PairingScreen from '../screens/pairing/PairingScreen.jsx';
import PendingCommandsScreen from '../screens/pending-commands/PendingCommandsScreen.jsx';
import ScheduleEditorScreen from '../screens/schedule-editor/ScheduleEditorScreen.jsx';
import SignInScreen from '../screens/sign-in/SignInScreen.jsx';
import SignUpScreen from '../screens/sign-up/SignUpScreen.jsx';
import TargetStatisticsScreen from '../screens/statistics/TargetStatisticsScreen.jsx';
import WarrantyDetailScreen from '../screens/warranty-detail/WarrantyDetailScreen.jsx';
import WarrantyFormScreen from '../screens/warranty-form/WarrantyFormScreen.jsx';
import ZoneDetailScreen from '../screens/zone-detail/ZoneDetailScreen.jsx';
import { useAuthenticationStore } from '../stores/authentication.js';
import MainTabs from './MainTabs.jsx';
import SessionHost from './SessionHost.jsx';
import { useStackOptions } from './useStackOptions.js';

const Stack = createStackNavigator();

/** On these screens a horizontal drag paints a schedule, or leaving would abandon a pairing. */
const noBackSwipe = { gestureEnabled: false };

export default function AppStack() {
  const stackOptions = useStackOptions();
  const isSignedIn = useAuthenticationStore((state) => state.tokens !== null);

  return (
    <>
      <Stack.Navigator screenOptions={stackOptions}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="MainTabs" component={MainTabs} />
            <Stack.Screen name="InstallationForm" component={InstallationFormScreen} />
            <Stack.Screen
              name="ZoneDetail"
              component={ZoneDetailScreen}
              getId={({ params }) => params.zoneId}
            />
            <Stack.Screen name="DeviceList" component={DeviceListScreen} />
            <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
            <Stack.Screen name="Advanced" component={AdvancedScreen} />
            <Stack.Screen name="Holiday" component={HolidayScreen} />
            <Stack.Screen name="EnvironmentEditor" component={EnvironmentEditorScreen} />
            <Stack.Screen name="TargetStatistics" component={TargetStatisticsScreen} />
            <Stack.Screen name="PendingCommands" component={PendingCommandsScreen} />
            <Stack.Screen name="WarrantyForm" component={WarrantyFormScreen} />
            <Stack.Screen name="WarrantyDetail" component={WarrantyDetailScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
            <Stack.Screen
              name="ScheduleEditor"
              component={ScheduleEditorScreen}
              options={noBackSwipe}
            />
            <Stack.Screen name="Pairing" component={PairingScreen} options={noBackSwipe} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
      {isSignedIn && <SessionHost />}
    </>
  );
}
