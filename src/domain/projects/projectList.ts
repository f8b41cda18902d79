import type { Day } from '../days/day';
import type { SortField } from '../ledger/document';
import type { Bundle, Ledger, Project, ProjectStatus } from '../ledger/types';
import { compare } from '../lists';
import { memoiseOn } from '../memoise';
import { hasLiveDeadline, noneByStatus } from '../summary/dashboard';
import { matcherFor, searchText } from '../text/searchText';
import { isOpen } from './freeLimit';

export interface ProjectFilter {
  status?: ProjectStatus;
  deadlines?: 'upcoming' | 'missed';
  query?: string;
}

export const projectSearchText = memoiseOn((project: Project) =>
  searchText(`${project.name} ${project.client ?? ''}`),
);

// Padding numbers puts "Phase 2" before "Phase 10" without a collator, which is slow in Hermes.
const nameKey = memoiseOn((project: Project) =>
  searchText(project.name).replace(/\d+/g, (number) => number.padStart(12, '0')),
);

const SORT_KEYS: Record<SortField, (project: Project) => string | number | undefined> = {
  deadline: (project) => project.deadline,
  name: (project) => nameKey(project),
  value: (project) => project.contractValue,
};

/** Projects without the field come last either way. By deadline, open projects come before closed ones. */
export function sortProjects(ledger: Ledger, by: SortField, descending: boolean): Bundle[] {
  const direction = descending ? -1 : 1;
  return ledger.bundles
    .map((bundle, position) => {
      const key = SORT_KEYS[by](bundle.project);
      const band =
        (by === 'deadline' && !isOpen(bundle.project.status) ? 2 : 0) + (key === undefined ? 1 : 0);
      return { bundle, position, band, key: key ?? 0 };
    })
    .sort((a, b) => a.band - b.band || direction * compare(a.key, b.key) || b.position - a.position)
    .map(({ bundle }) => bundle);
}

/** `counts` follow every part of the filter but the status, so that each chip says what it would show. */
export function filterProjects(
  sorted: readonly Bundle[],
  { status, deadlines, query = '' }: ProjectFilter,
  today: Day,
): { bundles: Bundle[]; counts: Record<ProjectStatus | 'all', number> } {
  const matches = matcherFor(query);
  const counts = { ...noneByStatus(), all: 0 };
  const bundles = sorted.filter(({ project }) => {
    if (deadlines && !(hasLiveDeadline(project) && project.deadline < today === (deadlines === 'missed')))
      return false;
    if (matches && !matches(projectSearchText(project))) return false;
    counts.all += 1;
    counts[project.status] += 1;
    return !status || project.status === status;
  });
  return { bundles, counts };
}

/** For pickers: open projects first, and the latest added first. */
export function pickableProjects(ledger: Ledger, query: string): Project[] {
  const matches = matcherFor(query);
  const found = ledger.bundles
    .map(({ project }) => project)
    .filter((project) => !matches || matches(projectSearchText(project)))
    .reverse();
  return [...found.filter(({ status }) => isOpen(status)), ...found.filter(({ status }) => !isOpen(status))];
}
