import type { Day, Instant } from '../days/day';
import type { Deduction, Ledger, Receipt } from '../ledger/types';
import { compare } from '../lists';
import type { Minor } from '../money/amount';
import { bundleOfDue, findAccount, type Account } from './account';
import { recordsOf } from './dueRecords';

type Movement = { id: string; day: Day; createdAt: Instant; amount: Minor } & (
  | { kind: 'receipt'; receipt: Receipt }
  | { kind: 'deduction'; deduction: Deduction }
  | { kind: 'creditIn' | 'creditOut'; otherLabel: string }
  | { kind: 'refund' }
);

/** `net` is what is owed after this line, and below 0 it is credit. */
export type StatementLine = Movement & { raises: boolean; net: Minor };

/** A due's own account: each movement by date, with the running balance. */
export function statementOf(ledger: Ledger, { due }: Account): StatementLine[] {
  const bundle = bundleOfDue(ledger, due.id);
  if (!bundle) return [];
  const { receipts, deductions, refunds, creditMoves } = recordsOf(bundle, due);

  const movements: Movement[] = [
    ...receipts.map((receipt) => ({
      ...receipt,
      kind: 'receipt' as const,
      receipt,
      day: receipt.receivedOn,
    })),
    ...refunds.map((refund) => ({ ...refund, kind: 'refund' as const })),
    ...deductions.map((deduction) => ({ ...deduction, kind: 'deduction' as const, deduction })),
    ...creditMoves.map((move) => {
      const isIn = move.toDueId === due.id;
      const otherLabel = findAccount(ledger, isIn ? move.fromDueId : move.toDueId)?.due.label ?? '';
      return { ...move, kind: isIn ? ('creditIn' as const) : ('creditOut' as const), otherLabel };
    }),
  ];

  let net = due.amount;
  return movements
    .sort((a, b) => compare(a.day, b.day) || compare(a.createdAt, b.createdAt))
    .map((movement) => {
      const raises = movement.kind === 'refund' || movement.kind === 'creditOut';
      net += raises ? movement.amount : -movement.amount;
      return { ...movement, raises, net };
    });
}
