import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface TileProps {
  tone: Tone;
  icon?: IconName;
  size?: number;
  isRound?: boolean;
  children?: ReactNode;
}

export function Tile({ tone, icon, size = 40, isRound, children }: TileProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={{
        minWidth: size,
        minHeight: size,
        paddingHorizontal: 3,
        borderRadius: size * (isRound ? 0.5 : 0.35),
        backgroundColor: palette.wash[tone],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {icon ? <Icon name={icon} size={Math.round(size / 2)} tone={tone} /> : children}
    </View>
  );
}
