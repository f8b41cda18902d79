import { useId } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

/** How close the two halves of a double tap are, from release to release. */
const DOUBLE_TAP = { ms: 350, points: 24 };

let last = { control: '', timestamp: 0, pageX: 0, pageY: 0 };

function isSecondHalf(tap: NativeTouchEvent): boolean {
  // A browser counts clicks itself.
  if ('detail' in tap) return tap.detail === 2;
  const ms = tap.timestamp - last.timestamp;
  const points = Math.hypot(tap.pageX - last.pageX, tap.pageY - last.pageY);
  return ms > 0 && ms < DOUBLE_TAP.ms && points < DOUBLE_TAP.points;
}

/** A tap can put Save, Confirm or Undo under the finger, so a double tap counts only on the control where it began. */
export function usePress(onPress: () => void): (event: GestureResponderEvent) => void {
  const control = useId();
  return ({ nativeEvent: tap }) => {
    const isStray = last.control !== control && isSecondHalf(tap);
    last = { control, timestamp: tap.timestamp, pageX: tap.pageX, pageY: tap.pageY };
    if (!isStray) onPress();
  };
}
