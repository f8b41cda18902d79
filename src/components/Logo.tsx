import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';

/** The mark of assets/mark.svg: a receipt with a tick. */
export function Logo({ size }: { size: number }): ReactNode {
  const { brand, onBrand } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={32} fill={brand} />
        <Path
          fill={onBrand}
          fillRule="evenodd"
          d="M35 21h30a9 9 0 0 1 9 9v49l-8-5-8 5-8-5-8 5-8-5-8 5V30a9 9 0 0 1 9-9ZM36.2 50.8l8 8a4 4 0 0 0 5.8-.1l15-17a4 4 0 0 0-6-5.4L46.8 50.2l-5-5a4 4 0 0 0-5.6 5.6Z"
        />
      </Svg>
    </View>
  );
}
