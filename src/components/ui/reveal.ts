import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the screen so that this part of it is in sight. */
export const RevealContext = createContext<(part: View | null) => void>(() => undefined);
