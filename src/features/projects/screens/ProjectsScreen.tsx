import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FilterChip } from '@/components/FilterChip';
import { ProjectRow } from '@/components/ProjectRow';
import { ChipChoice, Chips } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormats } from '@/components/ui/formats';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { AboveList, Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { LIMITS } from '@/domain/ledger/limits';
import { PROJECT_STATUSES } from '@/domain/ledger/types';
import { STATUS_NAMES } from '@/domain/ledger/words';
import { openProjectCount } from '@/domain/projects/freeLimit';
import { filterProjects, sortProjects } from '@/domain/projects/projectList';
import { NoProjects } from '@/flows/NoProjects';
import { useGo } from '@/flows/useGo';
import { useShownLedger } from '@/flows/useShownLedger';
import { useTabSearch } from '@/flows/useTabSearch';
import type { ScreenProps, TabRoutes } from '@/navigation/routes';
import { useIsPro } from '@/store/hooks';
import { useProjectSort } from '../hooks/useProjectSort';

const NEAR_LIMIT = LIMITS.freeOpenProjects - 2;
const DEADLINE_FILTERS = { upcoming: 'Next deadlines', missed: 'Missed deadlines' };

export function ProjectsScreen({ route: { params = {} } }: ScreenProps<'Projects'>): ReactNode {
  const go = useGo();
  const { setParams } = useNavigation<NavigationProp<TabRoutes, 'Projects'>>();
  const ledger = useShownLedger();
  const isPro = useIsPro();
  const { today } = useFormats();
  const [query = '', setQuery] = useTabSearch();
  const { sorted, sortName, chooseSort } = useProjectSort(ledger);
  const { bundles, counts } = filterProjects(
    params.deadlines ? sortProjects(ledger, 'deadline', false) : sorted,
    { ...params, query },
    today,
  );
  const openCount = openProjectCount(ledger);

  function clearFilters(): void {
    setQuery('');
    setParams({ status: undefined, deadlines: undefined });
  }

  if (ledger.bundles.length === 0)
    return (
      <Screen title="Projects">
        <NoProjects />
      </Screen>
    );
  return (
    <Screen
      hasOwnList
      title="Projects"
      caption={
        !isPro && openCount >= NEAR_LIMIT
          ? `${openCount} of ${LIMITS.freeOpenProjects} open on Free`
          : undefined
      }
      actions={
        <>
          <IconButton icon="clients" label="Clients" onPress={() => go.to('Clients')} />
          {!params.deadlines && <IconButton icon="sort" label={`Sort: ${sortName}`} onPress={chooseSort} />}
        </>
      }
    >
      <AboveList>
        <SearchField label="Search by name or client" value={query} onChange={setQuery} />
        <ChipChoice
          scrolls
          label="Status"
          value={params.status}
          onChange={(status) => setParams({ status })}
          choices={[
            { value: undefined, label: `All ${counts.all}` },
            ...PROJECT_STATUSES.map((value) => ({ value, label: `${STATUS_NAMES[value]} ${counts[value]}` })),
          ]}
        />
        {params.deadlines && (
          <Chips label="Filters">
            <FilterChip
              value={DEADLINE_FILTERS[params.deadlines]}
              onClear={() => setParams({ deadlines: undefined })}
            />
          </Chips>
        )}
      </AboveList>
      <List
        subject={JSON.stringify([params, query, sortName])}
        groups={[{ items: bundles }]}
        keyOf={({ project }) => project.id}
        renderItem={(bundle) => <ProjectRow bundle={bundle} onOpen={go.project} />}
        empty={
          <EmptyState
            icon="search"
            tone="grey"
            title="No matching projects"
            detail="Try other words, or another status."
            action={{ label: 'Show all projects', onPress: clearFilters }}
          />
        }
      />
    </Screen>
  );
}
