import { useState, type ReactNode } from 'react';
import { STATUS_LOOKS } from '@/components/looks';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ChipChoice, type Choice } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormats } from '@/components/ui/formats';
import { Inline } from '@/components/ui/layout';
import { Meter } from '@/components/ui/Meter';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { findBundle } from '@/domain/ledger/bundles';
import { daysByStatus, timelineOf, type TimelineEntry } from '@/domain/projects/timeline';
import { countOf } from '@/domain/text/phrases';
import { Missing } from '@/flows/Missing';
import { useGo } from '@/flows/useGo';
import { useShownLedger } from '@/flows/useShownLedger';
import type { ScreenProps } from '@/navigation/routes';
import { usePalette } from '@/theme/usePalette';
import { ProgressPlot } from '../components/ProgressPlot';
import { Timeline } from '../components/Timeline';

type Kind = Exclude<TimelineEntry['kind'], 'refund'> | 'all';

const kindOf = ({ kind }: TimelineEntry): Kind => (kind === 'refund' ? 'receipt' : kind);

const KINDS: Choice<Kind>[] = [
  { value: 'all', label: 'All' },
  { value: 'status', label: 'Status' },
  { value: 'progress', label: 'Progress' },
  { value: 'milestone', label: 'Milestones' },
  { value: 'deadline', label: 'Deadline' },
  { value: 'receipt', label: 'Receipts' },
];

export function ProjectHistoryScreen({ route }: ScreenProps<'ProjectHistory'>): ReactNode {
  const go = useGo();
  const palette = usePalette();
  const { today } = useFormats();
  const [kind, setKind] = useState<Kind>('all');
  const bundle = findBundle(useShownLedger(), route.params.projectId);
  if (!bundle) return <Missing noun="project" />;

  const entries = timelineOf(bundle, today).filter((entry) => kind === 'all' || kindOf(entry) === kind);
  const spent = daysByStatus(bundle, today);

  return (
    <Screen title="History" caption={bundle.project.name} onBack={go.back}>
      <ProgressPlot bundle={bundle} />
      <Section title="Time in each status">
        <Card>
          <Meter
            height={12}
            rest={0}
            parts={spent.map(([status, size]) => ({ size, color: palette[STATUS_LOOKS[status].tone] }))}
          />
          {spent.map(([status, count]) => (
            <Inline key={status} spread wrap>
              <Badge {...STATUS_LOOKS[status]} />
              <Text type="strong">{countOf(count, 'day')}</Text>
            </Inline>
          ))}
        </Card>
      </Section>
      <Section title="Timeline">
        <ChipChoice scrolls label="Kind of event" choices={KINDS} value={kind} onChange={setKind} />
        {entries.length > 0 ? (
          <Timeline bundle={bundle} entries={entries} />
        ) : (
          <EmptyState
            icon="clock"
            tone="grey"
            title="Nothing of this kind"
            detail="It will be listed here when it happens."
          />
        )}
      </Section>
    </Screen>
  );
}
