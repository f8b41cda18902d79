import { createContext, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { MARGIN } from '@/theme/shape';

/** Scrolls so that this part of the content is in sight. */
type Reveal = (part: Pick<View, 'measureLayout'> | null) => void;

export const RevealContext = createContext<Reveal>(() => undefined);

export function useReveal<Scroller extends Pick<ScrollView, 'scrollTo'>>(): {
  scroller: RefObject<Scroller | null>;
  content: RefObject<View | null>;
  reveal: Reveal;
} {
  const scroller = useRef<Scroller>(null);
  const content = useRef<View>(null);
  const [reveal] = useState((): Reveal => (part) => {
    if (content.current)
      part?.measureLayout(content.current, (_, y) =>
        scroller.current?.scrollTo({ y: Math.max(y - MARGIN, 0) }),
      );
  });
  return { scroller, content, reveal };
}
