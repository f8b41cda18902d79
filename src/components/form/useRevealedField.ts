import { use, useImperativeHandle, useRef, type RefCallback, type RefObject } from 'react';
import type { View } from 'react-native';
import { RevealContext } from '../ui/reveal';

/** A form focuses its first field with an error. One that takes no typing scrolls into view instead. */
export function useRevealedField(register: RefCallback<unknown>): RefObject<View | null> {
  const reveal = use(RevealContext);
  const frame = useRef<View>(null);
  useImperativeHandle(register, () => ({ focus: () => reveal(frame.current) }));
  return frame;
}
