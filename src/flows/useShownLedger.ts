import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Ledger } from '@/domain/ledger/types';
import { useStore } from '@/store/hooks';

/**
 * The ledger for a screen. One that is out of sight keeps what it last showed and catches up when it is
 * shown again, so a save redraws only what the owner can see.
 */
export function useShownLedger(): Ledger {
  const { state } = useStore();
  const navigation = useNavigation();
  const [ledger, setLedger] = useState(() => state.getState().ledger);

  useEffect(() => {
    // The focus is checked as the screen redraws, by when an editor that has just saved is on its way out.
    const catchUp = (): void =>
      setLedger((shown) => (navigation.isFocused() ? state.getState().ledger : shown));
    const stops = [
      navigation.addListener('focus', catchUp),
      state.subscribe((now, before) => now.ledger !== before.ledger && catchUp()),
    ];
    catchUp();
    return () => stops.forEach((stop) => stop());
  }, [navigation, state]);
  return ledger;
}
