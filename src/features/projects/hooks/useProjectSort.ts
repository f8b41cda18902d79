import { choose } from '@/components/sheets/choose';
import type { SortField } from '@/domain/ledger/document';
import type { Bundle, Ledger } from '@/domain/ledger/types';
import { sortProjects } from '@/domain/projects/projectList';
import { wasSaved } from '@/flows/runCommand';
import { useStore, useStored } from '@/store/hooks';

const SORTS: { label: string; sortBy: SortField; sortDescending: boolean }[] = [
  { label: 'Deadline, soonest first', sortBy: 'deadline', sortDescending: false },
  { label: 'Deadline, latest first', sortBy: 'deadline', sortDescending: true },
  { label: 'Name, A to Z', sortBy: 'name', sortDescending: false },
  { label: 'Name, Z to A', sortBy: 'name', sortDescending: true },
  { label: 'Value, highest first', sortBy: 'value', sortDescending: true },
  { label: 'Value, lowest first', sortBy: 'value', sortDescending: false },
];

export function useProjectSort(ledger: Ledger): {
  sorted: Bundle[];
  sortName?: string;
  chooseSort(): Promise<void>;
} {
  const { updateDevice } = useStore();
  const by = useStored(({ device }) => device.sortBy);
  const descending = useStored(({ device }) => device.sortDescending);
  const current = SORTS.find(({ sortBy, sortDescending }) => sortBy === by && sortDescending === descending);

  async function chooseSort(): Promise<void> {
    const sort = await choose(
      'Sort projects',
      SORTS.map((value) => ({ value, label: value.label })),
      current,
    );
    if (sort) wasSaved(await updateDevice({ sortBy: sort.sortBy, sortDescending: sort.sortDescending }));
  }
  return { sorted: sortProjects(ledger, by, descending), sortName: current?.label, chooseSort };
}
