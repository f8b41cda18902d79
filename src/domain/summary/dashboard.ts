import type { Day } from '../days/day';
import { blocksOf, type Block } from '../ledger/blocks';
import { PROJECT_STATUSES, type Ledger, type Project, type ProjectStatus } from '../ledger/types';
import { compare, keepBest } from '../lists';
import { memoiseOn } from '../memoise';
import type { Minor } from '../money/amount';
import { largestFirst, type Account } from '../payments/account';
import { isOpen } from '../projects/freeLimit';
import { figuresOf } from './projectFigures';

export type DatedProject = Project & { deadline: Day };

const SUMS = [
  'dueCount',
  'openCount',
  'outstanding',
  'overdue',
  'overdueCount',
  'expectedInflow',
  'receivedThisMonth',
  'refundedThisMonth',
  'credit',
] as const;

export interface Dashboard extends Record<(typeof SUMS)[number], number> {
  statusCounts: Record<ProjectStatus, number>;
  outstandingByStatus: Record<ProjectStatus, Minor>;
  overdueSince: Day;
  nextDeadlines: DatedProject[];
  missedDeadlines: DatedProject[];
  largestDues: Account[];
}

const SHOWN = 3;

export function hasLiveDeadline(project: Project): project is DatedProject {
  return project.deadline !== undefined && isOpen(project.status);
}

export function soonestFirst(a: DatedProject, b: DatedProject): number {
  return compare(a.deadline, b.deadline) || compare(a.name, b.name);
}

export const noneByStatus = (): Record<ProjectStatus, number> => ({
  awarded: 0,
  pipeline: 0,
  on_hold: 0,
  completed: 0,
  cancelled: 0,
});

function addedUp(
  parts: readonly Pick<Dashboard, (typeof SUMS)[number] | 'overdueSince'>[],
  today: Day,
): Dashboard {
  const sums = Object.fromEntries(
    SUMS.map((name) => [name, parts.reduce((sum, part) => sum + part[name], 0)]),
  );
  return {
    ...(sums as Record<(typeof SUMS)[number], number>),
    overdueSince: parts.reduce((day, { overdueSince }) => (overdueSince < day ? overdueSince : day), today),
    statusCounts: noneByStatus(),
    outstandingByStatus: noneByStatus(),
    nextDeadlines: [],
    missedDeadlines: [],
    largestDues: [],
  };
}

const dashboardOfBlock = memoiseOn((block: Block, today: Day): Dashboard => {
  const sum = addedUp(
    block.map((bundle) => figuresOf(bundle, today)),
    today,
  );
  for (const bundle of block) {
    const { project } = bundle;
    const { accounts, largestBalance } = figuresOf(bundle, today);
    sum.statusCounts[project.status] += 1;
    sum.outstandingByStatus[project.status] += accounts.balance;
    if (hasLiveDeadline(project)) {
      if (project.deadline < today) sum.missedDeadlines.push(project);
      else keepBest(sum.nextDeadlines, project, SHOWN, soonestFirst);
    }
    if (largestBalance >= (sum.largestDues[SHOWN - 1]?.balance ?? 0)) {
      for (const account of accounts.open) keepBest(sum.largestDues, account, SHOWN, largestFirst);
    }
  }
  return sum;
});

export const dashboardOf = memoiseOn((ledger: Ledger, today: Day): Dashboard => {
  const parts = blocksOf(ledger).map((block) => dashboardOfBlock(block, today));
  const sum = addedUp(parts, today);
  for (const part of parts) {
    for (const status of PROJECT_STATUSES) {
      sum.statusCounts[status] += part.statusCounts[status];
      sum.outstandingByStatus[status] += part.outstandingByStatus[status];
    }
    for (const project of part.nextDeadlines) keepBest(sum.nextDeadlines, project, SHOWN, soonestFirst);
    for (const account of part.largestDues) keepBest(sum.largestDues, account, SHOWN, largestFirst);
    sum.missedDeadlines.push(...part.missedDeadlines);
  }
  return sum;
});
