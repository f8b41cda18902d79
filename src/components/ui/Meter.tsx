import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/usePalette';

interface MeterProps {
  parts: readonly { size: number; color: string }[];
  /** The size of the part that stays empty. */
  rest: number;
  height?: number;
}

/** A bar of parts in proportion. It only illustrates: its figures stand beside it in words. */
export function Meter({ parts, rest, height = 6 }: MeterProps): ReactNode {
  const palette = usePalette();
  const whole = parts.reduce((sum, { size }) => sum + size, rest);
  return (
    <View
      style={{
        flexDirection: 'row',
        gap: 2,
        height,
        borderRadius: height / 2,
        overflow: 'hidden',
        backgroundColor: palette.inset,
      }}
    >
      {parts.map(
        ({ size, color }) =>
          size > 0 && (
            <View
              key={color}
              style={{
                width: `${(100 * size) / whole}%`,
                flexShrink: 1,
                minWidth: 3,
                backgroundColor: color,
              }}
            />
          ),
      )}
    </View>
  );
}
