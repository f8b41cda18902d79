import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';
import { Caption } from '../ui/Text';
import { useAnnounced } from '../ui/useAnnounced';

export const FIELD_INSET = 12;

interface FieldFrameProps {
  ref?: Ref<View>;
  error?: string;
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldFrame({ ref, error, isFocused, children }: FieldFrameProps): ReactNode {
  const palette = usePalette();
  const borderColor = error ? palette.red : isFocused ? palette.brand : palette.card;
  return (
    <View ref={ref} collapsable={false}>
      <View style={[styles.frame, { backgroundColor: palette.card, borderColor }]}>{children}</View>
      <FieldError error={error} />
    </View>
  );
}

export function FieldError({ error }: { error?: string }): ReactNode {
  useAnnounced(error);
  return error ? (
    <Caption role="alert" tone="red" style={styles.note}>
      {error}
    </Caption>
  ) : null;
}

/** Small print under a field or a group. */
export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return <Caption style={styles.footnote}>{children}</Caption>;
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.tile, borderWidth: 2 },
  note: { paddingHorizontal: 6, paddingTop: 4 },
  footnote: { paddingHorizontal: 6, paddingBottom: 6 },
});
