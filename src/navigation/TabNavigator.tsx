import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HomeScreen } from '../screens/Home';
import { SubjectListScreen } from '../screens/Practice/SubjectList';
import { ReferenceScreen } from '../screens/Reference/Menu';
import { SettingsScreen } from '../screens/Settings/Menu';
import { SimulationSetupScreen } from '../screens/Simulation/Setup';
import type { TabRoutes } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Practice" component={SubjectListScreen} />
      <Tab.Screen name="SimulationSetup" component={SimulationSetupScreen} />
      <Tab.Screen name="Reference" component={ReferenceScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
