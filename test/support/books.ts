import { findCurrency } from '@/domain/money/currencies';
import { moneyFormat } from '@/domain/money/moneyFormat';
import { findAccount, standingOf } from '@/domain/payments/account';
import { dashboardOf } from '@/domain/summary/dashboard';
import { Scribe } from '../../dev/samples/Scribe';

export const TODAY = '2027-01-14';

export const moneyIn = (locale = 'en-US', currency = 'USD') =>
  moneyFormat(locale, { currency, amountDigits: findCurrency(currency).digits });

export class Books extends Scribe {
  constructor(ledger, today = TODAY) {
    super(today, ledger);
  }
  account(dueId) {
    const account = findAccount(this.ledger, dueId);
    return account && { ...account, standing: standingOf(account, this.today) };
  }
  bundle(projectId) {
    return this.ledger.bundles.find(({ project }) => project.id === projectId);
  }
  all(list) {
    return this.ledger.bundles.flatMap((bundle) => bundle[list]);
  }
  get dashboard() {
    return dashboardOf(this.ledger, this.today);
  }
}

/** One project, "site", of the client Harbor, with dues "a", "b" and so on, a day apart. */
export function withDues(...amounts) {
  const books = new Books().project('site', { client: 'Harbor' });
  amounts.forEach((amount, at) => books.due('site', 'abcdef'[at], amount, 7 + at));
  return books;
}
