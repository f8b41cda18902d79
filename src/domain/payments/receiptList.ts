import type { Day } from '../days/day';
import { isWithin } from '../days/period';
import type { Ledger, Method } from '../ledger/types';
import { memoiseOn } from '../memoise';
import { sumOf, type Minor } from '../money/amount';
import { matcherFor, searchText } from '../text/searchText';
import { accountsOf, type Account } from './account';
import { sharesOf, type PaymentShare } from './payment';
import { bundlesMatching, dueSearchText, type PaymentFilter } from './paymentFilter';

/** A payment or a refund. `id` is that of its first receipt, or of the refund. */
export type CashRow = { id: string; day: Day; account: Account; amount: Minor } & (
  { kind: 'payment'; method: Method; lumpSum?: readonly PaymentShare[] } | { kind: 'refund' }
);

export interface ReceiptList {
  rows: CashRow[];
  /** A lump sum counts once. */
  count: number;
  received: Minor;
  withheld: Minor;
  fees: Minor;
  refunded: Minor;
}

const shareSearchText = memoiseOn(({ account, receipt }: PaymentShare) =>
  receipt.reference ? `${dueSearchText(account)} ${searchText(receipt.reference)}` : dueSearchText(account),
);

function paymentRow({ receipt, account }: PaymentShare, amount: Minor, lumpSum?: PaymentShare[]): CashRow {
  return {
    kind: 'payment',
    id: receipt.id,
    day: receipt.receivedOn,
    account,
    amount,
    method: receipt.method,
    lumpSum,
  };
}

/** The money that came in and went back. Of a lump sum, only the shares that match the filter count. */
export function selectReceipts(ledger: Ledger, filter: PaymentFilter): ReceiptList {
  const matches = matcherFor(filter.query ?? '');
  const list: ReceiptList = { rows: [], count: 0, received: 0, withheld: 0, fees: 0, refunded: 0 };
  const lumps = new Map<string, PaymentShare[]>();

  for (const bundle of bundlesMatching(ledger, filter)) {
    for (const share of sharesOf(bundle)) {
      const { receivedOn, amount, splitId } = share.receipt;
      if (!isWithin(receivedOn, filter.period) || (matches && !matches(shareSearchText(share)))) continue;
      list.received += amount;
      list.withheld += share.withheld;
      list.fees += share.fee;

      const lump = splitId && `${splitId} ${receivedOn}`;
      if (!lump) list.rows.push(paymentRow(share, amount));
      else if (!lumps.get(lump)?.push(share)) lumps.set(lump, [share]);
    }

    const matching = ({ day, paymentDueId }: { day: Day; paymentDueId: string }): Account | undefined => {
      const account = accountsOf(bundle).byId.get(paymentDueId);
      return account && isWithin(day, filter.period) && (!matches || matches(dueSearchText(account)))
        ? account
        : undefined;
    };
    for (const deduction of bundle.deductions) {
      if (deduction.receiptId || !matching(deduction)) continue;
      if (deduction.kind === 'withheld_tax') list.withheld += deduction.amount;
      if (deduction.kind === 'fee') list.fees += deduction.amount;
    }
    for (const refund of bundle.refunds) {
      const account = matching(refund);
      if (!account) continue;
      list.refunded += refund.amount;
      list.rows.push({ kind: 'refund', id: refund.id, day: refund.day, account, amount: refund.amount });
    }
  }

  for (const shares of lumps.values()) {
    list.rows.push(
      paymentRow(
        shares[0] as PaymentShare,
        sumOf(shares, ({ receipt }) => receipt.amount),
        shares,
      ),
    );
  }
  list.count = list.rows.filter(({ kind }) => kind === 'payment').length;
  return list;
}
