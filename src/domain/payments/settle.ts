import type { Day } from '../days/day';
import type { KnockOn } from '../ledger/questions';
import type { Deduction } from '../ledger/types';
import { compare, withoutRecord, withRecord } from '../lists';
import type { Minor } from '../money/amount';
import type { Draft } from './Draft';

function isForgiven({ kind }: Deduction): boolean {
  return kind === 'write_off' || kind === 'waived';
}

/**
 * The step that ends every change. First a due with a balance takes back the credit that it moved out.
 * Then a due with an excess shrinks its write-offs and waivers, and next returns the credit moved in.
 */
export function settle(draft: Draft): void {
  // Both lists grow while they are walked: shrinking a move unsettles the due at its other end.
  const mayOwe = draft.openedIds();
  for (const dueId of mayOwe) {
    const movedOut = draft.open(dueId).creditMoves.filter((move) => move.fromDueId === dueId);
    shrinkNewestFirst(movedOut, draft.account(dueId).balance, (move) => {
      draft.putMove(move);
      mayOwe.push(move.toDueId);
    });
  }

  const mayExceed = draft.openedIds();
  for (const dueId of mayExceed) {
    const records = draft.open(dueId);
    const excess = shrinkNewestFirst(
      records.deductions.filter(isForgiven),
      draft.account(dueId).credit,
      (deduction) => {
        records.deductions =
          deduction.amount > 0
            ? withRecord(records.deductions, deduction)
            : withoutRecord(records.deductions, deduction.id);
      },
    );
    const movedIn = records.creditMoves.filter((move) => move.toDueId === dueId);
    shrinkNewestFirst(movedIn, excess, (move) => {
      draft.putMove(move);
      mayExceed.push(move.fromDueId);
    });
  }
}

/** Takes up to `amount` off the records, and returns what they could not give. */
function shrinkNewestFirst<Item extends { amount: Minor; day: Day }>(
  records: readonly Item[],
  amount: Minor,
  put: (shrunk: Item) => void,
): Minor {
  let left = amount;
  for (const record of records
    .slice()
    .reverse()
    .sort((a, b) => compare(b.day, a.day))) {
    if (left === 0) break;
    const taken = Math.min(left, record.amount);
    left -= taken;
    put({ ...record, amount: record.amount - taken });
  }
  return left;
}

/** The dues that a change reaches beyond those that the owner meant. */
export function knockOnsOf(draft: Draft, meant: readonly string[]): KnockOn[] {
  const meantIds = new Set(meant);
  return draft.openedIds().flatMap((dueId) => {
    const before = draft.original(dueId);
    if (!before || meantIds.has(dueId)) return [];
    const after = draft.account(dueId);
    return after.balance === before.balance && after.credit === before.credit ? [] : [{ before, after }];
  });
}
