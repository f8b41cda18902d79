import { dayAt, daysBetween, monthsBetween, plusDays, plusMonths, type Day } from '../days/day';
import { findBundle, withBundle } from '../ledger/bundles';
import { accept, refuse, type Command } from '../ledger/command';
import { dayExists } from '../ledger/refusals';
import type { Bundle, PaymentDue } from '../ledger/types';
import { groupBy } from '../lists';
import { createProject, type NewProject } from './commands';

/** How far a copy that starts on `startDate` lies from the original, or without a start, from its earliest day. */
function daysAhead({ project, dues, milestones }: Bundle, startDate: Day): number {
  const [earliest = startDate] = [
    dayAt(project.createdAt),
    project.deadline,
    ...dues.map(({ dueDate }) => dueDate),
    ...milestones.map(({ date }) => date),
  ].sort();
  return daysBetween(project.startDate ?? earliest, startDate);
}

/** What a copy starts from: the same terms, and none of the progress. */
export function copyFields(original: Bundle, startDate: Day): NewProject {
  const { name, client, contractValue, isKey, notes, reminderOffsetsDays, deadline } = original.project;
  return {
    name,
    client,
    contractValue,
    isKey,
    notes,
    reminderOffsetsDays,
    startDate,
    deadline: deadline && plusDays(deadline, daysAhead(original, startDate)),
  };
}

/** A new project with the original's milestones and dues. Receipts and history stay behind. */
export function duplicateProject(originalId: string, id: string, fields: NewProject): Command {
  return (ledger, context) => {
    const original = findBundle(ledger, originalId);
    if (!original) return refuse('missing');
    const created = createProject(id, fields)(ledger, context);
    const copy = created.kind === 'accepted' && created.ledger !== ledger && findBundle(created.ledger, id);
    if (!copy) return created;

    const ahead = daysAhead(original, fields.startDate ?? context.today);
    const shift = (day: Day): Day => plusDays(day, ahead);
    const plans = groupBy(original.dues, ({ planId }) => planId);
    // A monthly plan stays on one day of the month.
    const shiftDue = ({ dueDate, planId, planInterval }: PaymentDue): Day => {
      const first = (planInterval === 'month' && plans.get(planId)?.[0]?.dueDate) || dueDate;
      return plusMonths(shift(first), monthsBetween(first, dueDate));
    };
    const freshIds = new Map<string, string>();
    const fresh = (oldId: string): string => {
      const newId = freshIds.get(oldId) ?? context.newId();
      freshIds.set(oldId, newId);
      return newId;
    };

    const dues = original.dues.map((due) => ({
      ...due,
      id: fresh(due.id),
      projectId: id,
      dueDate: shiftDue(due),
      createdAt: context.now,
      planId: due.planId && fresh(due.planId),
    }));
    const milestones = original.milestones.map(({ title, date, paymentDueId }) => ({
      id: context.newId(),
      projectId: id,
      title,
      date: date && shift(date),
      paymentDueId: paymentDueId && fresh(paymentDueId),
    }));
    const invalid = [...dues.map(({ dueDate }) => dueDate), ...milestones.map(({ date }) => date)]
      .map(dayExists)
      .find(Boolean);
    return invalid ? refuse(invalid) : accept(withBundle(ledger, { ...copy, dues, milestones }));
  };
}
