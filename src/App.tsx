import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore as useSlice } from 'zustand';
import { CrashGuard } from './components/CrashGuard';
import { SheetHost } from './components/sheets/SheetHost';
import { dismissSheets } from './components/sheets/sheetStack';
import { FormatsContext } from './components/ui/formats';
import { Toasts } from './components/ui/toasts';
import { dayFormat } from './domain/days/dayFormat';
import { moneyFormat } from './domain/money/moneyFormat';
import { OnboardingScreen } from './features/onboarding/screens/OnboardingScreen';
import { RecoveryScreen } from './features/recovery/screens/RecoveryScreen';
import { Screens } from './navigation/Screens';
import { StoreContext, useStored } from './store/hooks';
import type { Store } from './store/store';
import { useLifecycle } from './store/useLifecycle';
import { FONT_FILES } from './theme/fontFiles';
import { COLUMN } from './theme/shape';
import { Themed } from './theme/Themed';

export function App({ store }: { store: Store }): ReactNode {
  useLifecycle(store);
  const appearance = useSlice(store.state, ({ device }) => device.appearance);
  const money = useSlice(store.state, (state) => moneyFormat(state.locale, state.ledger.settings));
  const locale = useSlice(store.state, (state) => state.locale);
  const today = useSlice(store.state, (state) => state.today);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreContext value={store}>
            <FormatsContext value={{ money, days: dayFormat(locale, today), today, locale }}>
              <Themed appearance={appearance}>
                <Content />
                <Toasts />
              </Themed>
            </FormatsContext>
          </StoreContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Content(): ReactNode {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const phase = useStored((state) => state.phase);
  const isOnboarded = useStored(({ device }) => device.onboardingDone);
  const [hasCrashed, setCrashed] = useState(false);
  const isLoading = phase === 'loading' || (!hasFonts && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplash();
  }, [isLoading]);
  if (isLoading) return null;

  function leaveCrash(): void {
    dismissSheets();
    setCrashed(true);
  }

  return (
    <CrashGuard onLeave={leaveCrash}>
      <SheetHost>
        <View style={styles.column}>
          {phase !== 'ready' ? (
            <RecoveryScreen trouble={phase} />
          ) : isOnboarded ? (
            <Screens startsAtHome={hasCrashed} />
          ) : (
            <OnboardingScreen />
          )}
        </View>
      </SheetHost>
    </CrashGuard>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
});
