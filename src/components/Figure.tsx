import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Minor } from '@/domain/money/amount';
import type { Tone } from '@/theme/palette';
import { RADIUS } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';
import { Amount } from './ui/Amount';
import { Caption } from './ui/Text';
import { Touch } from './ui/Touch';

interface FigureProps {
  label: string;
  amount: Minor;
  tone?: Tone;
  isOnLead?: boolean;
  /** It has a row to itself, instead of half of one. */
  isWide?: boolean;
  onPress?(): void;
}

/** A named total. */
export function Figure({ label, amount, tone, isOnLead, isWide, onPress }: FigureProps): ReactNode {
  const palette = usePalette();
  const color = isOnLead ? palette.onLead : undefined;
  const style = isOnLead
    ? [styles.onLead, { backgroundColor: palette.leadInset }]
    : [styles.card, { backgroundColor: tone ? palette.wash[tone] : palette.card }];
  const content = (
    <>
      <Caption tone={tone} color={color}>
        {label}
      </Caption>
      <Amount
        value={amount}
        type={isOnLead ? 'figure' : 'large'}
        tone={tone}
        color={color}
        share={isWide ? 0.85 : isOnLead ? 0.38 : 0.42}
      />
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} style={style}>
      {content}
    </Touch>
  ) : (
    <View role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    borderRadius: RADIUS.card,
    paddingHorizontal: 16,
    paddingVertical: 15,
  },
  onLead: { flexGrow: 1, justifyContent: 'space-between', borderRadius: RADIUS.tile, padding: 12 },
});
