import type { Day } from '../days/day';
import type { Ledger, Project, ProjectStatus } from '../ledger/types';
import { compare, keepBest } from '../lists';
import { memoiseOn } from '../memoise';
import type { Minor } from '../money/amount';
import { largestFirst, type Account } from '../payments/account';
import { isOpen } from '../projects/freeLimit';
import { figuresOf } from './projectFigures';

export type DatedProject = Project & { deadline: Day };

export interface Dashboard {
  statusCounts: Record<ProjectStatus, number>;
  outstandingByStatus: Record<ProjectStatus, Minor>;
  dueCount: number;
  openCount: number;
  outstanding: Minor;
  overdue: Minor;
  overdueCount: number;
  overdueSince: Day;
  expectedInflow: Minor;
  receivedThisMonth: Minor;
  refundedThisMonth: Minor;
  credit: Minor;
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

export const dashboardOf = memoiseOn((ledger: Ledger, today: Day): Dashboard => {
  const sum: Dashboard = {
    statusCounts: noneByStatus(),
    outstandingByStatus: noneByStatus(),
    dueCount: 0,
    openCount: 0,
    outstanding: 0,
    overdue: 0,
    overdueCount: 0,
    overdueSince: today,
    expectedInflow: 0,
    receivedThisMonth: 0,
    refundedThisMonth: 0,
    credit: 0,
    nextDeadlines: [],
    missedDeadlines: [],
    largestDues: [],
  };

  for (const bundle of ledger.bundles) {
    const { project } = bundle;
    const figures = figuresOf(bundle, today);
    const { accounts } = figures;
    sum.statusCounts[project.status] += 1;
    sum.dueCount += accounts.all.length;
    sum.receivedThisMonth += figures.receivedThisMonth;
    sum.refundedThisMonth += figures.refundedThisMonth;
    sum.credit += accounts.credit;

    if (hasLiveDeadline(project)) {
      if (project.deadline < today) sum.missedDeadlines.push(project);
      else keepBest(sum.nextDeadlines, project, SHOWN, soonestFirst);
    }
    if (accounts.balance === 0) continue;

    sum.outstandingByStatus[project.status] += accounts.balance;
    sum.outstanding += accounts.balance;
    sum.openCount += accounts.open.length;
    sum.overdue += figures.overdue;
    sum.overdueCount += figures.overdueCount;
    sum.expectedInflow += figures.expectedInflow;
    if (figures.overdueSince < sum.overdueSince) sum.overdueSince = figures.overdueSince;
    if (figures.largestBalance >= (sum.largestDues[SHOWN - 1]?.balance ?? 0)) {
      for (const account of accounts.open) keepBest(sum.largestDues, account, SHOWN, largestFirst);
    }
  }
  return sum;
});
