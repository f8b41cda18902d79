import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { plusDays } from '@/domain/days/day';
import type { Bundle, Project } from '@/domain/ledger/types';
import { isOpen } from '@/domain/projects/freeLimit';
import { paceOf } from '@/domain/projects/pace';
import { figuresOf } from '@/domain/summary/projectFigures';
import { usePalette } from '@/theme/usePalette';
import { KeyStar } from './KeyStar';
import { STATUS_LOOKS } from './looks';
import { Amount } from './ui/Amount';
import { Badge } from './ui/Badge';
import { useFormats } from './ui/formats';
import { Inline, Stack } from './ui/layout';
import { Meter } from './ui/Meter';
import { Caption, Text } from './ui/Text';
import { Touch } from './ui/Touch';
import { TwoSides } from './ui/TwoSides';

export function ProjectRow({
  bundle,
  onOpen,
}: {
  bundle: Bundle;
  onOpen(projectId: string): void;
}): ReactNode {
  const palette = usePalette();
  const { today } = useFormats();
  const { project } = bundle;
  const { accounts, overdue } = figuresOf(bundle, today);
  const isResting = project.status === 'on_hold' || project.status === 'cancelled';

  return (
    <Touch onPress={() => onOpen(project.id)} style={[styles.row, { backgroundColor: palette.card }]}>
      <TwoSides
        figures={
          <>
            <Inline gap={5}>
              <Amount
                value={accounts.balance}
                share={0.42}
                tone={overdue > 0 && overdue === accounts.balance ? 'red' : undefined}
              />
              <Caption>owed</Caption>
            </Inline>
            <Deadline project={project} />
          </>
        }
      >
        <Inline gap={5}>
          <Text type="heading" lines={1}>
            {project.name}
          </Text>
          {project.isKey && <KeyStar />}
        </Inline>
        <Caption lines={1}>{project.client ?? 'No client'}</Caption>
      </TwoSides>
      <Inline>
        <Stack align="flex-start" style={styles.badge}>
          <Badge {...STATUS_LOOKS[project.status]} />
        </Stack>
        <Stack fill>
          <Meter
            parts={[{ size: project.progress, color: isResting ? palette.grey : palette.brand }]}
            rest={100 - project.progress}
          />
        </Stack>
        <Text type="badge" align="right" style={styles.percent}>
          {project.progress}%
        </Text>
      </Inline>
    </Touch>
  );
}

function Deadline({ project }: { project: Project }): ReactNode {
  const { days, today } = useFormats();
  const { deadline } = project;
  if (!deadline) return <Caption>No deadline</Caption>;

  const pace = paceOf(project, today) ?? (isOpen(project.status) && deadline < today && 'missed');
  if (pace && pace !== 'on_track')
    return (
      <Caption>
        {days.short(deadline)} · <Caption tone="red">{pace}</Caption>
      </Caption>
    );
  const isSoon = isOpen(project.status) && deadline >= today && deadline <= plusDays(today, 7);
  return isSoon ? (
    <Caption tone="amber">{`${days.short(deadline)} · ${days.countdown(deadline)}`}</Caption>
  ) : (
    <Caption>{days.short(deadline)}</Caption>
  );
}

const styles = StyleSheet.create({
  row: { padding: 14, gap: 9, outlineOffset: -3 },
  badge: { minWidth: 104 },
  percent: { minWidth: 38, flexShrink: 0 },
});
