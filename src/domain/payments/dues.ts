import type { Day } from '../days/day';
import { findBundle } from '../ledger/bundles';
import { ask, refuse, type Command, type Context, type Outcome } from '../ledger/command';
import type { Deletion } from '../ledger/questions';
import { dayHasCome } from '../ledger/refusals';
import type { Ledger, Method, PaymentDue } from '../ledger/types';
import { totalOf } from '../money/amount';
import { tidy } from '../text/searchText';
import { findAccount, type Account } from './account';
import { conclude, concludeDeletion } from './conclude';
import { drawOnClientCredit, returnOtherClientsCredit } from './credit';
import { Draft } from './Draft';
import { termsAreValid, type DueTerms } from './dueRules';
import { followChange, laterUnpaidInPlan } from './planChanges';

export interface DueInput extends DueTerms {
  /** The due to change, or the id that a new one gets. */
  id: string;
  projectId: string;
  /** For a new due: settle what the client's credit can. */
  useCredit?: boolean;
  /** For a new due: the rest of it has already arrived. */
  alreadyReceived?: { on: Day; method: Method };
}

type DueFields = Pick<PaymentDue, 'id' | 'projectId'> & DueTerms;

export function saveDue(input: DueInput): Command {
  return (ledger, context) => {
    const { id, projectId, amount, dueDate } = input;
    const fields = {
      id,
      projectId,
      label: tidy(input.label),
      amount,
      dueDate,
      notes: input.notes?.trim() || undefined,
    };
    const invalid =
      termsAreValid(fields, ledger) ??
      (input.alreadyReceived && dayHasCome(input.alreadyReceived.on, context.today));
    if (invalid) return refuse(invalid);
    if (!findBundle(ledger, projectId)) return refuse('missing');

    const account = findAccount(ledger, id);
    return account ? changeDue(ledger, account, fields, context) : addDue(ledger, fields, input, context);
  };
}

function addDue(
  ledger: Ledger,
  fields: DueFields,
  { useCredit, alreadyReceived }: DueInput,
  context: Context,
): Outcome {
  const draft = new Draft(ledger);
  const records = draft.add({ ...fields, createdAt: context.now });
  if (useCredit) drawOnClientCredit(draft, fields.id, context);

  const { balance } = draft.account(fields.id);
  if (alreadyReceived && balance > 0) {
    const { on: receivedOn, method } = alreadyReceived;
    records.receipts = [
      {
        id: context.newId(),
        paymentDueId: fields.id,
        amount: balance,
        receivedOn,
        method,
        createdAt: context.now,
      },
    ];
  }
  return conclude(draft, context);
}

function changeDue(
  ledger: Ledger,
  { due: before, credit }: Account,
  fields: DueFields,
  context: Context,
): Outcome {
  const after = { ...before, ...fields };
  const laterDues = laterUnpaidInPlan(ledger, before).flatMap((due) => {
    const followed = followChange(due, before, after);
    return (Object.keys(fields) as (keyof DueFields)[]).some((name) => followed[name] !== due[name])
      ? [followed]
      : [];
  });
  const { extendToPlan } = context.consent;
  if (laterDues.length > 0 && extendToPlan === undefined)
    return ask({ kind: 'extendToPlan', action: 'change', laterDues });

  const changed = extendToPlan ? [after, ...laterDues] : [after];
  const invalid = changed.map((due) => termsAreValid(due, ledger)).find(Boolean);
  if (invalid) return refuse(invalid);

  const draft = new Draft(ledger);
  for (const due of changed) draft.open(due.id).due = due;
  const meant = draft.openedIds();
  if (after.projectId !== before.projectId) returnOtherClientsCredit(draft, after.id);
  return conclude(
    draft,
    context,
    { cause: { kind: 'loweredDue' }, dues: [{ dueId: before.id, otherCredit: credit }] },
    meant,
  );
}

export function deleteDue(dueId: string): Command {
  return (ledger, context) => {
    const due = findAccount(ledger, dueId)?.due;
    if (!due) return refuse('missing');

    const later = laterUnpaidInPlan(ledger, due);
    const { extendToPlan } = context.consent;
    if (later.length > 0 && extendToPlan === undefined)
      return ask({ kind: 'extendToPlan', action: 'delete', laterDues: later });
    return removeDues(
      ledger,
      extendToPlan ? [due, ...later] : [due],
      { subject: 'due', name: due.label, milestones: 0 },
      context,
    );
  };
}

/** Takes dues out with all of their records. Of a lump sum, only their own shares go. */
export function removeDues(
  ledger: Ledger,
  dues: readonly PaymentDue[],
  about: Pick<Deletion, 'subject' | 'name' | 'milestones'>,
  context: Context,
): Outcome {
  const draft = new Draft(ledger);
  const going = dues.map(({ id }) => draft.open(id));
  const receipts = going.flatMap((records) => records.receipts);
  const adjustments = new Set(
    going.flatMap(({ deductions, refunds, creditMoves }) =>
      [...deductions, ...refunds, ...creditMoves].map(({ id }) => id),
    ),
  );

  for (const { id } of dues) draft.remove(id);
  return concludeDeletion(draft, context, {
    ...about,
    dues: dues.length,
    receipts: receipts.length,
    adjustments: adjustments.size,
    received: totalOf(receipts),
  });
}
