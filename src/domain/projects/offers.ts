import type { Context } from '../ledger/command';
import type { Question } from '../ledger/questions';
import type { Bundle, Project } from '../ledger/types';
import { accountsOf, oldestFirst } from '../payments/account';
import { isOpen } from './freeLimit';

/** What a change to a project offers the owner, and the project once they have answered. */
export function followOffers(
  bundle: Bundle,
  project: Project,
  { consent, today }: Context,
): { project: Project } | { question: Question } {
  const before = bundle.project;
  const { balance: owed, open } = accountsOf(bundle);
  const becomes = (status: Project['status']): boolean =>
    project.status === status && before.status !== status;

  if (becomes('completed') && project.progress < 100) {
    if (consent.fillProgress === undefined) return { question: { kind: 'completion', project, owed } };
    return { project: consent.fillProgress ? { ...project, progress: 100 } : project };
  }

  if (becomes('cancelled') && open.length > 0 && !consent.waiveDueIds) {
    return { question: { kind: 'cancellation', project, openDues: open.slice().sort(oldestFirst) } };
  }

  const { deadline } = project;
  const isReopened = isOpen(project.status) && !isOpen(before.status);
  if (isReopened && deadline && deadline < today && deadline === before.deadline) {
    if (!consent.deadline) return { question: { kind: 'newDeadline', project, missed: deadline } };
    return { project: { ...project, deadline: consent.deadline } };
  }

  if (
    project.progress === 100 &&
    before.progress < 100 &&
    isOpen(project.status) &&
    project.status === before.status
  ) {
    if (consent.markCompleted === undefined) return { question: { kind: 'fullProgress', project, owed } };
    return { project: consent.markCompleted ? { ...project, status: 'completed' } : project };
  }
  return { project };
}
