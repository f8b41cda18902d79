import type { Bundle, MoneyRecords, PaymentDue } from '../ledger/types';
import { groupBy } from '../lists';
import { memoiseOn } from '../memoise';

/** One due with the records that bear on it. */
export interface DueRecords extends MoneyRecords {
  due: PaymentDue;
}

const recordsByDue = memoiseOn((bundle: Bundle) => {
  const dueIdOf = (record: { paymentDueId: string }): string => record.paymentDueId;
  const moveEnds = bundle.creditMoves.flatMap((move) =>
    [move.fromDueId, move.toDueId].map((paymentDueId) => ({ paymentDueId, move })),
  );
  return {
    receipts: groupBy(bundle.receipts, dueIdOf),
    deductions: groupBy(bundle.deductions, dueIdOf),
    refunds: groupBy(bundle.refunds, dueIdOf),
    moveEnds: groupBy(moveEnds, dueIdOf),
  };
});

export function recordsOf(bundle: Bundle, due: PaymentDue): DueRecords {
  const { receipts, deductions, refunds, moveEnds } = recordsByDue(bundle);
  return {
    due,
    receipts: receipts.get(due.id) ?? [],
    deductions: deductions.get(due.id) ?? [],
    refunds: refunds.get(due.id) ?? [],
    creditMoves: moveEnds.get(due.id)?.map(({ move }) => move) ?? [],
  };
}
