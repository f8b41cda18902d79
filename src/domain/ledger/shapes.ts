import { isDay } from '../days/day';
import { memoiseByKey } from '../memoise';
import { largestAmount } from '../money/amount';
import { findCurrency } from '../money/currencies';
import { APPEARANCES, SORT_FIELDS, type DeviceState, type Reminder } from './document';
import { areOffsets, fitsIn, isWholeBetween, LIMITS } from './limits';
import {
  DEDUCTION_KINDS,
  INTERVALS,
  METHODS,
  PROJECT_STATUSES,
  WIDGET_MODES,
  type Bundle,
  type Project,
  type Settings,
} from './types';

// Plain guards rather than yup, which takes about thirty times as long over a whole ledger.

interface Rule {
  holds(value: unknown): boolean;
  expected: string;
  isOptional?: boolean;
}

export interface Field extends Required<Rule> {
  name: string;
}

export interface Shape {
  noun: string;
  fields: readonly Field[];
}

export type ListName = Exclude<keyof Bundle, 'project'>;

function shape<Of>(noun: string, rules: Record<keyof Of, Rule>): Shape {
  const fields = Object.entries<Rule>(rules).map(([name, { holds, expected, isOptional = false }]) => ({
    name,
    holds,
    expected,
    isOptional,
  }));
  return { noun, fields };
}

const optional = (rule: Rule): Rule => ({ ...rule, isOptional: true });
const oneOf = (values: readonly unknown[]): Rule => ({
  holds: (value) => values.includes(value),
  expected: `one of ${values.join(', ')}`,
});
const whole = (least: number, most: number): Rule => ({
  holds: (value) => isWholeBetween(value, least, most),
  expected: `a whole number from ${least} to ${most}`,
});
const text = (most: number): Rule => ({
  holds: (value) =>
    typeof value === 'string' && value !== '' && (value.length <= most || fitsIn(value, most)),
  expected: `text of 1 to ${most} characters`,
});

const id = text(LIMITS.id);
const line = text(LIMITS.line);
const notes = optional(text(LIMITS.notes));
const status = oneOf(PROJECT_STATUSES);
const percent = whole(0, 100);
const day: Rule = { holds: isDay, expected: 'a real date from 1900 to 2199, written as YYYY-MM-DD' };
const flag: Rule = { holds: (value) => typeof value === 'boolean', expected: 'true or false' };
const offsets: Rule = {
  holds: areOffsets,
  expected: `a list of up to ${LIMITS.offsets} numbers from 0 to ${LIMITS.offsetDays}`,
};
const instant: Rule = {
  holds: (value) =>
    typeof value === 'string' && value.length === 24 && value[23] === 'Z' && !Number.isNaN(Date.parse(value)),
  expected: 'a date and time such as 2027-01-07T09:30:00.000Z',
};

export const SETTINGS_SHAPE = shape<Settings>('settings', {
  currency: {
    holds: (code) => typeof code === 'string' && findCurrency(code) !== undefined,
    expected: 'an ISO 4217 code',
  },
  amountDigits: whole(0, LIMITS.amountDigits),
  defaultOffsets: offsets,
  widgetMode: oneOf(WIDGET_MODES),
});

const REMINDER_SHAPE = shape<Reminder>('reminder', {
  id: line,
  projectId: id,
  paymentDueId: optional(id),
  fireAt: instant,
  osNotificationId: line,
  offsetDays: whole(-1, LIMITS.offsetDays),
});

export const DEVICE_SHAPE = shape<DeviceState>('device settings', {
  onboardingDone: flag,
  proUnlocked: flag,
  reminders: {
    holds: (list) =>
      Array.isArray(list) && list.every((item) => isRecord(item) && !brokenField(item, REMINDER_SHAPE)),
    expected: 'a list of reminders',
  },
  appearance: oneOf(APPEARANCES),
  sortBy: oneOf(SORT_FIELDS),
  sortDescending: flag,
  lastBackupAt: optional(instant),
});

type In<Name extends ListName> = Bundle[Name][number];

/** The fields of every kind of record, for a ledger whose amounts have that many decimals. */
export const recordShapes = memoiseByKey(
  (digits: number): { project: Shape; lists: Record<ListName, Shape> } => {
    const amount = whole(1, largestAmount(digits));
    const ofProject = { id, projectId: id };
    const ofDue = { id, paymentDueId: id, amount, createdAt: instant };
    return {
      project: shape<Project>('project', {
        id,
        name: text(LIMITS.name),
        client: optional(line),
        status,
        startDate: optional(day),
        deadline: optional(day),
        contractValue: optional(amount),
        progress: percent,
        isKey: flag,
        notes,
        reminderOffsetsDays: offsets,
        createdAt: instant,
        updatedAt: instant,
      }),
      lists: {
        statusChanges: shape<In<'statusChanges'>>('status change', {
          ...ofProject,
          from: optional(status),
          to: status,
          at: instant,
          note: notes,
        }),
        progressChanges: shape<In<'progressChanges'>>('progress change', {
          ...ofProject,
          from: percent,
          to: percent,
          day,
          at: instant,
          note: notes,
        }),
        deadlineChanges: shape<In<'deadlineChanges'>>('deadline change', {
          ...ofProject,
          from: optional(day),
          to: optional(day),
          at: instant,
        }),
        milestones: shape<In<'milestones'>>('milestone', {
          ...ofProject,
          title: line,
          date: optional(day),
          paymentDueId: optional(id),
          doneAt: optional(instant),
        }),
        dues: shape<In<'dues'>>('due', {
          ...ofProject,
          label: line,
          amount,
          dueDate: day,
          notes,
          createdAt: instant,
          planId: optional(id),
          planInterval: optional(oneOf(INTERVALS)),
        }),
        receipts: shape<In<'receipts'>>('receipt', {
          ...ofDue,
          receivedOn: day,
          method: oneOf(METHODS),
          reference: optional(line),
          photoUri: optional(line),
          splitId: optional(id),
        }),
        deductions: shape<In<'deductions'>>('deduction', {
          ...ofDue,
          kind: oneOf(DEDUCTION_KINDS),
          day,
          receiptId: optional(id),
          refundId: optional(id),
        }),
        refunds: shape<In<'refunds'>>('refund', { ...ofDue, day }),
        creditMoves: shape<In<'creditMoves'>>('credit move', {
          id,
          fromDueId: id,
          toDueId: id,
          amount,
          day,
          createdAt: instant,
        }),
      },
    };
  },
);

export const LIST_NAMES = Object.keys(recordShapes(2).lists) as readonly ListName[];

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function brokenField(record: Record<string, unknown>, { fields }: Shape): Field | undefined {
  // An index, because an iterator per record is a large part of opening a ledger without a JIT.
  for (let at = 0; at < fields.length; at += 1) {
    const field = fields[at] as Field;
    const value = record[field.name];
    if (value === undefined ? !field.isOptional : !field.holds(value)) return field;
  }
  return undefined;
}
