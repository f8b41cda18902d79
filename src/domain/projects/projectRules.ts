import { areOffsets, fitsIn, isWholeBetween, LIMITS } from '../ledger/limits';
import { amountInRange, dayExists, lineFits, notesFit, unless, type Verdict } from '../ledger/refusals';
import type { Ledger, Project } from '../ledger/types';
import { tidy } from '../text/searchText';

export type ProjectFields = Omit<Project, 'id' | 'createdAt' | 'updatedAt'>;

export function tidyProject(project: Project): Project {
  return {
    ...project,
    name: tidy(project.name),
    client: tidy(project.client ?? '') || undefined,
    notes: project.notes?.trim() || undefined,
    reminderOffsetsDays: [...new Set(project.reminderOffsetsDays)].sort((a, b) => b - a),
  };
}

export function nameIsValid(name: string): Verdict {
  return unless(tidy(name) !== '', 'nameMissing') ?? unless(fitsIn(tidy(name), LIMITS.name), 'nameTooLong');
}

export function deadlineFollowsStart({
  startDate,
  deadline,
}: Pick<Project, 'startDate' | 'deadline'>): Verdict {
  return unless(!startDate || !deadline || deadline >= startDate, 'deadlineBeforeStart');
}

export function projectIsValid(project: Project, ledger: Ledger): Verdict {
  return (
    nameIsValid(project.name) ??
    lineFits(project.client) ??
    notesFit(project.notes) ??
    dayExists(project.startDate) ??
    dayExists(project.deadline) ??
    deadlineFollowsStart(project) ??
    (project.contractValue === undefined ? undefined : amountInRange(project.contractValue, ledger)) ??
    unless(isWholeBetween(project.progress, 0, 100), 'badProgress') ??
    unless(areOffsets(project.reminderOffsetsDays), 'badOffsets')
  );
}
