import type { ReactNode } from 'react';
import { clientKey } from '@/domain/clients/clientKey';
import { useRoom } from '@/theme/useRoom';
import { Text } from './ui/Text';
import { Tile } from './ui/Tile';

const TONES = ['amber', 'violet', 'green', 'blue'] as const;

/** Initials, on a wash that is always the same for a name. It is decoration, and gives way to large text. */
export function ClientTile({ name }: { name: string }): ReactNode {
  const { isCramped } = useRoom();
  if (isCramped) return null;
  const key = clientKey(name);
  const initials = key
    .split(/[ !-/:-@[-`]+/)
    .flatMap((word) => Array.from(word)[0] ?? [])
    .slice(0, 2)
    .join('');
  const seed = Array.from(key).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const tone = TONES[seed % TONES.length] ?? 'blue';
  return (
    <Tile tone={tone}>
      <Text aria-hidden type="strong" tone={tone}>
        {initials.toUpperCase() || '#'}
      </Text>
    </Tile>
  );
}
