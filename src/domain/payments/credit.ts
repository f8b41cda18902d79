import { bundlesSharingMoney, canShareMoney } from '../clients/clientKey';
import type { Day } from '../days/day';
import { refuse, type Command, type Context } from '../ledger/command';
import { amountInRange, dayHasCome, unless } from '../ledger/refusals';
import type { Ledger, Project } from '../ledger/types';
import { sumOf, type Minor } from '../money/amount';
import { accountsOf, findAccount, oldestFirst } from './account';
import { conclude } from './conclude';
import { Draft } from './Draft';

export interface CreditMoveInput {
  fromDueId: string;
  toDueId: string;
  amount: Minor;
  day: Day;
}

/** The credit that could go to a due of this project. */
export function clientCredit(ledger: Ledger, project: Project): Minor {
  return sumOf(bundlesSharingMoney(ledger, project), (bundle) => accountsOf(bundle).credit);
}

export function moveCredit(input: CreditMoveInput): Command {
  return (ledger, context) => {
    const from = findAccount(ledger, input.fromDueId);
    const to = findAccount(ledger, input.toDueId);
    if (!from || !to) return refuse('missing');
    const invalid =
      amountInRange(input.amount, ledger) ??
      dayHasCome(input.day, context.today) ??
      unless(canShareMoney(from.project, to.project), 'otherClient') ??
      unless(input.amount <= from.credit, 'aboveCredit') ??
      unless(input.amount <= to.balance, 'aboveBalance');
    if (invalid) return refuse(invalid);

    const draft = new Draft(ledger);
    draft.putMove({ id: context.newId(), ...input, createdAt: context.now });
    return conclude(draft, context);
  };
}

/** Settles as much of a due as its client's credit can, up to `most`. */
export function applyClientCredit(dueId: string, most: Minor): Command {
  return (ledger, context) => {
    if (!findAccount(ledger, dueId)) return refuse('missing');
    const draft = new Draft(ledger);
    drawOnClientCredit(draft, dueId, context, most);
    return conclude(draft, context);
  };
}

export function drawOnClientCredit(draft: Draft, toDueId: string, context: Context, most = Infinity): void {
  const sources = bundlesSharingMoney(draft.ledger, draft.account(toDueId).project)
    .flatMap((bundle) => accountsOf(bundle).all.filter(({ credit }) => credit > 0))
    .sort(oldestFirst);
  let wanted = Math.min(most, draft.account(toDueId).balance);
  for (const { due } of sources) {
    const amount = Math.min(draft.account(due.id).credit, wanted);
    wanted -= amount;
    draft.putMove({
      id: context.newId(),
      fromDueId: due.id,
      toDueId,
      amount,
      day: context.today,
      createdAt: context.now,
    });
  }
}

/** Credit stays with its client when a due moves to another client's project. */
export function returnOtherClientsCredit(draft: Draft, dueId: string): void {
  for (const move of draft.open(dueId).creditMoves) {
    if (!canShareMoney(draft.account(move.fromDueId).project, draft.account(move.toDueId).project))
      draft.putMove({ ...move, amount: 0 });
  }
}
