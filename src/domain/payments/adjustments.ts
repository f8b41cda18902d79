import type { Day } from '../days/day';
import { ask, refuse, type Command, type Context } from '../ledger/command';
import { amountInRange, dayHasCome, unless } from '../ledger/refusals';
import type { Deduction, DeductionKind } from '../ledger/types';
import type { Minor } from '../money/amount';
import { findAccount } from './account';
import { conclude } from './conclude';
import { Draft } from './Draft';

export interface AdjustmentInput {
  dueId: string;
  amount: Minor;
  day: Day;
}

export function addDeduction(
  draft: Draft,
  deduction: Omit<Deduction, 'id' | 'createdAt'>,
  context: Context,
): void {
  const records = draft.open(deduction.paymentDueId);
  records.deductions = [...records.deductions, { id: context.newId(), ...deduction, createdAt: context.now }];
}

/** Closes part of a balance that will never arrive as cash. */
export function deduct({ dueId, amount, day, kind }: AdjustmentInput & { kind: DeductionKind }): Command {
  return (ledger, context) => {
    const account = findAccount(ledger, dueId);
    if (!account) return refuse('missing');
    const invalid =
      amountInRange(amount, ledger) ??
      dayHasCome(day, context.today) ??
      unless(amount <= account.balance, 'aboveBalance');
    if (invalid) return refuse(invalid);

    const draft = new Draft(ledger);
    addDeduction(draft, { paymentDueId: dueId, kind, amount, day }, context);
    return conclude(draft, context);
  };
}

export function refund({ dueId, amount, day }: AdjustmentInput): Command {
  return (ledger, context) => {
    const account = findAccount(ledger, dueId);
    if (!account) return refuse('missing');
    const invalid =
      amountInRange(amount, ledger) ??
      dayHasCome(day, context.today) ??
      unless(amount <= account.received - account.refunded, 'refundsAboveReceipts');
    if (invalid) return refuse(invalid);

    // Credit that was moved out comes back first, so only the rest reopens the due.
    const reopened = amount - account.credit - account.movedOut;
    const { stillOwed } = context.consent;
    if (reopened > 0 && stillOwed === undefined)
      return ask({ kind: 'stillOwed', amount: reopened, label: account.due.label });

    const draft = new Draft(ledger);
    const records = draft.open(dueId);
    const refundId = context.newId();
    records.refunds = [
      ...records.refunds,
      { id: refundId, paymentDueId: dueId, amount, day, createdAt: context.now },
    ];
    if (reopened > 0 && !stillOwed)
      addDeduction(draft, { paymentDueId: dueId, kind: 'waived', amount: reopened, day, refundId }, context);
    return conclude(draft, context);
  };
}

/** Removes a deduction, a credit move, or a refund with its waiver. */
export function removeAdjustment(dueId: string, id: string): Command {
  return changeAdjustment(dueId, id, { amount: 0 });
}

export function redateAdjustment(dueId: string, id: string, day: Day): Command {
  return (ledger, context) => {
    const invalid = dayHasCome(day, context.today);
    return invalid ? refuse(invalid) : changeAdjustment(dueId, id, { day })(ledger, context);
  };
}

function changeAdjustment(dueId: string, id: string, change: { amount: 0 } | { day: Day }): Command {
  return (ledger, context) => {
    if (!findAccount(ledger, dueId)) return refuse('missing');
    const draft = new Draft(ledger);
    const records = draft.open(dueId);
    if (
      ![...records.deductions, ...records.refunds, ...records.creditMoves].some((record) => record.id === id)
    )
      return refuse('missing');

    const changed = <Item extends { id: string; amount: Minor; refundId?: string }>(
      items: readonly Item[],
    ): Item[] =>
      items
        .map((item) => (item.id === id || item.refundId === id ? { ...item, ...change } : item))
        .filter(({ amount }) => amount > 0);
    records.deductions = changed(records.deductions);
    records.refunds = changed(records.refunds);
    const move = records.creditMoves.find((record) => record.id === id);
    if (move) draft.putMove({ ...move, ...change });
    return conclude(draft, context);
  };
}
