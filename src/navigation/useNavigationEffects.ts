import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { dismissSheets, useSheetStack } from '@/components/sheets/sheetStack';
import { useStore } from '@/store/hooks';
import { openNotification } from './openNotification';
import type { StackRoutes } from './routes';

/** A notification tap can arrive after the `active` event, and an immediate reload would discard it. */
const TIME_ZONE_CHECK_DELAY_MS = 1000;

// Before the navigator's own listener, which may open a question about unsaved changes.
Linking.addEventListener('url', dismissSheets);

/** Connects the navigator to what comes from outside it: notification taps, open sheets and a new time zone. */
export function useNavigationEffects(navigation: NavigationContainerRef<StackRoutes>): {
  onReady(): void;
  onStateChange(): void;
} {
  const { services, state } = useStore();
  const depth = useRef(0);
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (isReady)
      return services.notifier.onTap((id) => openNotification(id, state.getState().ledger, navigation));
  }, [isReady, navigation, services, state]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function checkTimeZone(): void {
      if (isAtRest(depth.current)) services.followZone();
    }
    const subscription = AppState.addEventListener('change', (status) => {
      clearTimeout(timer);
      if (status === 'active') timer = setTimeout(checkTimeZone, TIME_ZONE_CHECK_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [services]);

  function onStateChange(): void {
    const index = navigation.getRootState()?.index ?? 0;
    // A sheet goes with its screen, as after the browser's Back.
    if (index < depth.current) dismissSheets();
    depth.current = index;
    if (isAtRest(index)) services.followZone();
  }

  function onReady(): void {
    setReady(true);
    onStateChange();
  }
  return { onReady, onStateChange };
}

/** On the tabs with no sheet open, a restart loses nothing. */
function isAtRest(depth: number): boolean {
  return depth === 0 && useSheetStack.getState().length === 0;
}
