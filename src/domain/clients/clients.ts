import { daysBetween, type Day } from '../days/day';
import { isWithin, wholeYear, yearOf } from '../days/period';
import { accept, ask, refuse, type Command } from '../ledger/command';
import { lineFits, unless, type Verdict } from '../ledger/refusals';
import type { Bundle, Ledger } from '../ledger/types';
import { compare, groupBy } from '../lists';
import { memoiseOn } from '../memoise';
import { sumOf, type Minor } from '../money/amount';
import { accountsOf } from '../payments/account';
import { recordsOf } from '../payments/dueRecords';
import { figuresOf } from '../summary/projectFigures';
import { tidy } from '../text/searchText';
import { clientKey, clientKeyOf } from './clientKey';

/** Not a record: a client is the projects that share a name. */
export interface Client {
  key: string;
  name: string;
  bundles: readonly Bundle[];
  openCount: number;
  outstanding: Minor;
  overdue: Minor;
  credit: Minor;
}

/** Those who owe the most come first. */
export const clientsOf = memoiseOn((ledger: Ledger, today: Day): Client[] =>
  [...groupBy(ledger.bundles, ({ project }) => clientKeyOf(project))]
    .filter(([key]) => key !== '')
    .map(([key, bundles]) => ({
      key,
      name: bundles.at(-1)?.project.client ?? '',
      bundles,
      openCount: sumOf(bundles, (bundle) => accountsOf(bundle).open.length),
      outstanding: sumOf(bundles, (bundle) => accountsOf(bundle).balance),
      overdue: sumOf(bundles, (bundle) => figuresOf(bundle, today).overdue),
      credit: sumOf(bundles, (bundle) => accountsOf(bundle).credit),
    }))
    .sort((a, b) => b.outstanding - a.outstanding || compare(a.key, b.key)),
);

export function findClient(ledger: Ledger, name: string, today: Day): Client | undefined {
  const wanted = clientKey(name);
  return clientsOf(ledger, today).find(({ key }) => key === wanted);
}

export function receivedThisYear({ bundles }: Client, today: Day): Minor {
  const year = wholeYear(yearOf(today));
  return sumOf(bundles, ({ receipts }) =>
    sumOf(receipts, ({ receivedOn, amount }) => (isWithin(receivedOn, year) ? amount : 0)),
  );
}

/** For each due that was paid off, the days from its due date to its last receipt. Early counts as 0. */
function daysLate({ bundles }: Client): number[] {
  return bundles.flatMap((bundle) =>
    accountsOf(bundle).all.flatMap(({ due, balance, writtenOff, waived }) => {
      const paidOn = recordsOf(bundle, due)
        .receipts.map(({ receivedOn }) => receivedOn)
        .sort()
        .at(-1);
      return paidOn && balance + writtenOff + waived === 0
        ? [Math.max(daysBetween(due.dueDate, paidOn), 0)]
        : [];
    }),
  );
}

/** The median, so that one bad month does not define a client. */
export const usualDaysLate = memoiseOn((client: Client): number | undefined => {
  const sorted = daysLate(client).sort((a, b) => a - b);
  const [low, high] = [sorted[Math.floor((sorted.length - 1) / 2)], sorted[Math.floor(sorted.length / 2)]];
  return low === undefined || high === undefined ? undefined : Math.round((low + high) / 2);
});

export function clientNameIsValid(name: string): Verdict {
  return unless(tidy(name) !== '', 'nameMissing') ?? lineFits(tidy(name));
}

/** Renames a client on every project. Taking another client's name merges the two. */
export function renameClient(from: string, to: string): Command {
  return (ledger, context) => {
    const name = tidy(to);
    const client = findClient(ledger, from, context.today);
    const invalid = clientNameIsValid(name);
    if (!client || invalid) return refuse(invalid ?? 'missing');

    const other = findClient(ledger, name, context.today);
    if (other && other !== client && !context.consent.mergeClients)
      return ask({
        kind: 'mergeClients',
        from: client.name,
        into: name,
        projects: client.bundles.length + other.bundles.length,
      });

    const renamed = new Set([...client.bundles, ...(other?.bundles ?? [])]);
    const rename = (bundle: Bundle): Bundle => ({
      ...bundle,
      project: { ...bundle.project, client: name, updatedAt: context.now },
    });
    return accept({
      ...ledger,
      bundles: ledger.bundles.map((bundle) => (renamed.has(bundle) ? rename(bundle) : bundle)),
    });
  };
}
