import { canShareMoney } from '../clients/clientKey';
import type { Day } from '../days/day';
import { findBundle } from '../ledger/bundles';
import { amountInRange, dayHasCome, lineFits, unless, type Verdict } from '../ledger/refusals';
import type { Ledger, Method, Receipt } from '../ledger/types';
import { totalOf, type Minor } from '../money/amount';
import { findAccount } from './account';
import type { Draft } from './Draft';
import { labelIsValid } from './dueRules';
import type { Payment } from './payment';

export interface PaymentInput {
  /** Any receipt of the payment that is being edited. */
  receiptId?: string;
  /** More than one makes a lump sum. */
  shares: readonly { dueId: string; amount: Minor }[];
  /** A due to create for exactly this payment. The one share names its id. */
  newDue?: { id: string; projectId: string; label: string };
  withheld?: Minor;
  fee?: Minor;
  receivedOn: Day;
  method: Method;
  reference?: string;
  photoUri?: string;
}

export function fieldsAreValid(input: PaymentInput, ledger: Ledger, today: Day): Verdict {
  const deductions = [input.withheld ?? 0, input.fee ?? 0].filter((amount) => amount !== 0);
  const amounts = [...input.shares.map(({ amount }) => amount), totalOf(input.shares), ...deductions];
  return (
    unless(input.shares.length > 0, 'noDue') ??
    amounts.map((amount) => amountInRange(amount, ledger)).find(Boolean) ??
    dayHasCome(input.receivedOn, today) ??
    lineFits(input.reference)
  );
}

export function duesAreValid(
  { shares, newDue }: PaymentInput,
  ledger: Ledger,
  earlier: Payment | undefined,
): Verdict {
  if (newDue) {
    const isSoleShare =
      shares.length === 1 && shares[0]?.dueId === newDue.id && !findAccount(ledger, newDue.id);
    return (
      unless(isSoleShare, 'noDue') ??
      unless(findBundle(ledger, newDue.projectId) !== undefined, 'missing') ??
      labelIsValid(newDue.label)
    );
  }
  const accounts = [...new Set(shares.map(({ dueId }) => dueId))].flatMap(
    (dueId) => findAccount(ledger, dueId) ?? [],
  );
  if (accounts.length < shares.length) return 'missing';

  // A lump sum stays editable even if one of its projects has since gone to another client.
  const paidBefore = new Set(earlier?.shares.map(({ account }) => account.due.id));
  const anchor = accounts.find(({ due }) => paidBefore.has(due.id)) ?? accounts[0];
  return unless(
    accounts.every(
      ({ due, project }) => paidBefore.has(due.id) || (anchor && canShareMoney(anchor.project, project)),
    ),
    'otherClient',
  );
}

/** Another receipt with the same due, amount and day. A share that an edit leaves alone was asked about before. */
export function findTwin(
  draft: Draft,
  input: PaymentInput,
  earlier: Payment | undefined,
): Receipt | undefined {
  for (const { dueId, amount } of input.shares) {
    const isAlike = (receipt: Receipt): boolean =>
      receipt.paymentDueId === dueId && receipt.amount === amount && receipt.receivedOn === input.receivedOn;
    const twin = draft.open(dueId).receipts.find(isAlike);
    if (twin && !earlier?.shares.some(({ receipt }) => isAlike(receipt))) return twin;
  }
  return undefined;
}
