import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import SettingsScreen from '../screens/settings/SettingsScreen.jsx';
import StatisticsScreen from '../screens/statistics/StatisticsScreen.jsx';
import WarrantiesScreen from '../screens/warranties/WarrantiesScreen.jsx';
import FloatingTabBar from './FloatingTabBar.jsx';
import HomeStack from './HomeStack.jsx';

const Tabs = createBottomTabNavigator();

/** The tab bar already clears the home indicator, so a tab's screen has no bottom inset. */
function TabScreenLayout({ children }) {
  const insets = useSafeAreaInsets();
  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}

export default function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeStack} />
      <Tabs.Screen name="Statistics" component={StatisticsScreen} />
      <Tabs.Screen name="Warranties" component={WarrantiesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
