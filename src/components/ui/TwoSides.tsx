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
      <Figures>{figures}</Figures>
    </Inline>
  );
}

/** The figures at the end of a row, one over the other. */
export function Figures({ children }: { children: ReactNode }): ReactNode {
  const { isCramped } = useRoom();
  return (
    <Stack gap={0} align={isCramped ? 'flex-start' : 'flex-end'} style={{ maxWidth: '100%' }}>
      {children}
    </Stack>
  );
}
