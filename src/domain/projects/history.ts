import { dateOf, dayAt, type Day } from '../days/day';
import { bareBundle, findBundle, withBundle } from '../ledger/bundles';
import { accept, refuse, type Command, type Context } from '../ledger/command';
import { dayHasCome, notesFit, unless, type Verdict } from '../ledger/refusals';
import type { Bundle, ProgressChange, Project, StatusChange } from '../ledger/types';
import { withRecord } from '../lists';

export interface ChangeNotes {
  status?: string;
  progress?: string;
}

/** A new project with its first StatusChange, dated at the start date if that is past. */
export function startHistory(project: Project, context: Context): Bundle {
  const { id: projectId, startDate, status, progress } = project;
  const at = startDate && startDate < context.today ? dateOf(startDate).toISOString() : context.now;
  const bundle = {
    ...bareBundle(project),
    statusChanges: [{ id: context.newId(), projectId, to: status, at }],
  };
  return progress === 0
    ? bundle
    : { ...bundle, progressChanges: withProgress(bundle, 0, progress, undefined, context) };
}

/** Puts the changed project in its bundle, and writes down each change of status, progress and deadline. */
export function withHistory(bundle: Bundle, project: Project, notes: ChangeNotes, context: Context): Bundle {
  const { project: before, statusChanges, deadlineChanges } = bundle;
  const next = { ...bundle, project };
  const projectId = project.id;

  if (project.status !== before.status) {
    // A clock that was set back must not break the order of the chain.
    const latest = statusChanges.at(-1)?.at ?? context.now;
    const at = latest > context.now ? latest : context.now;
    next.statusChanges = [
      ...statusChanges,
      { id: context.newId(), projectId, from: before.status, to: project.status, at, note: notes.status },
    ];
  }
  if (project.deadline !== before.deadline) {
    next.deadlineChanges = [
      ...deadlineChanges,
      { id: context.newId(), projectId, from: before.deadline, to: project.deadline, at: context.now },
    ];
  }
  if (project.progress !== before.progress || notes.progress) {
    next.progressChanges = withProgress(bundle, before.progress, project.progress, notes.progress, context);
  }
  return next;
}

/** Changes on one day merge into one, which vanishes if they cancel out and carry no note. */
function withProgress(
  { project, progressChanges }: Bundle,
  from: number,
  to: number,
  note: string | undefined,
  context: Context,
): ProgressChange[] {
  const last = progressChanges.at(-1);
  const earlier = last?.day === context.today ? last : undefined;
  const change = {
    id: earlier?.id ?? context.newId(),
    projectId: project.id,
    from: earlier?.from ?? from,
    to,
    day: context.today,
    at: context.now,
    note: [...new Set([earlier?.note, note])].filter(Boolean).join(' · ') || undefined,
  };
  const others = earlier ? progressChanges.slice(0, -1) : progressChanges.slice();
  return change.from === change.to && !change.note ? others : [...others, change];
}

/** The days that a status change may be moved to: those between its neighbours. */
export function correctableDays(
  { statusChanges }: Bundle,
  changeId: string,
  today: Day,
): { from?: Day; to: Day } {
  const at = statusChanges.findIndex(({ id }) => id === changeId);
  const [earlier, later] = [statusChanges[at - 1], statusChanges[at + 1]];
  return { from: earlier && dayAt(earlier.at), to: later ? dayAt(later.at) : today };
}

export function dayFitsHistory(bundle: Bundle, change: StatusChange, day: Day, today: Day): Verdict {
  if (day === dayAt(change.at)) return undefined;
  const { from = day, to } = correctableDays(bundle, change.id, today);
  return dayHasCome(day, today) ?? unless(day >= from && day <= to, 'outsideNeighbours');
}

export function correctStatusChange(
  projectId: string,
  changeId: string,
  correction: { day: Day; note?: string },
): Command {
  return (ledger, context) => {
    const bundle = findBundle(ledger, projectId);
    const position = bundle?.statusChanges.findIndex(({ id }) => id === changeId) ?? -1;
    const change = bundle?.statusChanges[position];
    if (!bundle || !change) return refuse('missing');

    const { day } = correction;
    const note = correction.note?.trim() || undefined;
    const isMoved = day !== dayAt(change.at);
    const invalid = notesFit(note) ?? dayFitsHistory(bundle, change, day, context.today);
    if (invalid) return refuse(invalid);

    const latest = bundle.statusChanges[position + 1]?.at ?? context.now;
    const earliest = bundle.statusChanges[position - 1]?.at ?? '';
    const noon = dateOf(day).toISOString();
    const capped = noon > latest ? latest : noon;
    const at = isMoved ? (capped < earliest ? earliest : capped) : change.at;
    return accept(
      withBundle(ledger, {
        ...bundle,
        statusChanges: withRecord(bundle.statusChanges, { ...change, at, note }),
      }),
    );
  };
}
