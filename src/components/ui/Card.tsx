import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { MARGIN, RADIUS, SEAM } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';

interface CardProps extends ViewProps {
  ground?: string;
  isLead?: boolean;
  gap?: number;
}

export function Card({ ground, isLead, gap = 10, style, ...rest }: CardProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[isLead ? styles.lead : styles.card, { gap, backgroundColor: ground ?? palette.card }, style]}
      {...rest}
    />
  );
}

/** Rows that read as one card, with a seam of the page between them. */
export function Group({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.group, style]} {...rest} />;
}

/** One row of a group in a virtualised list, where each row rounds its own corners. */
export function GroupSlice({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  return <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

export function Rule(): ReactNode {
  const palette = usePalette();
  return <View style={{ height: 1, backgroundColor: palette.inset }} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: MARGIN },
  lead: { borderRadius: RADIUS.lead, padding: MARGIN + 2 },
  group: { borderRadius: RADIUS.card, overflow: 'hidden', gap: SEAM },
  slice: { overflow: 'hidden', marginBottom: SEAM },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
