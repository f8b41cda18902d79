import { bareBundle } from '../ledger/bundles';
import { isRecord } from '../ledger/fieldRules';
import { flaw, shapeFlaw } from '../ledger/flaw';
import { LIMITS } from '../ledger/limits';
import { LIST_NAMES, recordShapes, type ListName } from '../ledger/recordShapes';
import type { Shape } from '../ledger/shape';
import type { Bundle, Project, StatusChange } from '../ledger/types';
import { compare } from '../lists';
import { knownFields } from './knownFields';

type FlatRecord = { id: string } & Partial<
  Record<'projectId' | 'paymentDueId' | 'fromDueId' | 'toDueId', string>
>;

const REQUIRED_LISTS = ['projects', 'statusChanges', 'dues', 'receipts'];

/** Sorts a backup's flat lists into one bundle per project, or says which record is wrong. */
export function bundleRecords(file: Record<string, unknown>, digits: number): Bundle[] | string {
  const shapes = recordShapes(digits);
  const projects = readList(file, 'projects', shapes.project);
  if (typeof projects === 'string') return projects;

  const byProject = new Map<string | undefined, Bundle>(
    projects.map((project) => [project.id, bareBundle(project as Project)]),
  );
  const byDue = new Map<string | undefined, Bundle>();

  for (const name of LIST_NAMES) {
    const shape = shapes.lists[name];
    const records = readList(file, name, shape);
    if (typeof records === 'string') return records;

    for (const record of records) {
      const owners = record.projectId ? byProject : byDue;
      let previous: Bundle | undefined;
      for (const id of record.fromDueId
        ? [record.fromDueId, record.toDueId]
        : [record.projectId ?? record.paymentDueId]) {
        const bundle = owners.get(id);
        if (!bundle)
          return flaw(shape.noun, record, `is for an unknown ${record.projectId ? 'project' : 'due'}: ${id}`);
        if (bundle !== previous) listOf(bundle, name).push(record);
        if (name === 'dues') byDue.set(record.id, bundle);
        previous = bundle;
      }
    }
  }
  return [...byProject.values()].map((bundle) => ({ ...bundle, statusChanges: unbrokenHistory(bundle) }));
}

function listOf(bundle: Bundle, name: ListName): FlatRecord[] {
  return bundle[name] as readonly FlatRecord[] as FlatRecord[];
}

function readList(file: Record<string, unknown>, name: string, shape: Shape): FlatRecord[] | string {
  const list = file[name] ?? (REQUIRED_LISTS.includes(name) ? undefined : []);
  if (!Array.isArray(list)) return `This backup has no list of ${name}.`;

  const records = new Map<string, FlatRecord>();
  for (const item of list) {
    const record = isRecord(item) ? knownFields(item, shape) : undefined;
    const found = shapeFlaw(record, shape);
    if (found) return found;
    const flat = record as FlatRecord;
    if (records.has(flat.id)) return flaw(shape.noun, flat, `has an id that is used twice: ${flat.id}`);
    records.set(flat.id, flat);
  }
  return [...records.values()];
}

/** A file may hold only part of a history. What is there is linked up and made to end in the current status. */
function unbrokenHistory({ project, statusChanges }: Bundle): StatusChange[] {
  const changes = statusChanges.slice().sort((a, b) => compare(a.at, b.at));
  const made = (role: string, to: Project['status'], at: string): StatusChange => ({
    id: `${role}-${changes.length}-${project.id.slice(16 - LIMITS.id)}`,
    projectId: project.id,
    to,
    at,
  });

  const [first, last] = [changes[0], changes.at(-1)];
  if (first?.from)
    changes.unshift(made('first', first.from, project.createdAt < first.at ? project.createdAt : first.at));
  if (!last) changes.push(made('first', project.status, project.createdAt));
  else if (last.to !== project.status)
    changes.push(made('last', project.status, project.updatedAt > last.at ? project.updatedAt : last.at));

  return changes.map((change, at) =>
    change.from === changes[at - 1]?.to ? change : { ...change, from: changes[at - 1]?.to },
  );
}
