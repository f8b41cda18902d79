import { clientKey } from '../clients/clientKey';
import { bundlesById } from '../ledger/bundles';
import { ask, refuse, type Command, type Context } from '../ledger/command';
import type { DeductionKind, ProjectStatus } from '../ledger/types';
import { groupBy } from '../lists';
import type { Minor } from '../money/amount';
import { addDeduction } from '../payments/adjustments';
import { conclude } from '../payments/conclude';
import { Draft } from '../payments/Draft';
import { newProject } from '../projects/commands';
import { hasRoomFor, isOpen } from '../projects/freeLimit';
import { startHistory } from '../projects/history';
import type { DueRow } from './dueRows';
import type { ImportPlan } from './importPlan';

interface AddedDue {
  dueId: string;
  row: DueRow;
  /** Credit that the file says it moved out, and that no due has taken yet. */
  spare: Minor;
}

/** Adds the plan's dues to the ledger, all or nothing. `statuses` overrides the proposals, by project key. */
export function importDues(
  plan: ImportPlan,
  statuses: ReadonlyMap<string, ProjectStatus> = new Map(),
): Command {
  return (ledger, context) => {
    if (plan.projects.some(({ existingId }) => existingId && !bundlesById(ledger).has(existingId)))
      return refuse('missing');

    const targets = plan.projects.map((planned) => ({
      ...planned,
      projectId: planned.existingId ?? context.newId(),
    }));
    const created = targets
      .filter(({ existingId }) => !existingId)
      .map(({ projectId, key, name, client, proposedStatus }) =>
        newProject(projectId, { name, client, status: statuses.get(key) ?? proposedStatus }, ledger, context),
      );
    if (!hasRoomFor(created.filter(({ status }) => isOpen(status)).length, ledger, context.pro))
      return ask({ kind: 'projectLimit' });

    const draft = new Draft({
      ...ledger,
      bundles: ledger.bundles.concat(created.map((project) => startHistory(project, context))),
    });
    const added = targets.flatMap(({ projectId, rows }) =>
      rows.map((row) => addRow(draft, projectId, row, context)),
    );
    restoreCreditMoves(draft, added, context);
    return conclude(draft, context);
  };
}

function addRow(draft: Draft, projectId: string, row: DueRow, context: Context): AddedDue {
  const { label, amount, dueDate, notes, settlement, moneyDay: day } = row;
  const paymentDueId = context.newId();
  const createdAt = context.now;
  const records = draft.add({ id: paymentDueId, projectId, label, amount, dueDate, notes, createdAt });

  if (settlement.received > 0)
    records.receipts = [
      {
        id: context.newId(),
        paymentDueId,
        amount: settlement.received,
        receivedOn: day,
        method: 'other',
        createdAt,
      },
    ];
  if (settlement.refunded > 0)
    records.refunds = [{ id: context.newId(), paymentDueId, amount: settlement.refunded, day, createdAt }];
  const deductions: [DeductionKind, Minor][] = [
    ['withheld_tax', settlement.withheld],
    ['fee', settlement.fees],
    ['write_off', settlement.writtenOff],
    ['waived', settlement.waived],
  ];
  for (const [kind, deducted] of deductions) {
    if (deducted > 0) addDeduction(draft, { paymentDueId, kind, amount: deducted, day }, context);
  }
  return { dueId: paymentDueId, row, spare: settlement.movedOut };
}

/** Pairs credit moved in with credit moved out, the same client's first. Credit from outside the file is waived. */
function restoreCreditMoves(draft: Draft, added: readonly AddedDue[], context: Context): void {
  const givers = added.filter(({ spare }) => spare > 0);
  const giversByClient = groupBy(givers, ({ row }) => clientKey(row.client));

  for (const { dueId, row } of added) {
    let wanted = row.settlement.movedIn;
    for (const pool of wanted > 0 ? [giversByClient.get(clientKey(row.client)) ?? [], givers] : []) {
      for (let giver = pool.at(-1); giver && wanted > 0; giver = pool.at(-1)) {
        const amount = giver.dueId === dueId ? 0 : Math.min(wanted, giver.spare);
        if (amount === 0) pool.pop();
        else
          draft.putMove({
            id: context.newId(),
            fromDueId: giver.dueId,
            toDueId: dueId,
            amount,
            day: row.moneyDay,
            createdAt: context.now,
          });
        giver.spare -= amount;
        wanted -= amount;
      }
    }
    if (wanted > 0)
      addDeduction(
        draft,
        { paymentDueId: dueId, kind: 'waived', amount: wanted, day: row.moneyDay },
        context,
      );
  }
}
