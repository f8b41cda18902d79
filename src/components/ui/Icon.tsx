import { HugeiconsIcon } from '@hugeicons/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { ICONS, type IconName } from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
  isFilled?: boolean;
}

export function Icon({ name, size = 20, tone, color, isFilled }: IconProps): ReactNode {
  const palette = usePalette();
  const ink = color ?? palette[tone ?? 'text'];
  return (
    <View aria-hidden>
      <HugeiconsIcon
        icon={ICONS[name]}
        size={size}
        color={ink}
        fill={isFilled ? ink : 'none'}
        strokeWidth={size < 18 ? 2 : 1.7}
      />
    </View>
  );
}
