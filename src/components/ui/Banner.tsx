import type { ReactNode } from 'react';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { Group } from './Card';
import { Row, type RowProps } from './Row';

/** A row of its own on a wash, for what needs noticing. */
export function Banner(row: RowProps & { tone: Tone }): ReactNode {
  const palette = usePalette();
  return (
    <Group>
      <Row {...row} ground={palette.wash[row.tone]} />
    </Group>
  );
}
