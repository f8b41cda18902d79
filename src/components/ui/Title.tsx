import type { ReactNode } from 'react';
import { BROWSER_TEXT_SCALE } from '@/theme/browserTextScale';
import { useRoom } from '@/theme/useRoom';
import { Text, type TextProps } from './Text';

interface TitleProps extends Pick<TextProps, 'ref'> {
  of: 'screen' | 'sheet';
  children: string;
}

const LONG_TITLE = { screen: 18, sheet: 36 };
const MOST_GROWTH = 1.5;

/** The title of a screen or a sheet. It never scrolls away, so it grows less than the text under it. */
export function Title({ ref, of, children }: TitleProps): ReactNode {
  const { textScale, isNarrow } = useRoom();
  const isScreen = of === 'screen';
  const size = children.length > LONG_TITLE[of] ? 18 : isScreen && !isNarrow ? 24 : 21;
  const fontSize = (size * Math.min(textScale, MOST_GROWTH) * BROWSER_TEXT_SCALE) / textScale;
  return (
    <Text
      ref={ref}
      type="title"
      role="heading"
      aria-level={isScreen ? 1 : 2}
      lines={isScreen ? 2 : 4}
      style={{ fontSize, lineHeight: fontSize * 1.3 }}
    >
      {children}
    </Text>
  );
}
