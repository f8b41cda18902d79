import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { Icon } from './ui/Icon';

export function KeyStar(): ReactNode {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label="Key project">
      <Icon name="star" size={15} color={palette.star} isFilled />
    </View>
  );
}
