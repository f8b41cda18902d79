import { plusDays, plusMonths, type Day } from '../days/day';
import { monthAround, yearOf, type Period } from '../days/period';
import type { Ledger } from '../ledger/types';
import { memoiseOn } from '../memoise';
import type { Minor } from '../money/amount';
import { accountsOf } from '../payments/account';

export const FLOWS = ['received', 'overdue', 'expected'] as const;
export type Flow = (typeof FLOWS)[number];

/** Refunds are listed beside the flows, but never drawn. */
export const LISTED_FLOWS = [...FLOWS, 'refunded'] as const;
type ListedFlow = (typeof LISTED_FLOWS)[number];

export type CashBar = Record<ListedFlow, Minor> & { period: Period };

export const flowsIn = (bar: CashBar): ListedFlow[] => LISTED_FLOWS.filter((flow) => bar[flow] > 0);

export interface CashView {
  /** In order, with no gaps. */
  periods: Period[];
  /** Looking ahead, all overdue money stands in today's bar. Looking at a year, it stands where it fell due. */
  gathersOverdue: boolean;
}

export function monthsView(today: Day, back: number, count: number): CashView {
  return {
    periods: Array.from({ length: count }, (_, at) => monthAround(plusMonths(today, at - back))),
    gathersOverdue: true,
  };
}

export function weeksView(today: Day, count: number): CashView {
  return {
    periods: Array.from({ length: count }, (_, at) => ({
      from: plusDays(today, 7 * at),
      to: plusDays(today, 7 * at + 6),
    })),
    gathersOverdue: true,
  };
}

export function yearView(year: number): CashView {
  return { ...monthsView(`${year}-01-01`, 0, 12), gathersOverdue: false };
}

export function cashFlow(
  ledger: Ledger,
  { periods, gathersOverdue }: CashView,
  today: Day,
): { bars: CashBar[]; total: CashBar } {
  const emptyBar = (period: Period): CashBar => ({
    period,
    received: 0,
    overdue: 0,
    expected: 0,
    refunded: 0,
  });
  const bars = periods.map(emptyBar);
  const [from = today, to = today] = [periods[0]?.from, periods.at(-1)?.to];
  const total = emptyBar({ from, to });

  const barOfDay = new Map<Day, CashBar>();
  const add = (day: Day, flow: ListedFlow, amount: Minor): void => {
    if (day < from || day > to) return;
    const bar = barOfDay.get(day) ?? (bars.find(({ period }) => day <= period.to) as CashBar);
    barOfDay.set(day, bar);
    bar[flow] += amount;
    total[flow] += amount;
  };
  for (const bundle of ledger.bundles) {
    for (const { receivedOn, amount } of bundle.receipts) add(receivedOn, 'received', amount);
    for (const { day, amount } of bundle.refunds) add(day, 'refunded', amount);
    for (const { due, balance } of accountsOf(bundle).open) {
      if (due.dueDate >= today) add(due.dueDate, 'expected', balance);
      else add(gathersOverdue ? today : due.dueDate, 'overdue', balance);
    }
  }
  return { bars, total };
}

/** This year and every other in which money moved or falls due, the latest first. */
export const activeYears = memoiseOn((ledger: Ledger, today: Day): number[] => {
  const days = new Set([today]);
  for (const { dues, receipts, refunds, deductions } of ledger.bundles) {
    for (const { dueDate } of dues) days.add(dueDate);
    for (const { receivedOn } of receipts) days.add(receivedOn);
    for (const { day } of [...refunds, ...deductions]) days.add(day);
  }
  return [...new Set([...days].map(yearOf))].sort((a, b) => b - a);
});
