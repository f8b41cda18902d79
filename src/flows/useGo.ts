import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { DueActions } from '@/components/DueRow';
import { hasRoomFor } from '@/domain/projects/freeLimit';
import type { Navigation, StackRoutes, TabRoutes } from '@/navigation/routes';
import { useStore } from '@/store/hooks';
import { requirePro } from './pro/requirePro';

export interface Go {
  to: Navigation['navigate'];
  replace: Navigation['replace'];
  back(): void;
  /** Back to the tabs, and to one of them if it is named. */
  tab(tab?: NavigatorScreenParams<TabRoutes>): void;
  project(projectId: string): void;
  /** Shows the upsell first if there is no room for another open project. */
  newProject(params?: StackRoutes['ProjectEditor']): Promise<void>;
  dueActions: DueActions;
}

export function useGo(): Go {
  const navigation = useNavigation<Navigation>();
  const store = useStore();
  return {
    to: navigation.navigate,
    replace: navigation.replace,
    back: () => navigation.goBack(),
    tab: (tab) => navigation.popTo('Tabs', tab),
    project: (projectId) => navigation.navigate('ProjectDetail', { projectId }),
    async newProject(params) {
      const hasRoom =
        hasRoomFor(1, store.state.getState().ledger, false) || (await requirePro(store, 'projects'));
      if (hasRoom) navigation.navigate('ProjectEditor', params);
    },
    dueActions: {
      onOpen: (dueId) => navigation.navigate('DueEditor', { dueId }),
      onRecord: (dueId) => navigation.navigate('ReceiptEditor', { dueId }),
    },
  };
}
