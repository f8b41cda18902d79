import { createContext, use } from 'react';
import { BROWSER_TEXT_SCALE } from './browserTextScale';
import { COLUMN, MARGIN } from './shape';

export interface Room {
  /** The width of the app's column. */
  column: number;
  /** The width inside a card. */
  inner: number;
  textScale: number;
  isNarrow: boolean;
  /** Text is so large for this width that things side by side must stack. */
  isCramped: boolean;
}

export function roomIn(width: number, fontScale: number): Room {
  const column = Math.min(width, COLUMN);
  const textScale = fontScale * BROWSER_TEXT_SCALE;
  return {
    column,
    inner: column - 4 * MARGIN,
    textScale,
    isNarrow: column / textScale < 360,
    isCramped: column / textScale < 290,
  };
}

export const RoomContext = createContext(roomIn(390, 1));

export function useRoom(): Room {
  return use(RoomContext);
}
