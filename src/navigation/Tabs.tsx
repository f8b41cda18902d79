import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Dormant } from '@/components/ui/Dormant';
import { DashboardScreen } from '@/features/dashboard/screens/DashboardScreen';
import { PaymentsScreen } from '@/features/payments/screens/PaymentsScreen';
import { ProjectsScreen } from '@/features/projects/screens/ProjectsScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function TabContent({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <Dormant when={!isFocused}>{children}</Dormant>;
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Payments" component={PaymentsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
