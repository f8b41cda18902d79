import { groupBy } from '../lists';
import { accountsOf, brokenMoneyRule } from '../payments/account';
import { bundlesById } from './bundles';
import { flaw, type Flaw } from './flaw';
import type { Bundle, CreditMove, Ledger } from './types';

export function referencesFlaw(ledger: Ledger): Flaw {
  if (bundlesById(ledger).size < ledger.bundles.length) return 'A project is there twice.';
  for (const bundle of ledger.bundles) {
    const found = projectFlaw(bundle) ?? historyFlaw(bundle) ?? duesFlaw(bundle) ?? deductionsFlaw(bundle);
    if (found) return found;
  }
  return undefined;
}

function projectFlaw({
  project,
  dues,
  milestones,
  statusChanges,
  progressChanges,
  deadlineChanges,
}: Bundle): Flaw {
  if (project.startDate && project.deadline && project.deadline < project.startDate) {
    return flaw('project', project, 'has a deadline before its start date');
  }
  const isStray = (record: { projectId: string }): boolean => record.projectId !== project.id;
  const hasStray =
    dues.some(isStray) ||
    milestones.some(isStray) ||
    statusChanges.some(isStray) ||
    progressChanges.some(isStray) ||
    deadlineChanges.some(isStray);
  return hasStray ? flaw('project', project, 'holds a record of another project') : undefined;
}

function historyFlaw({ project, statusChanges }: Bundle): Flaw {
  const isChain = statusChanges.every((change, at) => {
    const earlier = at === 0 ? undefined : statusChanges[at - 1];
    return change.from === earlier?.to && (!earlier || earlier.at <= change.at);
  });
  const endsRight = statusChanges.at(-1)?.to === project.status;
  return isChain && endsRight ? undefined : flaw('project', project, 'has a status history with a gap');
}

function duesFlaw(bundle: Bundle): Flaw {
  const { byId, all } = accountsOf(bundle);
  const isOrphan = ({ paymentDueId }: { paymentDueId?: string }): boolean =>
    paymentDueId !== undefined && !byId.has(paymentDueId);
  const orphanIn = (noun: string, records: readonly { paymentDueId?: string }[]): Flaw => {
    const orphan = records.find(isOrphan);
    return orphan && flaw(noun, orphan, `is for an unknown due: ${orphan.paymentDueId}`);
  };

  const broken = all.find(brokenMoneyRule);
  if (broken) {
    const isRefunds = brokenMoneyRule(broken) === 'refundsAboveReceipts';
    return flaw(
      'due',
      broken.due,
      isRefunds ? 'has more refunded than received' : 'has tax and fees above its amount',
    );
  }
  return (
    orphanIn('receipt', bundle.receipts) ??
    orphanIn('deduction', bundle.deductions) ??
    orphanIn('refund', bundle.refunds) ??
    orphanIn('milestone', bundle.milestones)
  );
}

function deductionsFlaw({ deductions, receipts, refunds }: Bundle): Flaw {
  if (deductions.length === 0) return undefined;
  const dueOf = new Map([...receipts, ...refunds].map((record) => [record.id, record.paymentDueId]));
  const stray = deductions.find(({ receiptId, refundId, paymentDueId }) => {
    const owner = receiptId ?? refundId;
    return owner !== undefined && dueOf.get(owner) !== paymentDueId;
  });
  return stray && flaw('deduction', stray, 'belongs to an unknown receipt or refund');
}

/** Each end of a move must be a due of a project that holds the very same move. */
export function creditMovesFlaw(ledger: Ledger): Flaw {
  const holdings: { move: CreditMove; ends: number }[] = [];
  for (const bundle of ledger.bundles) {
    for (const move of bundle.creditMoves) {
      const { byId } = accountsOf(bundle);
      holdings.push({ move, ends: Number(byId.has(move.fromDueId)) + Number(byId.has(move.toDueId)) });
    }
  }
  for (const [first, second, third] of groupBy(holdings, ({ move }) => move.id).values()) {
    if (!first) continue;
    const { move } = first;
    if (move.fromDueId === move.toDueId) return flaw('credit move', move, 'goes from a due to itself');
    const isTwin =
      !second ||
      (['amount', 'fromDueId', 'toDueId'] as const).every((field) => second.move[field] === move[field]);
    if (third || !isTwin) return flaw('credit move', move, `has an id that is used twice: ${move.id}`);
    const isWhole = second ? first.ends === 1 && second.ends === 1 : first.ends === 2;
    if (!isWhole) return flaw('credit move', move, 'is for an unknown due');
  }
  return undefined;
}
