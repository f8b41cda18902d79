import { dayAt, daysBetween, type Day } from '../days/day';
import type { Bundle } from '../ledger/types';
import { isOpen } from './freeLimit';

/** `time` runs from 0 on the first day to 1 on the last. */
export interface CurvePoint {
  time: number;
  progress: number;
}

export interface ProgressCurve {
  first: Day;
  last: Day;
  actual: CurvePoint[];
  /** The straight line from the start to the deadline. Empty without a deadline. */
  planned: CurvePoint[];
}

export function progressCurve({ project, progressChanges }: Bundle, today: Day): ProgressCurve {
  const start = project.startDate ?? dayAt(project.createdAt);
  const steps = progressChanges.map(({ day, to }) => ({ day, progress: to }));
  if (steps.length === 0 || (isOpen(project.status) && steps.every(({ day }) => day < today)))
    steps.push({ day: today, progress: project.progress });

  const days = [start, project.deadline ?? start, ...steps.map(({ day }) => day)].sort();
  const [first = start, last = start] = [days[0], days.at(-1)];
  const timeOf = (day: Day): number =>
    first === last ? 1 : daysBetween(first, day) / daysBetween(first, last);

  return {
    first,
    last,
    actual: [
      { time: 0, progress: progressChanges[0]?.from ?? project.progress },
      ...steps.map(({ day, progress }) => ({ time: timeOf(day), progress })),
    ],
    planned:
      project.deadline && project.deadline > start
        ? [
            { time: timeOf(start), progress: 0 },
            { time: timeOf(project.deadline), progress: 100 },
          ]
        : [],
  };
}
