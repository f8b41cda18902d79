import type { Bundle, Ledger, Method, Receipt } from '../ledger/types';
import { sumOf, totalOf, type Minor } from '../money/amount';
import { accountsOf, oldestFirst, type Account } from './account';

/** One receipt, with the tax and fee that were entered with it. */
export interface PaymentShare {
  receipt: Receipt;
  account: Account;
  withheld: Minor;
  fee: Minor;
}

/** Money as it arrived: a single receipt, or all the shares of a lump sum. */
export interface Payment {
  /** Its day, method, reference and photo are those of every share. */
  lead: Receipt;
  shares: readonly PaymentShare[];
  amount: Minor;
  withheld: Minor;
  fee: Minor;
}

function shareOf(bundle: Bundle, receipt: Receipt): PaymentShare {
  const entered = bundle.deductions.filter(({ receiptId }) => receiptId === receipt.id);
  return {
    receipt,
    account: accountsOf(bundle).byId.get(receipt.paymentDueId) as Account,
    withheld: totalOf(entered.filter(({ kind }) => kind === 'withheld_tax')),
    fee: totalOf(entered.filter(({ kind }) => kind === 'fee')),
  };
}

/** `shares` is never empty. */
function paymentOf(shares: readonly PaymentShare[]): Payment {
  return {
    lead: (shares[0] as PaymentShare).receipt,
    shares,
    amount: sumOf(shares, ({ receipt }) => receipt.amount),
    withheld: sumOf(shares, ({ withheld }) => withheld),
    fee: sumOf(shares, ({ fee }) => fee),
  };
}

export function findPayment(ledger: Ledger, receiptId: string | undefined): Payment | undefined {
  const sharesWhere = (matches: (receipt: Receipt) => boolean): PaymentShare[] =>
    ledger.bundles.flatMap((bundle) =>
      bundle.receipts.filter(matches).map((receipt) => shareOf(bundle, receipt)),
    );

  const [share] = receiptId === undefined ? [] : sharesWhere(({ id }) => id === receiptId);
  if (!share) return undefined;
  const { splitId } = share.receipt;
  if (!splitId) return paymentOf([share]);
  return paymentOf(
    sharesWhere((receipt) => receipt.splitId === splitId).sort((a, b) => oldestFirst(a.account, b.account)),
  );
}

export function lastMethod(ledger: Ledger): Method {
  let latest: Receipt | undefined;
  for (const { receipts } of ledger.bundles) {
    const receipt = receipts.at(-1);
    if (receipt && (!latest || receipt.createdAt >= latest.createdAt)) latest = receipt;
  }
  return latest?.method ?? 'bank';
}
