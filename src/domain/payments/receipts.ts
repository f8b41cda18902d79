import { canShareMoney } from '../clients/clientKey';
import type { Day } from '../days/day';
import { findBundle } from '../ledger/bundles';
import { ask, refuse, type Command, type Context } from '../ledger/command';
import { amountInRange, dayHasCome, lineFits, unless, type Verdict } from '../ledger/refusals';
import type { Ledger, Method, Receipt } from '../ledger/types';
import { withoutRecord } from '../lists';
import { memoiseOn } from '../memoise';
import { totalOf, type Minor } from '../money/amount';
import { tidy } from '../text/searchText';
import { findAccount } from './account';
import { conclude, concludeDeletion } from './conclude';
import { Draft } from './Draft';
import { labelIsValid } from './dueRules';
import { placeDeductions } from './lumpSum';
import { correctMatchedDues } from './matchedDues';
import { findPayment, type Payment } from './payment';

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

/** Records money as it arrived, or replaces an earlier record of it. */
export function savePayment(input: PaymentInput): Command {
  return (ledger, context) => {
    const earlier = findPayment(ledger, input.receiptId);
    if (input.receiptId && !earlier) return refuse('missing');
    const invalid = fieldsAreValid(input, ledger, context.today) ?? duesAreValid(input, ledger, earlier);
    if (invalid) return refuse(invalid);

    const draft = draftWithout(ledger, earlier);
    const cash = totalOf(input.shares);
    const deducted = (input.withheld ?? 0) + (input.fee ?? 0);
    if (input.newDue) {
      draft.add({
        ...input.newDue,
        label: tidy(input.newDue.label),
        amount: cash + deducted,
        dueDate: input.receivedOn,
        createdAt: context.now,
      });
    }

    const twin = context.consent.repeatReceipt ? undefined : findTwin(draft, input, earlier);
    if (twin)
      return ask({ kind: 'repeatReceipt', earlier: twin, label: draft.open(twin.paymentDueId).due.label });

    const otherCredits = input.shares.map(({ dueId }) => draft.account(dueId).credit);
    const dues = writePayment(draft, input, earlier, context).map((receipt, at) => ({
      dueId: receipt.paymentDueId,
      receiptId: receipt.id,
      otherCredit: otherCredits[at] ?? 0,
    }));
    const question = correctMatchedDues(draft, earlier, context);
    if (question) return ask(question);
    return conclude(draft, context, {
      cause: dues.length > 1 ? { kind: 'lumpSum' } : { kind: 'receipt', cash, deducted },
      dues,
    });
  };
}

export function deletePayment(receiptId: string): Command {
  return (ledger, context) => {
    const payment = findPayment(ledger, receiptId);
    if (!payment) return refuse('missing');

    const { shares } = payment;
    const draft = draftWithout(ledger, payment);
    const question = correctMatchedDues(draft, payment, context);
    if (question) return ask(question);

    const deletion = {
      subject: 'receipt' as const,
      name: shares[0]?.account.due.label ?? '',
      dues: shares.length,
      receipts: shares.length,
      adjustments: shares.flatMap(({ withheld, fee }) => [withheld, fee]).filter(Boolean).length,
      milestones: 0,
      received: payment.amount,
    };
    return concludeDeletion(draft, context, deletion, draft.openedIds());
  };
}

/** The books as if that payment, with its tax and fee, had never been entered. */
export const ledgerWithout = memoiseOn((ledger: Ledger, receiptId: string) =>
  draftWithout(ledger, findPayment(ledger, receiptId)).toLedger(),
);

function draftWithout(ledger: Ledger, payment: Payment | undefined): Draft {
  const draft = new Draft(ledger);
  for (const { receipt } of payment?.shares ?? []) {
    const records = draft.open(receipt.paymentDueId);
    records.receipts = withoutRecord(records.receipts, receipt.id);
    records.deductions = records.deductions.filter(({ receiptId }) => receiptId !== receipt.id);
  }
  return draft;
}

function fieldsAreValid(input: PaymentInput, ledger: Ledger, today: Day): Verdict {
  const deductions = [input.withheld ?? 0, input.fee ?? 0].filter((amount) => amount !== 0);
  const amounts = [...input.shares.map(({ amount }) => amount), totalOf(input.shares), ...deductions];
  return (
    unless(input.shares.length > 0, 'noDue') ??
    amounts.map((amount) => amountInRange(amount, ledger)).find(Boolean) ??
    dayHasCome(input.receivedOn, today) ??
    lineFits(input.reference)
  );
}

function duesAreValid(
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
function findTwin(draft: Draft, input: PaymentInput, earlier: Payment | undefined): Receipt | undefined {
  for (const { dueId, amount } of input.shares) {
    const isAlike = (receipt: Receipt): boolean =>
      receipt.paymentDueId === dueId && receipt.amount === amount && receipt.receivedOn === input.receivedOn;
    const twin = draft.open(dueId).receipts.find(isAlike);
    if (twin && !earlier?.shares.some(({ receipt }) => isAlike(receipt))) return twin;
  }
  return undefined;
}

function writePayment(
  draft: Draft,
  input: PaymentInput,
  earlier: Payment | undefined,
  context: Context,
): Receipt[] {
  const { shares, withheld = 0, fee = 0, receivedOn, method, photoUri } = input;
  const createdAt = earlier?.lead.createdAt ?? context.now;
  const splitId = shares.length > 1 ? (earlier?.lead.splitId ?? context.newId()) : undefined;
  const reference = tidy(input.reference ?? '') || undefined;
  const before = new Map(earlier?.shares.map((share) => [share.account.due.id, share]));

  // An edit that changes no amount leaves tax and fees on the dues where they are.
  const keepsAmounts =
    earlier?.withheld === withheld &&
    earlier.fee === fee &&
    earlier.shares.length === shares.length &&
    shares.every(({ dueId, amount }) => before.get(dueId)?.receipt.amount === amount);
  const placed = keepsAmounts
    ? shares.map(({ dueId }) => before.get(dueId))
    : placeDeductions(
        { withheld, fee },
        shares.map(({ dueId, amount }) => Math.max(draft.account(dueId).balance - amount, 0)),
      );

  return shares.map(({ dueId: paymentDueId, amount }, at) => {
    const id =
      (before.get(paymentDueId)?.receipt ?? (splitId ? undefined : earlier?.lead))?.id ?? context.newId();
    const setDueAmount = input.newDue ? true : before.get(paymentDueId)?.receipt.setDueAmount;
    const receipt = {
      id,
      paymentDueId,
      amount,
      receivedOn,
      method,
      reference,
      photoUri,
      createdAt,
      splitId,
      setDueAmount,
    };
    const deductions = [
      { kind: 'withheld_tax' as const, amount: placed[at]?.withheld ?? 0 },
      { kind: 'fee' as const, amount: placed[at]?.fee ?? 0 },
    ]
      .filter((part) => part.amount > 0)
      .map((part) => ({
        id: context.newId(),
        paymentDueId,
        ...part,
        day: receivedOn,
        createdAt,
        receiptId: id,
      }));

    const records = draft.open(paymentDueId);
    records.receipts = [...records.receipts, receipt];
    records.deductions = [...records.deductions, ...deductions];
    return receipt;
  });
}
