import { bundlesById } from '../ledger/bundles';
import type { Bundle, CreditMove, Ledger, PaymentDue } from '../ledger/types';
import { groupBy, withoutRecord, withRecord } from '../lists';
import { accountsOf, bundleOfDue, tally, type Account } from './account';
import { recordsOf, type DueRecords } from './dueRecords';

/**
 * A command's working copy of the dues that it touches. The ledger itself never changes, and the work
 * is in proportion to those dues and their projects. Commands check that a record exists before they open it.
 */
export class Draft {
  private readonly opened = new Map<string, DueRecords>();
  private readonly originals = new Map<string, Account>();
  private readonly bundles = new Map<string, Bundle>();

  constructor(readonly ledger: Ledger) {}

  /** The due's records. Assign to their fields to change them. */
  open(dueId: string): DueRecords {
    const known = this.opened.get(dueId);
    if (known) return known;

    const bundle = bundleOfDue(this.ledger, dueId);
    const account = bundle && accountsOf(bundle).byId.get(dueId);
    if (!bundle || !account || this.originals.has(dueId)) throw new Error(`No due ${dueId}`);

    const records = recordsOf(bundle, account.due);
    this.bundles.set(bundle.project.id, bundle);
    this.originals.set(dueId, account);
    this.opened.set(dueId, records);
    return records;
  }

  add(due: PaymentDue): DueRecords {
    const records = { due, receipts: [], deductions: [], refunds: [], creditMoves: [] };
    this.opened.set(due.id, records);
    return records;
  }

  remove(dueId: string): void {
    for (const move of this.open(dueId).creditMoves) this.putMove({ ...move, amount: 0 });
    this.opened.delete(dueId);
  }

  /** Writes a credit move at both of its ends. An amount of 0 removes it. */
  putMove(move: CreditMove): void {
    for (const end of [this.open(move.fromDueId), this.open(move.toDueId)]) {
      end.creditMoves =
        move.amount > 0 ? withRecord(end.creditMoves, move) : withoutRecord(end.creditMoves, move.id);
    }
  }

  openedIds(): string[] {
    return [...this.opened.keys()];
  }

  account(dueId: string): Account {
    const records = this.open(dueId);
    return tally(this.bundle(records.due.projectId).project, [records.due], records).all[0] as Account;
  }

  /** How an opened due stood before this change. A new due has no past. */
  original(dueId: string): Account | undefined {
    return this.originals.get(dueId);
  }

  toLedger(): Ledger {
    const byProject = groupBy([...this.opened.values()], ({ due }) => this.bundle(due.projectId).project.id);
    const bundles = this.ledger.bundles.slice();
    for (const [projectId, bundle] of this.bundles)
      bundles[bundles.indexOf(bundle)] = this.rewrite(bundle, byProject.get(projectId) ?? []);
    return { ...this.ledger, bundles };
  }

  private bundle(projectId: string): Bundle {
    const bundle = this.bundles.get(projectId) ?? bundlesById(this.ledger).get(projectId);
    if (!bundle) throw new Error(`No project ${projectId}`);
    this.bundles.set(projectId, bundle);
    return bundle;
  }

  private rewrite(bundle: Bundle, edited: readonly DueRecords[]): Bundle {
    const wasOpened = (dueId: string): boolean => this.originals.has(dueId);
    const ofOpenedDue = (record: { paymentDueId: string }): boolean => wasOpened(record.paymentDueId);
    const hasLeft = (dueId: string): boolean =>
      wasOpened(dueId) && this.opened.get(dueId)?.due.projectId !== bundle.project.id;
    const restsHere = (dueId: string): boolean => !wasOpened(dueId) && accountsOf(bundle).byId.has(dueId);

    return {
      ...bundle,
      milestones: bundle.milestones.map((milestone) =>
        milestone.paymentDueId && hasLeft(milestone.paymentDueId)
          ? { ...milestone, paymentDueId: undefined }
          : milestone,
      ),
      dues: merge(
        bundle.dues,
        (due) => wasOpened(due.id),
        edited.map(({ due }) => due),
      ),
      receipts: merge(
        bundle.receipts,
        ofOpenedDue,
        edited.flatMap(({ receipts }) => receipts),
      ),
      deductions: merge(
        bundle.deductions,
        ofOpenedDue,
        edited.flatMap(({ deductions }) => deductions),
      ),
      refunds: merge(
        bundle.refunds,
        ofOpenedDue,
        edited.flatMap(({ refunds }) => refunds),
      ),
      creditMoves: merge(
        bundle.creditMoves,
        (move) => !restsHere(move.fromDueId) && !restsHere(move.toDueId),
        edited.flatMap(({ creditMoves }) => creditMoves),
      ),
    };
  }
}

/** Swaps the records that were open to change for their edited versions, keeping the order of entry. */
function merge<Item extends { id: string }>(
  before: readonly Item[],
  wasOpen: (item: Item) => boolean,
  edited: readonly Item[],
): Item[] {
  const unplaced = new Map(edited.map((item) => [item.id, item]));
  const merged: Item[] = [];
  for (const item of before) {
    const version = unplaced.get(item.id) ?? (wasOpen(item) ? undefined : item);
    if (version) merged.push(version);
    unplaced.delete(item.id);
  }
  return merged.concat([...unplaced.values()]);
}
