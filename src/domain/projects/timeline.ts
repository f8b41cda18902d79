import { dayAt, daysBetween, type Day, type Instant } from '../days/day';
import type {
  Bundle,
  DeadlineChange,
  Milestone,
  ProgressChange,
  ProjectStatus,
  Receipt,
  Refund,
  StatusChange,
} from '../ledger/types';
import { compare } from '../lists';
import { memoiseOn } from '../memoise';
import { accountsOf } from '../payments/account';

/** A status change with the days that the project then spent in that status. */
export interface Spell {
  change: StatusChange;
  days: number;
  isCurrent: boolean;
}

export type TimelineEntry = { id: string; day: Day; at: Instant } & (
  | ({ kind: 'status' } & Spell)
  | { kind: 'progress'; change: ProgressChange }
  | { kind: 'milestone'; milestone: Milestone }
  | { kind: 'deadline'; change: DeadlineChange }
  | { kind: 'receipt'; receipt: Receipt; label: string }
  | { kind: 'refund'; refund: Refund; label: string }
);

function spellsOf({ statusChanges }: Bundle, today: Day): Spell[] {
  return statusChanges.map((change, at) => {
    const next = statusChanges[at + 1];
    return {
      change,
      isCurrent: !next,
      days: Math.max(daysBetween(dayAt(change.at), next ? dayAt(next.at) : today), 0),
    };
  });
}

/** Everything that happened to a project, newest first. */
export const timelineOf = memoiseOn((bundle: Bundle, today: Day): TimelineEntry[] => {
  const labelOf = ({ paymentDueId }: Receipt | Refund): string =>
    accountsOf(bundle).byId.get(paymentDueId)?.due.label ?? '';
  const stamp = (id: string, at: Instant, day = dayAt(at)): { id: string; day: Day; at: Instant } => ({
    id,
    at,
    day,
  });
  const entries: TimelineEntry[] = [
    ...bundle.milestones.flatMap((milestone) =>
      milestone.doneAt
        ? [{ kind: 'milestone' as const, milestone, ...stamp(milestone.id, milestone.doneAt) }]
        : [],
    ),
    ...bundle.progressChanges.map((change) => ({
      kind: 'progress' as const,
      change,
      ...stamp(change.id, change.at, change.day),
    })),
    ...bundle.deadlineChanges.map((change) => ({
      kind: 'deadline' as const,
      change,
      ...stamp(change.id, change.at),
    })),
    ...spellsOf(bundle, today).map((spell) => ({
      kind: 'status' as const,
      ...spell,
      ...stamp(spell.change.id, spell.change.at),
    })),
    ...bundle.receipts.map((receipt) => ({
      kind: 'receipt' as const,
      receipt,
      label: labelOf(receipt),
      ...stamp(receipt.id, receipt.createdAt, receipt.receivedOn),
    })),
    ...bundle.refunds.map((refund) => ({
      kind: 'refund' as const,
      refund,
      label: labelOf(refund),
      ...stamp(refund.id, refund.createdAt, refund.day),
    })),
  ];
  const isCreation = (entry: TimelineEntry): number => Number(entry.kind === 'status' && !entry.change.from);
  return entries
    .reverse()
    .sort((a, b) => compare(b.day, a.day) || isCreation(a) - isCreation(b) || compare(b.at, a.at));
});

/** The latest few entries, and always the one for the current status. */
export function latestEntries(timeline: readonly TimelineEntry[], count: number): TimelineEntry[] {
  return timeline.filter((entry, at) => at < count || (entry.kind === 'status' && entry.isCurrent));
}

export function daysByStatus(bundle: Bundle, today: Day): [ProjectStatus, number][] {
  const totals = new Map<ProjectStatus, number>();
  for (const { change, days } of spellsOf(bundle, today))
    totals.set(change.to, (totals.get(change.to) ?? 0) + days);
  return [...totals];
}
