import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Inline } from './ui/layout';
import { Caption } from './ui/Text';

/** One entry of a chart's legend. */
export function Key({ label, style }: { label: string; style: ViewStyle }): ReactNode {
  return (
    <Inline gap={6}>
      <View style={[{ width: 10, height: 10, borderRadius: 4 }, style]} />
      <Caption>{label}</Caption>
    </Inline>
  );
}
