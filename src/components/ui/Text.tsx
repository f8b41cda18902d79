import type { ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '@/theme/palette';
import { TYPE, type TypeName } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  type?: TypeName;
  tone?: Tone;
  color?: string;
  lines?: number;
  align?: 'center' | 'right';
  /** Takes the spare room of its row, and gives way when there is none. */
  fill?: boolean;
}

export function Text({
  type = 'body',
  tone,
  color,
  lines,
  align,
  fill,
  style,
  ...rest
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      numberOfLines={lines}
      style={[
        styles.text,
        types[type],
        fill && styles.fill,
        { color: color ?? palette[tone ?? 'text'], textAlign: align ?? 'left' },
        style,
      ]}
      {...rest}
    />
  );
}

/** Secondary text. */
export function Caption({ tone = 'grey', ...rest }: TextProps): ReactNode {
  return <Text type="small" tone={tone} {...rest} />;
}

const types = StyleSheet.create(TYPE);
const styles = StyleSheet.create({
  // An English sentence can start with a Hebrew or Arabic amount.
  text: { flexShrink: 1, maxWidth: '100%', writingDirection: 'ltr' },
  fill: { flexGrow: 1, flexBasis: 0 },
});
