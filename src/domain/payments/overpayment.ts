import { bundlesSharingMoney } from '../clients/clientKey';
import type { Context } from '../ledger/command';
import type { Overpayment } from '../ledger/questions';
import type { Ledger, Project, Receipt } from '../ledger/types';
import { compare, withoutRecord, withRecord } from '../lists';
import { totalOf, type Minor } from '../money/amount';
import { accountsOf, oldestFirst, type Account } from './account';
import type { Draft } from './Draft';

/** Credit that a change would add to a due. */
export interface Excess {
  dueId: string;
  amount: Minor;
  /** The receipt that brought it, which is the first to give it up. */
  receiptId?: string;
}

/** The open dues that money for this project may go to, oldest first. */
export function openDuesOfClient(ledger: Ledger, project: Project): Account[] {
  return bundlesSharingMoney(ledger, project)
    .flatMap((bundle) => accountsOf(bundle).open)
    .sort(oldestFirst);
}

export function raiseDues(draft: Draft, excesses: readonly Excess[]): void {
  for (const { dueId, amount, receiptId } of excesses) {
    const records = draft.open(dueId);
    records.due = { ...records.due, amount: records.due.amount + amount };
    records.receipts = records.receipts.map((receipt) =>
      receipt.id === receiptId ? { ...receipt, setDueAmount: true } : receipt,
    );
  }
}

/** Turns the excess into shares of a lump sum on the client's other open dues. */
export function spreadExcesses(
  draft: Draft,
  excesses: readonly Excess[],
  context: Context,
): Overpayment['spread'] {
  const reached = new Set<string>();
  let unplaced = 0;
  for (const excess of excesses) {
    let left = excess.amount;
    for (const { due } of openDuesOfClient(draft.toLedger(), draft.account(excess.dueId).project)) {
      if (left === 0) break;
      const share = Math.min(left, draft.account(due.id).balance);
      moveCash(draft, excess, due.id, share, context);
      reached.add(due.id);
      left -= share;
    }
    unplaced += left;
  }
  return { onto: [...reached].map((dueId) => draft.account(dueId)), left: unplaced };
}

function moveCash(draft: Draft, from: Excess, toDueId: string, amount: Minor, context: Context): void {
  const source = draft.open(from.dueId);
  const target = draft.open(toDueId);
  const isCause = (receipt: Receipt): number => Number(receipt.id === from.receiptId);
  const givers = source.receipts
    .slice()
    .reverse()
    .sort((a, b) => isCause(b) - isCause(a) || compare(b.receivedOn, a.receivedOn));

  let left = amount;
  for (const giver of givers) {
    if (left === 0) break;
    const taken = Math.min(left, giver.amount);
    left -= taken;

    const splitId = giver.splitId ?? context.newId();
    const share = target.receipts.find((receipt) => receipt.splitId === splitId) ?? {
      ...giver,
      id: context.newId(),
      paymentDueId: toDueId,
      splitId,
      amount: 0,
    };
    target.receipts = withRecord(target.receipts, { ...share, amount: share.amount + taken });

    if (taken < giver.amount) {
      source.receipts = withRecord(source.receipts, { ...giver, splitId, amount: giver.amount - taken });
    } else {
      // Tax or a fee entered with an emptied receipt still settles this due.
      source.receipts = withoutRecord(source.receipts, giver.id);
      source.deductions = source.deductions.map((deduction) =>
        deduction.receiptId === giver.id ? { ...deduction, receiptId: undefined } : deduction,
      );
    }
  }
}

/** Tries the choices out for the confirmation, which spends the draft. */
export function describeOverpayment(
  draft: Draft,
  excesses: readonly Excess[],
  cause: Overpayment['cause'],
  context: Context,
): Overpayment {
  const dues = excesses.map(({ dueId, amount }) => {
    const account = draft.account(dueId);
    return { account, raisedTo: account.due.amount + amount };
  });
  return { excess: totalOf(excesses), cause, dues, spread: spreadExcesses(draft, excesses, context) };
}
