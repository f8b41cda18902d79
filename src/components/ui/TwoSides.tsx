import type { ReactNode } from 'react';
import { useRoom } from '@/theme/useRoom';
import { Inline, Stack } from './layout';

/** Names on the left give way to figures on the right. With very large text, the figures go underneath. */
export function TwoSides({ children, figures }: { children: ReactNode; figures: ReactNode }): ReactNode {
  const { isCramped } = useRoom();
  if (isCramped)
    return (
      <Stack gap={1}>
        {children}
        {figures}
      </Stack>
    );
  return (
    <Inline gap={10} style={{ alignItems: 'flex-start' }}>
      <Stack gap={2} fill>
        {children}
      </Stack>
      <Stack gap={0} align="flex-end">
        {figures}
      </Stack>
    </Inline>
  );
}
