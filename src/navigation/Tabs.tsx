import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { FloatingBarContext } from '@/components/ui/clearance';
import { DashboardScreen } from '@/features/dashboard/screens/DashboardScreen';
import { PaymentsScreen } from '@/features/payments/screens/PaymentsScreen';
import { ProjectsScreen } from '@/features/projects/screens/ProjectsScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import type { TabRoutes } from './routes';
import { screenLayout } from './screenLayout';
import { TAB_BAR_HEIGHT, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <FloatingBarContext value={TAB_BAR_HEIGHT}>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={screenLayout}
      >
        <Tab.Screen name="Dashboard" component={DashboardScreen} />
        <Tab.Screen name="Projects" component={ProjectsScreen} />
        <Tab.Screen name="Payments" component={PaymentsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </FloatingBarContext>
  );
}
