import type { Day } from '../days/day';
import { isWithin } from '../days/period';
import type { Ledger, Method, Receipt } from '../ledger/types';
import { memoiseOn } from '../memoise';
import type { Minor } from '../money/amount';
import { matcherFor, searchText } from '../text/searchText';
import { accountsOf, type Account } from './account';
import { bundlesMatching, dueSearchText, type PaymentFilter } from './paymentFilter';

interface Movement {
  /** Of a payment's first receipt, or of a refund. */
  id: string;
  day: Day;
  account: Account;
  amount: Minor;
}

interface PaymentRow extends Movement {
  kind: 'payment';
  method: Method;
  /** Every due that it paid, if more than one. */
  lumpSum?: Account[];
}

export type CashRow = PaymentRow | (Movement & { kind: 'refund' });

export interface ReceiptList {
  rows: CashRow[];
  /** A lump sum counts once. */
  count: number;
  received: Minor;
  withheld: Minor;
  fees: Minor;
  refunded: Minor;
}

const referenceText = memoiseOn(({ reference = '' }: Receipt) => ` ${searchText(reference)}`);

/** The money that came in and went back. Of a lump sum, only the shares that match the filter count. */
export function selectReceipts(ledger: Ledger, filter: PaymentFilter): ReceiptList {
  const matches = matcherFor(filter.query ?? '');
  const list: ReceiptList = { rows: [], count: 0, received: 0, withheld: 0, fees: 0, refunded: 0 };
  const lumps = new Map<string, PaymentRow>();

  const isListed = (day: Day, account: Account, receipt?: Receipt): boolean =>
    isWithin(day, filter.period) &&
    (!matches || matches(dueSearchText(account) + (receipt?.reference ? referenceText(receipt) : '')));

  function addReceipt({ id, receivedOn: day, amount, method, splitId }: Receipt, account: Account): void {
    list.received += amount;
    const lumpKey = splitId && `${splitId} ${day}`;
    const lump = lumpKey && lumps.get(lumpKey);
    if (lump) {
      lump.amount += amount;
      (lump.lumpSum ??= [lump.account]).push(account);
      return;
    }
    const row: PaymentRow = { kind: 'payment', id, day, account, amount, method };
    if (lumpKey) lumps.set(lumpKey, row);
    list.rows.push(row);
    list.count += 1;
  }

  for (const bundle of bundlesMatching(ledger, filter)) {
    const { byId } = accountsOf(bundle);
    const accountOf = ({ paymentDueId }: { paymentDueId: string }): Account =>
      byId.get(paymentDueId) as Account;
    const leftOut = new Set<string>();

    bundle.receipts.forEach((receipt) => {
      const account = accountOf(receipt);
      if (isListed(receipt.receivedOn, account, receipt)) addReceipt(receipt, account);
      else leftOut.add(receipt.id);
    });
    bundle.deductions.forEach((deduction) => {
      const { receiptId, day, kind, amount } = deduction;
      // Tax or a fee that was entered with a receipt is listed with that receipt.
      if (receiptId ? leftOut.has(receiptId) : !isListed(day, accountOf(deduction))) return;
      if (kind === 'withheld_tax') list.withheld += amount;
      if (kind === 'fee') list.fees += amount;
    });
    bundle.refunds.forEach((refund) => {
      const { id, day, amount } = refund;
      const account = accountOf(refund);
      if (!isListed(day, account)) return;
      list.refunded += amount;
      list.rows.push({ kind: 'refund', id, day, account, amount });
    });
  }
  return list;
}
