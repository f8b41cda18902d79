import { accept, ask, refuse, type Context, type Outcome } from '../ledger/command';
import type { Deletion, Overpayment } from '../ledger/questions';
import { amountInRange, type Verdict } from '../ledger/refusals';
import { sumOf, type Minor } from '../money/amount';
import { brokenMoneyRule } from './account';
import type { Draft } from './Draft';
import { describeOverpayment, raiseDues, spreadExcesses, type Excess } from './overpayment';
import { knockOnsOf, settle } from './settle';

/** The dues that a change could overpay, each with the credit that is not this change's doing. */
export interface OverpaymentRisk {
  cause: Overpayment['cause'];
  dues: readonly { dueId: string; otherCredit: Minor; receiptId?: string }[];
}

/** Ends a change to money: checks it, settles it, and asks whatever the owner must confirm. */
export function conclude(
  draft: Draft,
  context: Context,
  risk?: OverpaymentRisk,
  meant = draft.openedIds(),
): Outcome {
  const { consent } = context;

  const broken = brokenRule(draft);
  if (broken) return refuse(broken);

  settle(draft);
  const knockOns = knockOnsOf(draft, meant);
  if (knockOns.length > 0 && !consent.knockOn) return ask({ kind: 'knockOn', knockOns });

  const excesses = risk ? excessesOf(draft, risk) : [];
  if (risk && excesses.length > 0) {
    if (!consent.overpayment)
      return ask({ kind: 'overpayment', ...describeOverpayment(draft, excesses, risk.cause, context) });
    if (consent.overpayment === 'spread') spreadExcesses(draft, excesses, context);
    if (consent.overpayment === 'raise') raiseDues(draft, excesses);
    const brokenByChoice = brokenRule(draft);
    if (brokenByChoice) return refuse(brokenByChoice);
  }
  return accept(draft.toLedger());
}

/** Ends a deletion. Its one confirmation says what goes and which other dues change. */
export function concludeDeletion(
  draft: Draft,
  context: Context,
  deletion: Omit<Deletion, 'knockOns' | 'owedAfter'>,
  meant: readonly string[] = [],
): Outcome {
  const broken = brokenRule(draft);
  if (broken) return refuse(broken);

  settle(draft);
  if (!context.consent.deletion)
    return ask({
      kind: 'deletion',
      ...deletion,
      owedAfter: sumOf(meant, (dueId) => draft.account(dueId).balance),
      knockOns: knockOnsOf(draft, meant),
    });
  return accept(draft.toLedger());
}

function brokenRule(draft: Draft): Verdict {
  for (const dueId of draft.openedIds()) {
    const account = draft.account(dueId);
    const broken = amountInRange(account.due.amount, draft.ledger) ?? brokenMoneyRule(account);
    if (broken) return broken;
  }
  return undefined;
}

function excessesOf(draft: Draft, risk: OverpaymentRisk): Excess[] {
  return risk.dues.flatMap(({ dueId, otherCredit, receiptId }) => {
    const { credit } = draft.account(dueId);
    const hasGrown = credit > (draft.original(dueId)?.credit ?? 0);
    return hasGrown ? [{ dueId, receiptId, amount: credit - otherCredit }] : [];
  });
}
