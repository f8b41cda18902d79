import type { ReactNode } from 'react';
import { FactList } from '@/components/FactList';
import { STATUS_LOOKS } from '@/components/looks';
import { choose } from '@/components/sheets/choose';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { GrowingGroup } from '@/components/ui/GrowingGroup';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { PROJECT_STATUSES, type ProjectStatus } from '@/domain/ledger/types';
import type { ImportPlan } from '@/domain/spreadsheets/importPlan';
import { countOf, facts } from '@/domain/text/phrases';

const STATUS_OPTIONS = PROJECT_STATUSES.map((value) => ({ value, ...STATUS_LOOKS[value] }));

export function PlanSummary({
  plan,
  assumptions,
}: {
  plan: ImportPlan;
  assumptions: readonly string[];
}): ReactNode {
  const { money } = useFormats();
  return (
    <>
      {plan.rows.length === 0 ? (
        <Banner
          icon="info"
          tone="blue"
          title="Nothing to add"
          detail={
            plan.known.length > 0
              ? `Paidmark already has ${countOf(plan.known.length, 'due')} of this file.`
              : 'No row of this file can be taken as a due.'
          }
        />
      ) : (
        <FactList
          facts={[
            ['New dues', String(plan.rows.length)],
            ['New projects', String(plan.projects.filter(({ existingId }) => !existingId).length)],
            ['In all', money.format(plan.total)],
            ['Received', money.format(plan.received)],
            ['Outstanding', money.format(plan.outstanding)],
            plan.credit > 0 && ['Overpaid, kept as credit', money.format(plan.credit)],
          ]}
        />
      )}
      {plan.leftOut.length > 0 && (
        <Section title={`${countOf(plan.leftOut.length, 'row')} can’t be imported`}>
          <GrowingGroup
            items={plan.leftOut}
            renderItem={({ number, cause }) => (
              <Row
                key={number}
                leading={<Tile icon="alarm" tone="red" />}
                title={`Row ${number}`}
                detail={`${cause}.`}
              />
            )}
          />
        </Section>
      )}
      <Section title="What was assumed">
        <Card gap={6}>
          {assumptions.map((sentence) => (
            <Text key={sentence} tone="grey">
              {sentence}
            </Text>
          ))}
        </Card>
      </Section>
    </>
  );
}

interface NewProjectsProps {
  plan: ImportPlan;
  statuses: ReadonlyMap<string, ProjectStatus>;
  onChange(statuses: ReadonlyMap<string, ProjectStatus>): void;
}

export function NewProjects({ plan, statuses, onChange }: NewProjectsProps): ReactNode {
  const created = plan.projects.filter(({ existingId }) => !existingId);
  if (created.length === 0) return null;
  return (
    <Section title="Status of the new projects">
      <GrowingGroup
        items={created}
        renderItem={({ key, name, client, rows, proposedStatus }) => {
          const status = statuses.get(key) ?? proposedStatus;
          const change = (): Promise<void> =>
            choose(name, STATUS_OPTIONS, status).then(
              (chosen) => chosen && onChange(new Map(statuses).set(key, chosen)),
            );
          return (
            <Row
              key={key}
              title={name}
              detail={facts(countOf(rows.length, 'due'), client !== name && client)}
              lines={1}
              value={<Badge {...STATUS_LOOKS[status]} />}
              onPress={change}
            />
          );
        }}
      />
    </Section>
  );
}
