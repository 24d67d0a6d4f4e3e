import { createStackNavigator } from '@react-navigation/stack';
import DashboardScreen from '../screens/dashboard/DashboardScreen.jsx';
import InstallationsScreen from '../screens/installations/InstallationsScreen.jsx';
import { useStackOptions } from './useStackOptions.js';

const Stack = createStackNavigator();

export default function HomeStack() {
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Installations" component={InstallationsScreen} />
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
    </Stack.Navigator>
  );
}
