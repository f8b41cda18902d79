import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MARGIN } from '@/theme/shape';

/** The height of what floats over the bottom of a screen. */
export const FloatingBarContext = createContext(0);

/** The room that keeps a screen's last row clear of the home bar and the tab bar. */
export function useClearance(): number {
  return useSafeAreaInsets().bottom + use(FloatingBarContext) + MARGIN;
}
