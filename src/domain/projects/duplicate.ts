import { dayAt, daysBetween, monthsBetween, plusDays, plusMonths, type Day } from '../days/day';
import { findBundle, withBundle } from '../ledger/bundles';
import { accept, refuse, type Command } from '../ledger/command';
import { dayExists } from '../ledger/refusals';
import type { PaymentDue, Project } from '../ledger/types';
import { groupBy } from '../lists';
import { createProject, type NewProject } from './commands';

/** Where a day of the original falls in a copy that starts on `startDate`. */
function shiftToStart(original: Project, startDate: Day, day: Day): Day {
  return plusDays(day, daysBetween(original.startDate ?? dayAt(original.createdAt), startDate));
}

/** What a copy starts from: the same terms, and none of the progress. */
export function copyFields(original: Project, startDate: Day): NewProject {
  const { name, client, contractValue, isKey, notes, reminderOffsetsDays, deadline } = original;
  return {
    name,
    client,
    contractValue,
    isKey,
    notes,
    reminderOffsetsDays,
    startDate,
    deadline: deadline && shiftToStart(original, startDate, deadline),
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

    const shift = (day: Day): Day => shiftToStart(original.project, fields.startDate ?? context.today, day);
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
