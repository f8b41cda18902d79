import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Store } from './store';

const MINUTE_MS = 60_000;

/** Opens the store, and keeps it in step with the clock and with the app's comings and goings. */
export function useLifecycle(store: Store): void {
  useEffect(() => {
    // Android can rebuild the screens while the store lives on.
    void (store.state.getState().phase === 'loading' ? store.open() : store.resume());

    let timer: ReturnType<typeof setTimeout>;
    const tickEachMinute = (): void => {
      store.tick();
      timer = setTimeout(tickEachMinute, MINUTE_MS - (store.services.now().getTime() % MINUTE_MS));
    };
    tickEachMinute();

    const subscription = AppState.addEventListener(
      'change',
      (status) => void (status === 'active' ? store.resume() : store.safekeeping.refresh()),
    );
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [store]);
}
