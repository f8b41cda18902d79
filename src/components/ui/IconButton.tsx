import type { ReactNode } from 'react';
import { RADIUS } from '@/theme/shape';
import { usePalette } from '@/theme/usePalette';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touch } from './Touch';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Inside a card or a field, where it needs no ground of its own. */
  isBare?: boolean;
}

export function IconButton({ icon, label, onPress, isBare }: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touch
      aria-label={label}
      onPress={onPress}
      style={{
        alignItems: 'center',
        borderRadius: RADIUS.tile,
        backgroundColor: isBare ? undefined : palette.card,
      }}
    >
      <Icon name={icon} size={isBare ? 18 : 20} tone={isBare ? 'grey' : undefined} />
    </Touch>
  );
}
