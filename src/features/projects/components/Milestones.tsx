import type { ReactNode } from 'react';
import { offerActions, type Option } from '@/components/sheets/choose';
import { Group } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useFormats } from '@/components/ui/formats';
import { GrowingGroup } from '@/components/ui/GrowingGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Tile } from '@/components/ui/Tile';
import type { Bundle, Milestone } from '@/domain/ledger/types';
import { accountsOf } from '@/domain/payments/account';
import { deleteMilestone, moveMilestone, tickMilestone } from '@/domain/projects/milestones';
import { facts } from '@/domain/text/phrases';
import { useRun } from '@/flows/useRun';
import { editMilestone } from './MilestoneSheet';
import { reportProgress } from './ProgressSheet';

export function Milestones({ bundle }: { bundle: Bundle }): ReactNode {
  return (
    <Section
      title="Milestones"
      action={{ label: 'Add', name: 'Add milestone', onPress: () => editMilestone(bundle) }}
    >
      {bundle.milestones.length > 0 ? (
        <GrowingGroup
          items={bundle.milestones}
          renderItem={(milestone, at) => (
            <MilestoneRow key={milestone.id} bundle={bundle} milestone={milestone} position={at} />
          )}
        />
      ) : (
        <Group>
          <Row
            leading={<Tile icon="flag" tone="grey" />}
            title="No milestones"
            detail="Break the work into steps. Ticking one raises the progress."
          />
        </Group>
      )}
    </Section>
  );
}

function MilestoneRow({
  bundle,
  milestone,
  position,
}: {
  bundle: Bundle;
  milestone: Milestone;
  position: number;
}): ReactNode {
  const run = useRun();
  const { money, days } = useFormats();
  const { title, date, paymentDueId = '', doneAt } = milestone;
  const due = accountsOf(bundle).byId.get(paymentDueId)?.due;

  const actions: (Option<() => unknown> | false)[] = [
    { label: 'Edit', icon: 'edit', value: () => editMilestone(bundle, milestone) },
    position > 0 && {
      label: 'Move up',
      icon: 'up',
      value: () => run(moveMilestone(milestone, -1), 'Moved up'),
    },
    position < bundle.milestones.length - 1 && {
      label: 'Move down',
      icon: 'down',
      value: () => run(moveMilestone(milestone, 1), 'Moved down'),
    },
    {
      label: 'Delete',
      icon: 'delete',
      tone: 'red',
      value: () => run(deleteMilestone(milestone), 'Milestone deleted'),
    },
  ];

  return (
    <ChoiceRow
      role="checkbox"
      title={title}
      detail={facts(date && days.short(date), due && money.format(due.amount))}
      lines={2}
      isOn={doneAt !== undefined}
      onPress={() =>
        run(tickMilestone(milestone, !doneAt), (ledger) => reportProgress(bundle.project, ledger))
      }
      action={
        <IconButton
          isBare
          icon="more"
          label={`Options for ${title}`}
          onPress={() =>
            offerActions(
              title,
              actions.filter((action) => action !== false),
            )
          }
        />
      }
    />
  );
}
