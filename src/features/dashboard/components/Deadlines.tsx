import type { ReactNode } from 'react';
import { DeadlineRow } from '@/components/DeadlineRow';
import { Group } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Tile } from '@/components/ui/Tile';
import type { DatedProject } from '@/domain/summary/dashboard';
import { countOf } from '@/domain/text/phrases';
import { useGo } from '@/flows/useGo';
import { usePalette } from '@/theme/usePalette';

const MOST_NAMED = 4;

export function Deadlines({
  next,
  missed,
}: {
  next: readonly DatedProject[];
  missed: readonly DatedProject[];
}): ReactNode {
  const go = useGo();
  const palette = usePalette();
  const list = (deadlines: 'upcoming' | 'missed') => () =>
    go.tab({ screen: 'Projects', params: { deadlines } });

  return (
    <Section
      title="Next deadlines"
      action={
        next.length > 0
          ? { label: 'See all', name: 'See all deadlines', onPress: list('upcoming') }
          : undefined
      }
    >
      <Group>
        {missed.length > 0 && (
          <Row
            icon="alarm"
            tone="red"
            ground={palette.wash.red}
            title={countOf(missed.length, 'missed deadline')}
            detail={missed
              .slice(0, MOST_NAMED)
              .map(({ name }) => name)
              .join(', ')}
            lines={1}
            onPress={list('missed')}
          />
        )}
        {next.map((project) => (
          <DeadlineRow key={project.id} {...project} onPress={() => go.project(project.id)} />
        ))}
        {next.length === 0 && (
          <Row
            leading={<Tile icon="calendar" tone="grey" />}
            title="No deadlines ahead"
            detail="Give a project a deadline to be reminded of it."
          />
        )}
      </Group>
    </Section>
  );
}
