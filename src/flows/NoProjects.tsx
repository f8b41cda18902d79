import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGo } from './useGo';

export function NoProjects({
  detail = 'Add a job to keep its deadline, its progress and its payments in one place.',
}: {
  detail?: string;
}): ReactNode {
  const go = useGo();
  return (
    <EmptyState
      icon="project"
      title="No projects yet"
      detail={detail}
      action={{ label: 'Add project', icon: 'add', onPress: () => go.newProject() }}
    />
  );
}
