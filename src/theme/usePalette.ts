import { createContext, use } from 'react';
import { LIGHT, type Palette } from './palette';

export const PaletteContext = createContext(LIGHT);

export function usePalette(): Palette {
  return use(PaletteContext);
}
