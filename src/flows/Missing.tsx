import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { capitalise } from '@/domain/text/phrases';
import { useGo } from './useGo';

/** In place of a screen whose record has gone, such as after an old link or an Undo. */
export function Missing({ noun }: { noun: string }): ReactNode {
  const go = useGo();
  return (
    <Screen title={capitalise(noun)} onBack={go.back}>
      <EmptyState
        icon="search"
        tone="grey"
        title={`This ${noun} is gone`}
        detail="It was deleted, or the change that made it was undone."
        action={{ label: 'Go back', onPress: go.back }}
      />
    </Screen>
  );
}
