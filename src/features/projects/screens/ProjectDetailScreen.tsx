import type { ReactNode } from 'react';
import { DueRow } from '@/components/DueRow';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Group } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { GrowingGroup } from '@/components/ui/GrowingGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Tile } from '@/components/ui/Tile';
import { findBundle } from '@/domain/ledger/bundles';
import { duesOfProject } from '@/domain/payments/dueList';
import { deleteProject } from '@/domain/projects/commands';
import { latestEntries, timelineOf } from '@/domain/projects/timeline';
import { Missing } from '@/flows/Missing';
import { useGo } from '@/flows/useGo';
import { useSaver } from '@/flows/useRun';
import { useShownLedger } from '@/flows/useShownLedger';
import type { ScreenProps } from '@/navigation/routes';
import { ContractCard } from '../components/ContractCard';
import { Milestones } from '../components/Milestones';
import { ProgressCard } from '../components/ProgressCard';
import { Timeline } from '../components/Timeline';

const LATEST_ENTRIES = 4;

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>): ReactNode {
  const { projectId } = route.params;
  const go = useGo();
  const { today } = useFormats();
  const { save } = useSaver();
  const bundle = findBundle(useShownLedger(), projectId);
  if (!bundle) return <Missing noun="project" />;

  return (
    <Screen
      title={bundle.project.name}
      onBack={go.back}
      actions={
        <IconButton icon="edit" label="Edit project" onPress={() => go.to('ProjectEditor', { projectId })} />
      }
      footer={
        <ButtonPair
          other={{ label: 'Add due', icon: 'add', onPress: () => go.to('DueEditor', { projectId }) }}
          main={{
            label: 'Record receipt',
            icon: 'moneyIn',
            onPress: () => go.to('ReceiptEditor', { projectId }),
          }}
        />
      }
    >
      <ProgressCard bundle={bundle} />
      <ContractCard bundle={bundle} onPlan={() => go.to('PlanEditor', { projectId })} />
      <Section
        title="Dues"
        action={{ label: 'Plan dues', onPress: () => go.to('PlanEditor', { projectId }) }}
      >
        {bundle.dues.length > 0 ? (
          <GrowingGroup
            items={duesOfProject(bundle)}
            renderItem={(account) => (
              <DueRow key={account.due.id} isInProject account={account} {...go.dueActions} />
            )}
          />
        ) : (
          <Group>
            <Row
              leading={<Tile icon="due" tone="grey" />}
              title="No dues yet"
              detail="Add what you expect to be paid, or plan a deposit, stages or instalments."
            />
          </Group>
        )}
      </Section>
      <Milestones bundle={bundle} />
      <Section
        title="History"
        action={{
          label: 'See all',
          name: 'See all history',
          onPress: () => go.to('ProjectHistory', { projectId }),
        }}
      >
        <Timeline bundle={bundle} entries={latestEntries(timelineOf(bundle, today), LATEST_ENTRIES)} />
      </Section>
      <Group>
        <Row icon="copy" title="Duplicate project" onPress={() => go.newProject({ copyOf: projectId })} />
        <Row
          icon="delete"
          tone="red"
          title="Delete project"
          trailing={null}
          onPress={() => save(deleteProject(projectId), 'Project deleted', go.back)}
        />
      </Group>
    </Screen>
  );
}
