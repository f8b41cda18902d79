import type { ReactNode } from 'react';
import { KeyStar } from '@/components/KeyStar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useFormats } from '@/components/ui/formats';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { daysBetween } from '@/domain/days/day';
import type { Bundle, Project } from '@/domain/ledger/types';
import { paceOf } from '@/domain/projects/pace';
import { nextReminderDay } from '@/domain/reminders/reminderPlan';
import { hasLiveDeadline } from '@/domain/summary/dashboard';
import { countOf } from '@/domain/text/phrases';
import { useGo } from '@/flows/useGo';
import { useStored } from '@/store/hooks';
import { useRoom } from '@/theme/useRoom';
import { updateProgress } from './ProgressSheet';
import { ScheduleBar } from './ScheduleBar';
import { StatusMenu } from './StatusMenu';

const PACES = {
  late: { label: 'Late', tone: 'red' },
  behind: { label: 'Behind', tone: 'red' },
  on_track: { label: 'On track', tone: 'green' },
} as const;

/** About as many letters as the header's two lines hold on the narrowest phone. */
const FITS_HEADER = 30;

export function ProgressCard({ bundle }: { bundle: Bundle }): ReactNode {
  const go = useGo();
  const { isCramped } = useRoom();
  const { project } = bundle;
  const { client } = project;

  return (
    <Card isLead gap={6} style={{ paddingTop: 12 }}>
      {project.name.length > FITS_HEADER && (
        <Text type="heading" style={{ paddingTop: 6 }}>
          {project.name}
        </Text>
      )}
      <Inline spread wrap={isCramped}>
        <Inline gap={6} style={{ flexShrink: 1 }}>
          {client ? (
            <Touch
              aria-label={`Client: ${client}`}
              onPress={() => go.to('ClientDetail', { name: client })}
              style={{ flexShrink: 1 }}
            >
              <Text type="heading" lines={2}>
                {client}
              </Text>
            </Touch>
          ) : (
            <Text tone="grey">No client</Text>
          )}
          {project.isKey && <KeyStar />}
        </Inline>
        <StatusMenu project={project} />
      </Inline>
      <Inline wrap style={{ alignItems: 'baseline' }}>
        <Text type="hero">{project.progress}%</Text>
        <Pace project={project} />
      </Inline>
      <ScheduleBar project={project} />
      {project.notes ? (
        <Text tone="grey" selectable style={{ paddingVertical: 4 }}>
          {project.notes}
        </Text>
      ) : null}
      <Inline spread wrap style={{ rowGap: 8 }}>
        <Stack style={{ flexGrow: 1, flexBasis: isCramped ? '100%' : 100 }}>
          <NextReminder bundle={bundle} />
        </Stack>
        <Button isSmall look="inset" label="Update progress" onPress={() => updateProgress(project)} />
      </Inline>
    </Card>
  );
}

function Pace({ project }: { project: Project }): ReactNode {
  const { today } = useFormats();
  if (!hasLiveDeadline(project)) return null;
  const pace = paceOf(project, today);
  const left = daysBetween(today, project.deadline);
  return (
    <Caption>
      {pace && (
        <>
          <Caption tone={PACES[pace].tone}>{PACES[pace].label}</Caption>
          {' · '}
        </>
      )}
      {left === 0
        ? 'Due today'
        : left > 0
          ? `${countOf(left, 'day')} left`
          : `${countOf(-left, 'day')} past the deadline`}
    </Caption>
  );
}

function NextReminder({ bundle }: { bundle: Bundle }): ReactNode {
  const { days, today } = useFormats();
  const firstDay = useStored((state) => state.remindersFrom);
  const isAllowed = useStored((state) => state.permission === 'granted');
  if (!hasLiveDeadline(bundle.project)) return null;

  const day = nextReminderDay(bundle, today, firstDay);
  const text = !day
    ? 'No reminders to come'
    : isAllowed
      ? `Next reminder ${days.short(day)}`
      : 'Reminders are off on this device';
  return (
    <Inline gap={6}>
      <Icon name={day && isAllowed ? 'bell' : 'bellOff'} size={16} tone="grey" />
      <Caption>{text}</Caption>
    </Inline>
  );
}
