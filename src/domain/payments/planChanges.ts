import { daysBetween, monthsBetween, plusDays, plusMonths, type Day } from '../days/day';
import { findBundle } from '../ledger/bundles';
import type { Ledger, PaymentDue } from '../ledger/types';
import { accountsOf } from './account';

const POSITION = / \d+ of \d+$/;

/** The dues planned with this one that come after it and have had nothing paid. */
export function laterUnpaidInPlan(
  ledger: Ledger,
  { id, planId, projectId, dueDate }: PaymentDue,
): PaymentDue[] {
  const bundle = findBundle(ledger, projectId);
  if (!planId || !bundle) return [];
  const plan = accountsOf(bundle).all.filter(({ due }) => due.planId === planId);
  const position = plan.findIndex(({ due }) => due.id === id);
  return plan
    .filter(({ due }, at) => due.dueDate > dueDate || (due.dueDate === dueDate && at > position))
    .filter(({ due, balance, received }) => balance === due.amount && received === 0)
    .map(({ due }) => due);
}

/** Makes the same change to a later due of the plan. What did not change stays that due's own. */
export function followChange(later: PaymentDue, before: PaymentDue, after: PaymentDue): PaymentDue {
  const follow = <Name extends keyof PaymentDue>(name: Name): PaymentDue[Name] =>
    before[name] === after[name] ? later[name] : after[name];
  // Stages have names and amounts of their own. Only repeated dues share them.
  const position = POSITION.exec(later.label)?.[0];
  return {
    ...later,
    projectId: follow('projectId'),
    amount: later.planInterval ? follow('amount') : later.amount,
    notes: follow('notes'),
    label: position ? follow('label').replace(POSITION, '') + position : later.label,
    dueDate: followDate(later, before.dueDate, after.dueDate),
  };
}

function followDate({ dueDate, planInterval }: PaymentDue, from: Day, to: Day): Day {
  if (from === to) return dueDate;
  return planInterval === 'month'
    ? plusMonths(to, monthsBetween(from, dueDate))
    : plusDays(dueDate, daysBetween(from, to));
}
