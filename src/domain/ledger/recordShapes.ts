import { memoiseByKey } from '../memoise';
import type { DeviceState, Reminder } from './document';
import { shape, type Shape } from './shape';
import type { Bundle, Project, Settings } from './types';

export type ListName = Exclude<keyof Bundle, 'project'>;
type In<Name extends ListName> = Bundle[Name][number];

export const SETTINGS_SHAPE = shape<Settings>(
  'settings',
  (is) => (of) =>
    is.currency(of.currency, 'currency') ??
    is.digits(of.amountDigits, 'amountDigits') ??
    is.offsets(of.defaultOffsets, 'defaultOffsets') ??
    is.widgetMode(of.widgetMode, 'widgetMode'),
);

export const DEVICE_SHAPE = shape<DeviceState>(
  'device settings',
  (is, maybe) => (of) =>
    is.flag(of.onboardingDone, 'onboardingDone') ??
    is.flag(of.proUnlocked, 'proUnlocked') ??
    is.list(of.reminders, 'reminders') ??
    is.appearance(of.appearance, 'appearance') ??
    is.sortField(of.sortBy, 'sortBy') ??
    is.flag(of.sortDescending, 'sortDescending') ??
    maybe.instant(of.lastBackupAt, 'lastBackupAt'),
);

export const REMINDER_SHAPE = shape<Reminder>(
  'reminder',
  (is, maybe) => (of) =>
    is.line(of.id, 'id') ??
    is.id(of.projectId, 'projectId') ??
    maybe.id(of.paymentDueId, 'paymentDueId') ??
    is.instant(of.fireAt, 'fireAt') ??
    is.line(of.osNotificationId, 'osNotificationId') ??
    is.offset(of.offsetDays, 'offsetDays') ??
    maybe.flag(of.hasFired, 'hasFired'),
);

/** The fields of every kind of record, for a ledger whose amounts have that many decimals. */
export const recordShapes = memoiseByKey(
  (digits: number): { project: Shape; lists: Record<ListName, Shape> } => ({
    project: shape<Project>(
      'project',
      (is, maybe) => (of) =>
        is.id(of.id, 'id') ??
        is.name(of.name, 'name') ??
        maybe.line(of.client, 'client') ??
        is.status(of.status, 'status') ??
        maybe.day(of.startDate, 'startDate') ??
        maybe.day(of.deadline, 'deadline') ??
        maybe.amount(of.contractValue, 'contractValue') ??
        is.percent(of.progress, 'progress') ??
        is.flag(of.isKey, 'isKey') ??
        maybe.notes(of.notes, 'notes') ??
        is.offsets(of.reminderOffsetsDays, 'reminderOffsetsDays') ??
        is.instant(of.createdAt, 'createdAt') ??
        is.instant(of.updatedAt, 'updatedAt'),
      digits,
    ),
    lists: {
      statusChanges: shape<In<'statusChanges'>>(
        'status change',
        (is, maybe) => (of) =>
          is.id(of.id, 'id') ??
          is.id(of.projectId, 'projectId') ??
          maybe.status(of.from, 'from') ??
          is.status(of.to, 'to') ??
          is.instant(of.at, 'at') ??
          maybe.notes(of.note, 'note'),
      ),
      progressChanges: shape<In<'progressChanges'>>(
        'progress change',
        (is, maybe) => (of) =>
          is.id(of.id, 'id') ??
          is.id(of.projectId, 'projectId') ??
          is.percent(of.from, 'from') ??
          is.percent(of.to, 'to') ??
          is.day(of.day, 'day') ??
          is.instant(of.at, 'at') ??
          maybe.notes(of.note, 'note'),
      ),
      deadlineChanges: shape<In<'deadlineChanges'>>(
        'deadline change',
        (is, maybe) => (of) =>
          is.id(of.id, 'id') ??
          is.id(of.projectId, 'projectId') ??
          maybe.day(of.from, 'from') ??
          maybe.day(of.to, 'to') ??
          is.instant(of.at, 'at'),
      ),
      milestones: shape<In<'milestones'>>(
        'milestone',
        (is, maybe) => (of) =>
          is.id(of.id, 'id') ??
          is.id(of.projectId, 'projectId') ??
          is.line(of.title, 'title') ??
          maybe.day(of.date, 'date') ??
          maybe.id(of.paymentDueId, 'paymentDueId') ??
          maybe.instant(of.doneAt, 'doneAt'),
      ),
      dues: shape<In<'dues'>>(
        'due',
        (is, maybe) => (of) =>
          is.id(of.id, 'id') ??
          is.id(of.projectId, 'projectId') ??
          is.line(of.label, 'label') ??
          is.amount(of.amount, 'amount') ??
          is.day(of.dueDate, 'dueDate') ??
          maybe.notes(of.notes, 'notes') ??
          is.instant(of.createdAt, 'createdAt') ??
          maybe.id(of.planId, 'planId') ??
          maybe.interval(of.planInterval, 'planInterval'),
        digits,
      ),
      receipts: shape<In<'receipts'>>(
        'receipt',
        (is, maybe) => (of) =>
          is.id(of.id, 'id') ??
          is.id(of.paymentDueId, 'paymentDueId') ??
          is.amount(of.amount, 'amount') ??
          is.day(of.receivedOn, 'receivedOn') ??
          is.method(of.method, 'method') ??
          maybe.line(of.reference, 'reference') ??
          maybe.notes(of.photoUri, 'photoUri') ??
          is.instant(of.createdAt, 'createdAt') ??
          maybe.id(of.splitId, 'splitId') ??
          maybe.flag(of.setDueAmount, 'setDueAmount'),
        digits,
      ),
      deductions: shape<In<'deductions'>>(
        'deduction',
        (is, maybe) => (of) =>
          is.id(of.id, 'id') ??
          is.id(of.paymentDueId, 'paymentDueId') ??
          is.deductionKind(of.kind, 'kind') ??
          is.amount(of.amount, 'amount') ??
          is.day(of.day, 'day') ??
          is.instant(of.createdAt, 'createdAt') ??
          maybe.id(of.receiptId, 'receiptId') ??
          maybe.id(of.refundId, 'refundId'),
        digits,
      ),
      refunds: shape<In<'refunds'>>(
        'refund',
        (is) => (of) =>
          is.id(of.id, 'id') ??
          is.id(of.paymentDueId, 'paymentDueId') ??
          is.amount(of.amount, 'amount') ??
          is.day(of.day, 'day') ??
          is.instant(of.createdAt, 'createdAt'),
        digits,
      ),
      creditMoves: shape<In<'creditMoves'>>(
        'credit move',
        (is) => (of) =>
          is.id(of.id, 'id') ??
          is.id(of.fromDueId, 'fromDueId') ??
          is.id(of.toDueId, 'toDueId') ??
          is.amount(of.amount, 'amount') ??
          is.day(of.day, 'day') ??
          is.instant(of.createdAt, 'createdAt'),
        digits,
      ),
    },
  }),
);

export const LIST_NAMES = Object.keys(recordShapes(2).lists) as readonly ListName[];
