import { plusDays, type Day } from '../days/day';
import { isWithin } from '../days/period';
import type { Bundle, Ledger } from '../ledger/types';
import { compare, groupBy } from '../lists';
import { memoiseOn } from '../memoise';
import { sumOf, type Minor } from '../money/amount';
import { matcherFor } from '../text/searchText';
import { accountsOf, oldestFirst, type Account } from './account';
import { bundlesMatching, dueSearchText, type PaymentFilter } from './paymentFilter';

export interface DuesBySegment {
  due: Account[];
  overdue: Account[];
  paid: Account[];
}

const AGES = [
  { title: 'Over 90 days', from: 91 },
  { title: '61–90 days', from: 61 },
  { title: '31–60 days', from: 31 },
  { title: '1–30 days', from: 1 },
];

export function selectDues(ledger: Ledger, filter: PaymentFilter, today: Day): DuesBySegment {
  const matches = matcherFor(filter.query ?? '');
  const found: DuesBySegment = { due: [], overdue: [], paid: [] };
  for (const bundle of bundlesMatching(ledger, filter)) {
    for (const account of accountsOf(bundle).all) {
      const { dueDate } = account.due;
      if (!isWithin(dueDate, filter.period) || (matches && !matches(dueSearchText(account)))) continue;
      (account.balance === 0 ? found.paid : dueDate < today ? found.overdue : found.due).push(account);
    }
  }
  return found;
}

export function balanceOf(accounts: readonly Account[]): Minor {
  return sumOf(accounts, ({ balance }) => balance);
}

/** Groups rows under the first day of their month. */
export function byMonth<Row>(
  rows: readonly Row[],
  dayOfRow: (row: Row) => Day,
  order: 'oldestFirst' | 'newestFirst',
): [Day, Row[]][] {
  const direction = order === 'oldestFirst' ? 1 : -1;
  // Sorting the days rather than the rows keeps this linear: a ledger has far fewer days than rows.
  const days = [...groupBy(rows, dayOfRow)].sort(([a], [b]) => direction * compare(a, b));
  return [...groupBy(days, ([day]) => `${day.slice(0, 7)}-01`)].map(([month, ofMonth]) => [
    month,
    ([] as Row[]).concat(...ofMonth.map(([, ofDay]) => (direction < 0 ? ofDay.reverse() : ofDay))),
  ]);
}

/** Groups overdue dues by how late they are, the latest to fall due first. */
export function byAge(overdue: readonly Account[], today: Day): [string, Account[]][] {
  const bands = AGES.map(({ title, from }) => ({ title, latest: plusDays(today, -from) }));
  const sorted = byMonth(overdue, ({ due }) => due.dueDate, 'newestFirst').flatMap(([, rows]) => rows);
  return [...groupBy(sorted, ({ due }) => bands.find(({ latest }) => due.dueDate <= latest)?.title ?? '')];
}

/** Open dues first, the soonest on top; then the settled ones, the latest on top. */
export function openFirst(a: Account, b: Account): number {
  const isOpen = a.balance > 0;
  if (isOpen !== b.balance > 0) return isOpen ? -1 : 1;
  return isOpen ? oldestFirst(a, b) : oldestFirst(b, a);
}

export const duesOfProject = memoiseOn((bundle: Bundle) => accountsOf(bundle).all.slice().sort(openFirst));

/** The due that money is most likely for: a project's oldest open one, or the only one open at all. */
export function likelyDue(ledger: Ledger, projectId: string | undefined): Account | undefined {
  const open = bundlesMatching(ledger, { projectId }).flatMap((bundle) => accountsOf(bundle).open);
  return projectId || open.length === 1 ? open.sort(oldestFirst)[0] : undefined;
}
