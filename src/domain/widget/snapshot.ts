import { dayOf, plusDays, type Day, type Instant } from '../days/day';
import { dayFormat } from '../days/dayFormat';
import type { Ledger, WidgetMode } from '../ledger/types';
import { compare, keepBest } from '../lists';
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

export function widgetSnapshot(
  ledger: Ledger,
  { now, locale, pro }: { now: Date; locale: string; pro: boolean },
): WidgetSnapshot {
  const today = dayOf(now);
  const horizon = plusDays(today, DAYS_AHEAD);
  const fallingDue = new Map<Day, number>();
  const deadlinesByDay = new Map<Day, DatedProject[]>();
  const keyProjects: string[] = [];

  for (const bundle of ledger.bundles) {
    const { project } = bundle;
    if (project.isKey && isOpen(project.status)) keyProjects.push(project.name);
    if (hasLiveDeadline(project) && project.deadline >= today) {
      const day = project.deadline < horizon ? project.deadline : horizon;
      const ofDay = deadlinesByDay.get(day);
      if (ofDay) keepBest(ofDay, project, MOST_DEADLINES, soonestFirst);
      else deadlinesByDay.set(day, [project]);
    }
    for (const { due } of accountsOf(bundle).open) {
      if (due.dueDate >= today && due.dueDate < horizon)
        fallingDue.set(due.dueDate, (fallingDue.get(due.dueDate) ?? 0) + 1);
    }
  }

  const { outstanding, overdueCount } = dashboardOf(ledger, today);
  const days = dayFormat(locale, today);
  return {
    totalDue: outstanding,
    overdueCount,
    currency: ledger.settings.currency,
    deadlines: [...deadlinesByDay]
      .sort(([a], [b]) => compare(a, b))
      .flatMap(([, projects]) =>
        projects.map(({ name, deadline }) => ({ name, date: deadline, dateText: days.short(deadline) })),
      ),
    keyProjects: keyProjects.slice(0, MOST_KEY_PROJECTS),
    updatedAt: now.toISOString(),
    totalText: moneyFormat(locale, ledger.settings).format(outstanding),
    keyCount: keyProjects.length,
    fallingDue: [...fallingDue],
    mode: ledger.settings.widgetMode,
    pro,
    hasProjects: ledger.bundles.length > 0,
  };
}
