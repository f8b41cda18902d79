import { plusDays, plusMonths, type Day } from '../days/day';
import { findBundle } from '../ledger/bundles';
import { refuse, type Command } from '../ledger/command';
import { isWholeBetween, LIMITS } from '../ledger/limits';
import { unless, type Refusal, type Verdict } from '../ledger/refusals';
import type { Interval } from '../ledger/types';
import { sumOf, WHOLE, type BasisPoints, type Minor } from '../money/amount';
import { splitByWeight } from '../money/shares';
import { tidy } from '../text/searchText';
import { conclude } from './conclude';
import { drawOnClientCredit } from './credit';
import { Draft } from './Draft';
import { labelIsValid, termsAreValid, type DueTerms } from './dueRules';

export interface Stage {
  label: string;
  percent: BasisPoints;
  dueDate: Day;
}

/** A deposit and the rest is a plan of two stages. Instalments split `amount`; a retainer repeats it. */
export type Plan =
  | { kind: 'stages'; amount: Minor; stages: readonly Stage[] }
  | {
      kind: 'instalments' | 'retainer';
      amount: Minor;
      label: string;
      count: number;
      interval: Interval;
      firstDate: Day;
    };

export function countIsValid(count: number): Verdict {
  return unless(isWholeBetween(count, 2, LIMITS.duesInPlan), 'badCount');
}

/** The dues that a plan would add, or why it can't. */
export function duesOfPlan(plan: Plan): DueTerms[] | Refusal {
  const dues = plan.kind === 'stages' ? stagedDues(plan) : repeatedDues(plan);
  return typeof dues !== 'string' && dues.some(({ amount }) => amount === 0) ? 'emptyShare' : dues;
}

function stagedDues({ amount, stages }: Extract<Plan, { kind: 'stages' }>): DueTerms[] | Refusal {
  const percents = stages.map(({ percent }) => percent);
  if (sumOf(percents, (percent) => percent) !== WHOLE || percents.some((percent) => percent < 0))
    return 'stagesNotWhole';
  const shares = splitByWeight(amount, percents);
  return stages.map(({ label, dueDate }, at) => ({ label: tidy(label), amount: shares[at] ?? 0, dueDate }));
}

function repeatedDues({
  kind,
  amount,
  label,
  count,
  interval,
  firstDate,
}: Exclude<Plan, { kind: 'stages' }>): DueTerms[] | Refusal {
  const invalid = countIsValid(count) ?? labelIsValid(label);
  if (invalid) return invalid;
  const amounts =
    kind === 'retainer'
      ? Array<Minor>(count).fill(amount)
      : splitByWeight(amount, Array<number>(count).fill(1));
  return amounts.map((share, at) => ({
    label: `${tidy(label)} ${at + 1} of ${count}`,
    amount: share,
    // Counted from the first date, so that the 31st comes back after a short month.
    dueDate: interval === 'month' ? plusMonths(firstDate, at) : plusDays(firstDate, 7 * at),
  }));
}

export function addPlan(projectId: string, plan: Plan, useCredit = false): Command {
  return (ledger, context) => {
    if (!findBundle(ledger, projectId)) return refuse('missing');
    const dues = duesOfPlan(plan);
    if (typeof dues === 'string') return refuse(dues);
    const invalid = dues.map((terms) => termsAreValid(terms, ledger)).find(Boolean);
    if (invalid) return refuse(invalid);

    const draft = new Draft(ledger);
    const planId = context.newId();
    const planInterval = plan.kind === 'stages' ? undefined : plan.interval;
    for (const terms of dues) {
      const { due } = draft.add({
        id: context.newId(),
        projectId,
        ...terms,
        createdAt: context.now,
        planId,
        planInterval,
      });
      if (useCredit) drawOnClientCredit(draft, due.id, context);
    }
    return conclude(draft, context);
  };
}
