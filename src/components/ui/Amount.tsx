import type { ReactNode } from 'react';
import type { Minor } from '@/domain/money/amount';
import { BROWSER_TEXT_SCALE } from '@/theme/browserTextScale';
import { sizeToFit } from '@/theme/sizeToFit';
import { TYPE, type TypeName } from '@/theme/type';
import { useRoom } from '@/theme/useRoom';
import { useFormats } from './formats';
import { Text, type TextProps } from './Text';

interface AmountProps extends Pick<TextProps, 'tone' | 'color'> {
  value: Minor;
  type?: 'hero' | 'large' | 'figure' | 'amount';
  sign?: '+' | '−';
  /** The most that it may take of a card's inner width. */
  share?: number;
}

/** The font size at which an amount fits that share of a card's inner width. */
export function useFittedSize(text: string, type: TypeName, share: number): number {
  const { inner, textScale, isCramped } = useRoom();
  // With very large text, an amount has a line to itself.
  const width = inner * (isCramped ? Math.max(share, 0.7) : share);
  return sizeToFit(text, TYPE[type].fontSize, (width * BROWSER_TEXT_SCALE) / textScale);
}

/** Never cut off or wrapped: it shrinks to its share of the width. */
export function Amount({ value, type = 'amount', sign, share = 0.5, ...ink }: AmountProps): ReactNode {
  const { money } = useFormats();
  const text = (sign ?? '') + money.format(value);
  const fontSize = useFittedSize(text, type, share);
  return (
    <Text type={type} style={{ fontSize, flexShrink: 0, fontVariant: ['tabular-nums'] }} {...ink}>
      {text}
    </Text>
  );
}
