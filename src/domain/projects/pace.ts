import { daysBetween, type Day } from '../days/day';
import type { Project } from '../ledger/types';

export type Pace = 'late' | 'behind' | 'on_track';

/** How many points progress may trail the calendar and still be on track. */
const SLACK = 15;

export function paceOf({ status, progress, startDate, deadline }: Project, today: Day): Pace | undefined {
  if (status !== 'awarded' || progress === 100 || !deadline) return undefined;
  if (deadline < today) return 'late';
  if (!startDate || progress === 0) return undefined;
  const isBehind =
    100 * daysBetween(startDate, today) > (progress + SLACK) * daysBetween(startDate, deadline);
  return isBehind ? 'behind' : 'on_track';
}

/** Where today falls from the start (0) to the deadline (1), if it falls between them. */
export function timeUsed({ startDate, deadline }: Project, today: Day): number | undefined {
  if (!startDate || !deadline || today < startDate || today > deadline) return undefined;
  return startDate === deadline ? 1 : daysBetween(startDate, today) / daysBetween(startDate, deadline);
}
