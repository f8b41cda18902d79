import type { Day } from '../days/day';
import { blocksOf, type Block } from '../ledger/blocks';
import type { Verdict } from '../ledger/refusals';
import type { Bundle, DeductionKind, Ledger, MoneyRecords, PaymentDue, Project } from '../ledger/types';
import { compare } from '../lists';
import { memoiseOn } from '../memoise';
import type { Minor } from '../money/amount';

export type DueStatus = 'unpaid' | 'partial' | 'paid' | 'overdue';

/** The status as the owner reads it: a due that was closed without payment says so. */
export type Standing = DueStatus | 'write_off' | 'waived';

/** The sums of all that has happened to a due. */
export interface Settlement {
  received: Minor;
  refunded: Minor;
  withheld: Minor;
  fees: Minor;
  writtenOff: Minor;
  waived: Minor;
  movedIn: Minor;
  movedOut: Minor;
}

/** What a due is owed. Always derived, never stored. */
export interface Account extends Settlement {
  due: PaymentDue;
  project: Project;
  balance: Minor;
  credit: Minor;
}

export interface ProjectAccounts {
  all: readonly Account[];
  /** Those with a balance. */
  open: readonly Account[];
  byId: ReadonlyMap<string, Account>;
  billed: Minor;
  received: Minor;
  balance: Minor;
  credit: Minor;
}

const DEDUCTION_FIELDS = {
  withheld_tax: 'withheld',
  fee: 'fees',
  write_off: 'writtenOff',
  waived: 'waived',
} as const satisfies Record<DeductionKind, keyof Account>;

/** What is still owed. Below 0 it is credit. */
export function netAfter(
  amount: Minor,
  { received, refunded, withheld, fees, writtenOff, waived, movedIn, movedOut }: Settlement,
): Minor {
  return amount - received + refunded - withheld - fees - writtenOff - waived - movedIn + movedOut;
}

export function tally(project: Project, dues: readonly PaymentDue[], records: MoneyRecords): ProjectAccounts {
  const byId = new Map<string, Account>();
  const all = dues.map((due) => {
    const account: Account = {
      due,
      project,
      received: 0,
      refunded: 0,
      withheld: 0,
      fees: 0,
      writtenOff: 0,
      waived: 0,
      movedIn: 0,
      movedOut: 0,
      balance: 0,
      credit: 0,
    };
    byId.set(due.id, account);
    return account;
  });

  const add = (dueId: string, field: Exclude<keyof Account, 'due' | 'project'>, amount: Minor): void => {
    const account = byId.get(dueId);
    if (account) account[field] += amount;
  };
  // Without a JIT, forEach is much quicker than an iterator, and this runs for every project at each start.
  records.receipts.forEach(({ paymentDueId, amount }) => add(paymentDueId, 'received', amount));
  records.refunds.forEach(({ paymentDueId, amount }) => add(paymentDueId, 'refunded', amount));
  records.deductions.forEach(({ paymentDueId, kind, amount }) =>
    add(paymentDueId, DEDUCTION_FIELDS[kind], amount),
  );
  records.creditMoves.forEach(({ fromDueId, toDueId, amount }) => {
    add(fromDueId, 'movedOut', amount);
    add(toDueId, 'movedIn', amount);
  });

  const open: Account[] = [];
  const totals = { all, open, byId, billed: 0, received: 0, balance: 0, credit: 0 };
  all.forEach((account) => {
    const net = netAfter(account.due.amount, account);
    if (net > 0) {
      account.balance = net;
      open.push(account);
    } else if (net < 0) {
      account.credit = -net;
    }
    totals.billed += account.due.amount;
    totals.received += account.received;
    totals.balance += account.balance;
    totals.credit += account.credit;
  });
  return totals;
}

export const accountsOf = memoiseOn((bundle: Bundle) => tally(bundle.project, bundle.dues, bundle));

const bundlesByDue = memoiseOn((block: Block) => {
  const bundles = new Map<string, Bundle>();
  for (const bundle of block) for (const { id } of bundle.dues) bundles.set(id, bundle);
  return bundles;
});

export function bundleOfDue(ledger: Ledger, dueId: string): Bundle | undefined {
  const block = blocksOf(ledger).find((candidate) => bundlesByDue(candidate).has(dueId));
  return block && bundlesByDue(block).get(dueId);
}

export function findAccount(ledger: Ledger, dueId: string | undefined): Account | undefined {
  if (dueId === undefined) return undefined;
  const bundle = bundleOfDue(ledger, dueId);
  return bundle && accountsOf(bundle).byId.get(dueId);
}

export function statusOf({ due, balance }: Account, today: Day): DueStatus {
  if (balance === 0) return 'paid';
  if (due.dueDate < today) return 'overdue';
  return balance < due.amount ? 'partial' : 'unpaid';
}

export function standingOf(account: Account, today: Day): Standing {
  if (account.balance === 0 && account.writtenOff > 0) return 'write_off';
  if (account.balance === 0 && account.waived > 0) return 'waived';
  return statusOf(account, today);
}

/** The two states that no change may leave a due in. */
export function brokenMoneyRule(account: Account): Verdict {
  if (account.refunded > account.received) return 'refundsAboveReceipts';
  return account.withheld + account.fees > account.due.amount ? 'deductionsAboveAmount' : undefined;
}

export function oldestFirst(a: Account, b: Account): number {
  return compare(a.due.dueDate, b.due.dueDate) || compare(a.due.createdAt, b.due.createdAt);
}

export function largestFirst(a: Account, b: Account): number {
  return b.balance - a.balance || oldestFirst(a, b);
}
