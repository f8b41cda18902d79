import { memoiseOn } from '../memoise';
import type { Bundle, Ledger, Project } from './types';

export function bareBundle(project: Project): Bundle {
  return {
    project,
    statusChanges: [],
    progressChanges: [],
    deadlineChanges: [],
    milestones: [],
    dues: [],
    receipts: [],
    deductions: [],
    refunds: [],
    creditMoves: [],
  };
}

export function findBundle(ledger: Ledger, projectId: string | undefined): Bundle | undefined {
  return ledger.bundles.find((bundle) => bundle.project.id === projectId);
}

/** Replaces that project's bundle, or adds it. Every other bundle stays the same object. */
export function withBundle(ledger: Ledger, bundle: Bundle): Ledger {
  const bundles = ledger.bundles.slice();
  const at = bundles.findIndex(({ project }) => project.id === bundle.project.id);
  bundles[at < 0 ? bundles.length : at] = bundle;
  return { ...ledger, bundles };
}

/** For many look-ups in one ledger. For a single one, `findBundle` is quicker. */
export const bundlesById = memoiseOn(
  (ledger: Ledger): ReadonlyMap<string, Bundle> =>
    new Map(ledger.bundles.map((bundle) => [bundle.project.id, bundle])),
);
