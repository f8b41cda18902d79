import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';

/** The mark of assets/mark.svg: a tick, and a coin above it. */
export function Logo({ size }: { size: number }): ReactNode {
  const { brand, onBrand } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={32} fill={brand} />
        <Path
          d="M26 55 43 71 75 33"
          fill="none"
          stroke={onBrand}
          strokeWidth={11}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={41} cy={37} r={9} fill={onBrand} />
      </Svg>
    </View>
  );
}
