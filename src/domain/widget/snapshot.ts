import { dayOf, plusDays, type Day, type Instant } from '../days/day';
import { dayFormat } from '../days/dayFormat';
import { blocksOf, type Block } from '../ledger/blocks';
import type { Ledger, WidgetMode } from '../ledger/types';
import { compare, groupBy, keepBest } from '../lists';
import { memoiseByKey, memoiseOn } from '../memoise';
import type { Minor } from '../money/amount';
import { moneyFormat } from '../money/moneyFormat';
import { accountsOf } from '../payments/account';
import { isOpen } from '../projects/freeLimit';
import { dashboardOf, hasLiveDeadline, soonestFirst, type DatedProject } from '../summary/dashboard';

/** How many midnights the widget can roll over with the app shut. */
export const DAYS_AHEAD = 30;
const MOST_DEADLINES = 4;
const MOST_KEY_PROJECTS = 3;

/** All that a widget knows. It holds no more than a widget can show. */
export interface WidgetSnapshot {
  totalDue: Minor;
  overdueCount: number;
  currency: string;
  deadlines: { name: string; date: Day; dateText: string }[];
  keyProjects: string[];
  updatedAt: Instant;
  totalText: string;
  keyCount: number;
  /** How many open dues fall due on each coming day. */
  fallingDue: [Day, number][];
  mode: WidgetMode;
  pro: boolean;
  hasProjects: boolean;
}

const horizonOf = memoiseByKey((today: Day) => plusDays(today, DAYS_AHEAD));

/** Those that the widget could show on any coming day: the first few of each day, and of all the days beyond. */
function showableDeadlines(projects: readonly DatedProject[], today: Day): DatedProject[] {
  const horizon = horizonOf(today);
  return [...groupBy(projects, ({ deadline }) => (deadline < horizon ? deadline : horizon))]
    .sort(([a], [b]) => compare(a, b))
    .flatMap(([, ofDay]) => {
      const first: DatedProject[] = [];
      for (const project of ofDay) keepBest(first, project, MOST_DEADLINES, soonestFirst);
      return first;
    });
}

const outlookOf = memoiseOn((block: Block, today: Day) => {
  const horizon = horizonOf(today);
  const projects = block.map(({ project }) => project);
  return {
    keyProjects: projects.filter(({ isKey, status }) => isKey && isOpen(status)).map(({ name }) => name),
    deadlines: showableDeadlines(
      projects.filter(hasLiveDeadline).filter(({ deadline }) => deadline >= today),
      today,
    ),
    dueDates: block
      .flatMap((bundle) => accountsOf(bundle).open)
      .map(({ due }) => due.dueDate)
      .filter((day) => day >= today && day < horizon),
  };
});

export function widgetSnapshot(
  ledger: Ledger,
  { now, locale, pro }: { now: Date; locale: string; pro: boolean },
): WidgetSnapshot {
  const today = dayOf(now);
  const parts = blocksOf(ledger).map((block) => outlookOf(block, today));
  const keyProjects = parts.flatMap((part) => part.keyProjects);
  const fallingDue = groupBy(
    parts.flatMap((part) => part.dueDates),
    (day) => day,
  );
  const { outstanding, overdueCount } = dashboardOf(ledger, today);
  const days = dayFormat(locale, today);
  return {
    totalDue: outstanding,
    overdueCount,
    currency: ledger.settings.currency,
    deadlines: showableDeadlines(
      parts.flatMap((part) => part.deadlines),
      today,
    ).map(({ name, deadline }) => ({ name, date: deadline, dateText: days.short(deadline) })),
    keyProjects: keyProjects.slice(0, MOST_KEY_PROJECTS),
    updatedAt: now.toISOString(),
    totalText: moneyFormat(locale, ledger.settings).format(outstanding),
    keyCount: keyProjects.length,
    fallingDue: [...fallingDue].map(([day, dues]) => [day, dues.length]),
    mode: ledger.settings.widgetMode,
    pro,
    hasProjects: ledger.bundles.length > 0,
  };
}
