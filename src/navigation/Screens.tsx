import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ClientDetailScreen } from '@/features/clients/screens/ClientDetailScreen';
import { ClientsScreen } from '@/features/clients/screens/ClientsScreen';
import { CashFlowScreen } from '@/features/dashboard/screens/CashFlowScreen';
import { DueEditorScreen } from '@/features/dues/screens/DueEditorScreen';
import { PlanEditorScreen } from '@/features/dues/screens/PlanEditorScreen';
import { PaymentsScreen } from '@/features/payments/screens/PaymentsScreen';
import { ProjectDetailScreen } from '@/features/projects/screens/ProjectDetailScreen';
import { ProjectEditorScreen } from '@/features/projects/screens/ProjectEditorScreen';
import { ProjectHistoryScreen } from '@/features/projects/screens/ProjectHistoryScreen';
import { ReceiptEditorScreen } from '@/features/receipts/screens/ReceiptEditorScreen';
import { AboutScreen } from '@/features/settings/screens/AboutScreen';
import { ProScreen } from '@/features/settings/screens/ProScreen';
import { WidgetSettingsScreen } from '@/features/settings/screens/WidgetSettingsScreen';
import { SpreadsheetsScreen } from '@/features/spreadsheets/screens/SpreadsheetsScreen';
import { navigationTheme } from '@/theme/libraryThemes';
import { usePalette } from '@/theme/usePalette';
import { linking } from './linking';
import type { StackRoutes } from './routes';
import { screenLayout } from './screenLayout';
import { Tabs } from './Tabs';
import { useNavigationEffects } from './useNavigationEffects';

const Stack = createNativeStackNavigator<StackRoutes>();

// In a browser, a card takes the layout away from the screen below, whose list then draws all of its rows.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

/** `startsAtHome` ignores the link that opened the app, which after a crash may be what caused it. */
export function Screens({ startsAtHome }: { startsAtHome: boolean }): ReactNode {
  const palette = usePalette();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const effects = useNavigationEffects(navigation);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme(palette)}
      linking={linking}
      initialState={startsAtHome ? { routes: [{ name: 'Tabs' }] } : undefined}
      documentTitle={{ enabled: false }}
      {...effects}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, presentation: PRESENTATION }}
        screenLayout={screenLayout}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
        {/* The full-screen back swipe of iOS 26 conflicts with dragging the progress slider. */}
        <Stack.Screen
          name="ProjectEditor"
          component={ProjectEditorScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="ProjectHistory" component={ProjectHistoryScreen} />
        <Stack.Screen name="DueEditor" component={DueEditorScreen} />
        <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
        <Stack.Screen name="ReceiptEditor" component={ReceiptEditorScreen} />
        <Stack.Screen name="PaymentList" component={PaymentsScreen} />
        <Stack.Screen name="CashFlow" component={CashFlowScreen} />
        <Stack.Screen name="Clients" component={ClientsScreen} />
        <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
        <Stack.Screen name="Spreadsheets" component={SpreadsheetsScreen} />
        <Stack.Screen name="WidgetSettings" component={WidgetSettingsScreen} />
        <Stack.Screen name="Pro" component={ProScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
