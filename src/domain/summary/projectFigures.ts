import type { Day } from '../days/day';
import { monthAround, next30Days } from '../days/period';
import type { Bundle } from '../ledger/types';
import { memoiseByKey, memoiseOn } from '../memoise';
import type { Minor } from '../money/amount';
import { accountsOf, type ProjectAccounts } from '../payments/account';

/** One project's part in the Dashboard. */
export interface ProjectFigures {
  accounts: ProjectAccounts;
  dueCount: number;
  openCount: number;
  outstanding: Minor;
  credit: Minor;
  overdue: Minor;
  overdueCount: number;
  /** Today, when nothing is overdue. */
  overdueSince: Day;
  expectedInflow: Minor;
  receivedThisMonth: Minor;
  refundedThisMonth: Minor;
  largestBalance: Minor;
}

const windowsOf = memoiseByKey((today: Day) => ({
  month: monthAround(today),
  horizon: next30Days(today).to,
}));

export const figuresOf = memoiseOn((bundle: Bundle, today: Day): ProjectFigures => {
  const { month, horizon } = windowsOf(today);
  const accounts = accountsOf(bundle);
  const figures = {
    accounts,
    dueCount: accounts.all.length,
    openCount: accounts.open.length,
    outstanding: accounts.balance,
    credit: accounts.credit,
    overdue: 0,
    overdueCount: 0,
    overdueSince: today,
    expectedInflow: 0,
    receivedThisMonth: 0,
    refundedThisMonth: 0,
    largestBalance: 0,
  };

  accounts.open.forEach(({ due, balance }) => {
    if (balance > figures.largestBalance) figures.largestBalance = balance;
    if (due.dueDate < today) {
      figures.overdue += balance;
      figures.overdueCount += 1;
      if (due.dueDate < figures.overdueSince) figures.overdueSince = due.dueDate;
    } else if (due.dueDate <= horizon) {
      figures.expectedInflow += balance;
    }
  });
  bundle.receipts.forEach(({ receivedOn, amount }) => {
    if (receivedOn >= month.from && receivedOn <= month.to) figures.receivedThisMonth += amount;
  });
  bundle.refunds.forEach(({ day, amount }) => {
    if (day >= month.from && day <= month.to) figures.refundedThisMonth += amount;
  });
  return figures;
});
