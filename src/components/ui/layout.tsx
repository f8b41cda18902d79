import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP } from '@/theme/shape';
import { useRoom } from '@/theme/useRoom';

interface BoxProps extends ViewProps {
  gap?: number;
  fill?: boolean;
}

export function Stack({
  gap = GAP,
  fill,
  align,
  style,
  ...rest
}: BoxProps & { align?: 'flex-start' | 'center' | 'flex-end' }): ReactNode {
  return <View style={[fill && styles.fill, { gap, alignItems: align }, style]} {...rest} />;
}

export function Inline({
  gap = GAP,
  fill,
  wrap,
  spread,
  style,
  ...rest
}: BoxProps & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View
      style={[
        styles.inline,
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        { columnGap: gap },
        style,
      ]}
      {...rest}
    />
  );
}

/** Equal columns, which stack when the text is too large for them. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { isCramped } = useRoom();
  return (
    <View style={[styles.columns, !isCramped && styles.across]}>
      {Children.map(children, (child) => child && <View style={!isCramped && styles.fill}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  columns: { gap: GAP },
  across: { flexDirection: 'row' },
});
