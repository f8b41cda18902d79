import type { Context } from '../ledger/command';
import type { Question } from '../ledger/questions';
import type { Draft } from './Draft';
import type { Payment } from './payment';

/**
 * A due that was made or raised to match a receipt would turn into debt when that receipt is corrected.
 * This asks whether the due should follow, and once the owner agrees, lowers or removes it.
 */
export function correctMatchedDues(
  draft: Draft,
  earlier: Payment | undefined,
  { consent }: Context,
): Question | undefined {
  for (const { receipt, account: before } of earlier?.shares ?? []) {
    const { due, balance } = draft.account(before.due.id);
    const amount = due.amount - balance;
    const { receipts, deductions, refunds, creditMoves } = draft.open(due.id);
    const isLeftEmpty =
      due.createdAt === receipt.createdAt &&
      [receipts, deductions, refunds, creditMoves].every((list) => list.length === 0);
    if (!receipt.setDueAmount || before.balance > 0 || balance === 0 || (amount <= 0 && !isLeftEmpty))
      continue;

    if (consent.matchDue === undefined) return { kind: 'matchDue', due, amount };
    if (!consent.matchDue) continue;
    if (isLeftEmpty) draft.remove(due.id);
    else draft.open(due.id).due = { ...due, amount };
  }
  return undefined;
}
