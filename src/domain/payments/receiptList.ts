import type { Day } from '../days/day';
import { isWithin } from '../days/period';
import type { Bundle, Ledger, Refund } from '../ledger/types';
import { memoiseOn } from '../memoise';
import type { Minor } from '../money/amount';
import { matcherFor, searchText } from '../text/searchText';
import { accountsOf, type Account } from './account';
import { paymentOf, sharesOf, type Payment, type PaymentShare } from './payment';
import { bundlesMatching, dueSearchText, type PaymentFilter } from './paymentFilter';

export type CashRow = { day: Day; account: Account } & (
  { kind: 'payment'; payment: Payment } | { kind: 'refund'; refund: Refund }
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

const paymentRows = memoiseOn((bundle: Bundle) =>
  sharesOf(bundle).map((share) => ({
    kind: 'payment' as const,
    day: share.receipt.receivedOn,
    account: share.account,
    share,
    payment: paymentOf([share]),
  })),
);

/** The money that came in and went back. Of a lump sum, only the shares that match the filter count. */
export function selectReceipts(ledger: Ledger, filter: PaymentFilter): ReceiptList {
  const matches = matcherFor(filter.query ?? '');
  const list: ReceiptList = { rows: [], count: 0, received: 0, withheld: 0, fees: 0, refunded: 0 };
  const lumps = new Map<string, PaymentShare[]>();

  for (const bundle of bundlesMatching(ledger, filter)) {
    for (const row of paymentRows(bundle)) {
      const { share } = row;
      if (!isWithin(row.day, filter.period) || (matches && !matches(shareSearchText(share)))) continue;
      list.received += share.receipt.amount;
      list.withheld += share.withheld;
      list.fees += share.fee;

      const lump = share.receipt.splitId && `${share.receipt.splitId} ${row.day}`;
      if (!lump) list.rows.push(row);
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
      list.rows.push({ kind: 'refund', day: refund.day, account, refund });
    }
  }

  for (const shares of lumps.values()) {
    const { account, receipt } = shares[0] as PaymentShare;
    list.rows.push({ kind: 'payment', day: receipt.receivedOn, account, payment: paymentOf(shares) });
  }
  list.count = list.rows.filter(({ kind }) => kind === 'payment').length;
  return list;
}
