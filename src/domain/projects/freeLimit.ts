import { LIMITS } from '../ledger/limits';
import type { Ledger, ProjectStatus } from '../ledger/types';
import { memoiseOn } from '../memoise';

export function isOpen(status: ProjectStatus): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

export const openProjectCount = memoiseOn(
  (ledger: Ledger) => ledger.bundles.filter(({ project }) => isOpen(project.status)).length,
);

/** Whether that many more open projects may be added. Those that exist are never locked. */
export function hasRoomFor(added: number, ledger: Ledger, pro: boolean): boolean {
  return pro || added === 0 || openProjectCount(ledger) + added <= LIMITS.freeOpenProjects;
}
