import { ask, refuse, type Command, type Context } from '../ledger/command';
import type { Ledger, Receipt } from '../ledger/types';
import { withoutRecord } from '../lists';
import { memoiseOn } from '../memoise';
import { totalOf } from '../money/amount';
import { tidy } from '../text/searchText';
import { conclude, concludeDeletion } from './conclude';
import { Draft } from './Draft';
import { placeDeductions } from './lumpSum';
import { correctMatchedDues } from './matchedDues';
import { findPayment, type Payment } from './payment';
import { duesAreValid, fieldsAreValid, findTwin, type PaymentInput } from './receiptRules';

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
