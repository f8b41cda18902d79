import { findBundle, withBundle } from '../ledger/bundles';
import { accept, ask, refuse, type Command, type Context, type Outcome } from '../ledger/command';
import { notesFit } from '../ledger/refusals';
import type { Bundle, Ledger, Project } from '../ledger/types';
import { accountsOf } from '../payments/account';
import { addDeduction } from '../payments/adjustments';
import { conclude } from '../payments/conclude';
import { Draft } from '../payments/Draft';
import { removeDues } from '../payments/dues';
import { hasRoomFor, isOpen } from './freeLimit';
import { startHistory, withHistory, type ChangeNotes } from './history';
import { followOffers } from './offers';
import { projectIsValid, tidyProject, type ProjectFields } from './projectRules';

/** A name alone is enough. */
export type NewProject = Partial<ProjectFields> & { name: string };

export function newProject(id: string, fields: NewProject, { settings }: Ledger, { now }: Context): Project {
  const defaults = {
    status: 'awarded' as const,
    progress: 0,
    isKey: false,
    reminderOffsetsDays: settings.defaultOffsets,
  };
  return tidyProject({ id, ...defaults, ...fields, createdAt: now, updatedAt: now });
}

export function createProject(id: string, fields: NewProject): Command {
  return (ledger, context) => {
    // The same Save arriving twice is one project.
    if (findBundle(ledger, id)) return accept(ledger);

    const project = newProject(id, fields, ledger, context);
    const invalid = projectIsValid(project, ledger);
    if (invalid) return refuse(invalid);
    if (!hasRoomFor(Number(isOpen(project.status)), ledger, context.pro))
      return ask({ kind: 'projectLimit' });
    return accept(withBundle(ledger, startHistory(project, context)));
  };
}

/** Every change to a project comes through here, so none can miss its history or its offers. */
export function changeProject(
  projectId: string,
  change: Partial<ProjectFields>,
  notes: ChangeNotes = {},
): Command {
  return (ledger, context) => {
    const bundle = findBundle(ledger, projectId);
    if (!bundle) return refuse('missing');

    const wanted = tidyProject({ ...bundle.project, ...change, updatedAt: context.now });
    const invalid = projectIsValid(wanted, ledger);
    if (invalid) return refuse(invalid);
    const isReopened = isOpen(wanted.status) && !isOpen(bundle.project.status);
    if (!hasRoomFor(Number(isReopened), ledger, context.pro)) return ask({ kind: 'projectLimit' });

    const answered = followOffers(bundle, wanted, context);
    if ('question' in answered) return ask(answered.question);

    const tidyNotes = {
      status: notes.status?.trim() || undefined,
      progress: notes.progress?.trim() || undefined,
    };
    const next = withHistory(bundle, answered.project, tidyNotes, context);
    const spoiled =
      projectIsValid(next.project, ledger) ??
      notesFit(tidyNotes.status) ??
      notesFit(next.progressChanges.at(-1)?.note);
    return spoiled ? refuse(spoiled) : waiveChosenDues(withBundle(ledger, next), next, context);
  };
}

function waiveChosenDues(ledger: Ledger, bundle: Bundle, context: Context): Outcome {
  const chosen = new Set(bundle.project.status === 'cancelled' ? context.consent.waiveDueIds : []);
  const draft = new Draft(ledger);
  for (const { due, balance } of accountsOf(bundle).open) {
    if (chosen.has(due.id))
      addDeduction(
        draft,
        { paymentDueId: due.id, kind: 'waived', amount: balance, day: context.today },
        context,
      );
  }
  return conclude(draft, context);
}

export function deleteProject(projectId: string): Command {
  return (ledger, context) => {
    const bundle = findBundle(ledger, projectId);
    if (!bundle) return refuse('missing');

    const about = {
      subject: 'project' as const,
      name: bundle.project.name,
      milestones: bundle.milestones.length,
    };
    const emptied = removeDues(ledger, bundle.dues, about, context);
    if (emptied.kind !== 'accepted') return emptied;
    return accept({
      ...emptied.ledger,
      bundles: emptied.ledger.bundles.filter(({ project }) => project.id !== projectId),
    });
  };
}
