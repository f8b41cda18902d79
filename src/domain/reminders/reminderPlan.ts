import { dateOf, dayOf, plusDays, type Day } from '../days/day';
import { blocksOf, type Block } from '../ledger/blocks';
import type { Reminder } from '../ledger/document';
import type { Bundle, Ledger, PaymentDue, Project } from '../ledger/types';
import { compare, keepBest } from '../lists';
import { memoiseByKey, memoiseOn } from '../memoise';
import { accountsOf } from '../payments/account';
import { hasLiveDeadline } from '../summary/dashboard';

const REMINDER_HOUR = 9;

/** iOS keeps 64 pending notifications and drops the rest without a word. */
const MOST_PENDING = 60;

/** A reason to notify on a day. An overdue alert has a due, and an offset of −1. */
interface Cause {
  key: string;
  day: Day;
  offsetDays: number;
  project: Project;
  due?: PaymentDue;
}

export interface Notice {
  reminder: Reminder;
  title: string;
  body: string;
}

export interface ReminderPlan {
  /** What must be pending on the device. */
  notices: Notice[];
  /** The Reminder ids whose time has come but whose cause stands. If still pending, they are left alone. */
  standing: Set<string>;
}

const shifted = memoiseByKey(plusDays);
const soonest = (a: Cause, b: Cause): number => compare(a.key, b.key);

const causesOf = memoiseOn((bundle: Bundle, today: Day): Cause[] => {
  const { project } = bundle;
  const causes: Cause[] = [];
  if (project.status === 'cancelled') return causes;

  const add = (from: Day, offsetDays: number, due?: PaymentDue): void => {
    const day = shifted(from, -offsetDays);
    if (day >= today)
      causes.push({
        key: `${day}/${due ? `due/${due.id}` : `project/${project.id}`}`,
        day,
        offsetDays,
        project,
        due,
      });
  };
  if (hasLiveDeadline(project))
    for (const offset of new Set(project.reminderOffsetsDays)) add(project.deadline, offset);
  for (const { due } of accountsOf(bundle).open) add(due.dueDate, -1, due);
  return causes.sort(soonest);
});

const causesIn = memoiseOn((block: Block, today: Day) =>
  block.flatMap((bundle) => causesOf(bundle, today)).sort(soonest),
);

/** The first day whose reminders are still ahead. */
export function firstReminderDay(now: Date): Day {
  const today = dayOf(now);
  return dateOf(today, REMINDER_HOUR) > now ? today : plusDays(today, 1);
}

export function nextReminderDay(bundle: Bundle, today: Day, firstDay: Day): Day | undefined {
  return causesOf(bundle, today).find(({ day, due }) => !due && day >= firstDay)?.day;
}

/** `fired` holds the ids of Reminders that have gone off, which a flight west must not bring back. */
export function planReminders(ledger: Ledger, now: Date, fired: ReadonlySet<string>): ReminderPlan {
  const today = dayOf(now);
  const firstDay = firstReminderDay(now);
  const ahead: Cause[] = [];
  const standing = new Set<string>();

  for (const block of blocksOf(ledger)) {
    for (const cause of causesIn(block, today)) {
      if (cause.day < firstDay || fired.has(cause.key)) standing.add(cause.key);
      else if (cause.day > (ahead[MOST_PENDING - 1]?.day ?? cause.day)) break;
      else keepBest(ahead, cause, MOST_PENDING, soonest);
    }
  }
  const timeOn = memoiseByKey((day: Day) => dateOf(day, REMINDER_HOUR).toISOString());
  return { notices: ahead.map((cause) => noticeOf(cause, timeOn(cause.day))), standing };
}

function noticeOf({ key, offsetDays, project, due }: Cause, fireAt: string): Notice {
  const reminder = {
    id: key,
    projectId: project.id,
    paymentDueId: due?.id,
    fireAt,
    osNotificationId: `${fireAt}/${key}`,
    offsetDays,
  };
  const forClient = project.client ? ` for ${project.client}` : '';
  if (due)
    return {
      reminder,
      title: `Payment overdue: ${due.label}`,
      body: `${project.name}${forClient}. It was due yesterday.`,
    };
  const when = ['today', 'tomorrow'][offsetDays] ?? `in ${offsetDays} days`;
  return { reminder, title: project.name, body: `The deadline${forClient} is ${when}.` };
}

export interface NotificationId {
  reminderId: string;
  subject: 'project' | 'due';
  recordId: string;
}

/** A notification's id is its fire time, its day and the record that it is about. */
export function readNotificationId(id: string): NotificationId | undefined {
  const [, reminderId, subject, recordId] = /^[^/]+\/([^/]+\/(project|due)\/([^]+))$/.exec(id) ?? [];
  return reminderId && recordId
    ? { reminderId, subject: subject === 'due' ? 'due' : 'project', recordId }
    : undefined;
}
