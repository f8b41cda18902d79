import Papa from 'papaparse';
import { dayAt, type Day } from '../days/day';
import { isWithin, type Period } from '../days/period';
import type { Bundle, Ledger } from '../ledger/types';
import { DEDUCTION_NAMES, METHOD_NAMES, STANDING_NAMES, STATUS_NAMES } from '../ledger/words';
import type { Minor } from '../money/amount';
import type { MoneyFormat } from '../money/moneyFormat';
import { accountsOf, standingOf } from '../payments/account';
import { byMonth } from '../payments/dueList';
import { recordsOf } from '../payments/dueRecords';
import { bundlesMatching } from '../payments/paymentFilter';
import { isOpen } from '../projects/freeLimit';
import { figuresOf } from '../summary/projectFigures';
import { guardText } from './textCells';

export const SHEET_KINDS = ['money', 'dues', 'projects'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

export interface SheetRequest {
  kind: SheetKind;
  period?: Period;
  client?: string;
}

interface Scope {
  period?: Period;
  today: Day;
  currency: string;
  figure(amount: Minor): string;
}

interface Sheet {
  headings: string;
  rowsOf(bundle: Bundle, scope: Scope): { day: Day; cells: string[] }[];
}

export const MONEY_HEADINGS = 'Date,Type,Amount,Currency,Client,Project,Due,Method,Reference';

const SHEETS: Record<SheetKind, Sheet> = {
  money: {
    headings: MONEY_HEADINGS,
    rowsOf(bundle, { period, figure, currency }) {
      const { project, receipts, deductions, refunds } = bundle;
      return [
        ...receipts.map((record) => ({
          record,
          day: record.receivedOn,
          type: 'Receipt',
          how: [METHOD_NAMES[record.method], guardText(record.reference)],
        })),
        ...deductions.map((record) => ({
          record,
          day: record.day,
          type: DEDUCTION_NAMES[record.kind],
          how: ['', ''],
        })),
        ...refunds.map((record) => ({ record, day: record.day, type: 'Refund', how: ['', ''] })),
      ]
        .filter(({ day }) => isWithin(day, period))
        .map(({ record, day, type, how }) => {
          const names = [
            project.client,
            project.name,
            accountsOf(bundle).byId.get(record.paymentDueId)?.due.label,
          ];
          return {
            day,
            cells: [
              day,
              type,
              (type === 'Refund' ? '-' : '') + figure(record.amount),
              currency,
              ...names.map(guardText),
              ...how,
            ],
          };
        });
    },
  },
  dues: {
    headings:
      'Client,Project,Label,Amount,Currency,Due date,Status,Received,Last received on,Tax withheld,Fees deducted,Written off,Waived,Refunded,Credit moved in,Credit moved out,Balance,Credit,Notes,Paidmark ID',
    rowsOf: (bundle, { period, figure, currency, today }) =>
      accountsOf(bundle)
        .all.filter(({ due }) => isWithin(due.dueDate, period))
        .map((account) => {
          const {
            due,
            project,
            withheld,
            fees,
            writtenOff,
            waived,
            refunded,
            movedIn,
            movedOut,
            balance,
            credit,
          } = account;
          const lastReceived = recordsOf(bundle, due)
            .receipts.map(({ receivedOn }) => receivedOn)
            .sort()
            .at(-1);
          const cells = [
            ...[project.client, project.name, due.label].map(guardText),
            ...[figure(due.amount), currency, due.dueDate, STANDING_NAMES[standingOf(account, today)]],
            ...[figure(account.received), lastReceived ?? ''],
            ...[withheld, fees, writtenOff, waived, refunded, movedIn, movedOut, balance, credit].map(figure),
            ...[due.notes, due.id].map(guardText),
          ];
          return { day: due.dueDate, cells };
        }),
  },
  projects: {
    headings:
      'Project,Client,Status,Start date,Deadline,Progress (%),Contract value,Dues,Received,Outstanding,Overdue,Credit,Currency,Notes',
    rowsOf(bundle, { period, figure, currency, today }) {
      const {
        name,
        client,
        status,
        startDate,
        deadline = '',
        progress,
        contractValue,
        notes,
        createdAt,
      } = bundle.project;
      const day = startDate ?? dayAt(createdAt);
      if (period && !wasActive(bundle, day, period)) return [];
      const { accounts, overdue } = figuresOf(bundle, today);
      const cells = [
        ...[
          guardText(name),
          guardText(client),
          STATUS_NAMES[status],
          startDate ?? '',
          deadline,
          String(progress),
        ],
        contractValue ? figure(contractValue) : '',
        ...[accounts.billed, accounts.received, accounts.balance, overdue, accounts.credit].map(figure),
        ...[currency, guardText(notes)],
      ];
      return [{ day, cells }];
    },
  },
};

/** A project belongs to a period if it was open in it, or if money was due or arrived in it. */
function wasActive({ project, statusChanges, dues, receipts }: Bundle, start: Day, period: Period): boolean {
  const end = isOpen(project.status) ? period.to : dayAt(statusChanges.at(-1)?.at ?? project.updatedAt);
  return (
    (start <= period.to && end >= period.from) ||
    dues.some(({ dueDate }) => isWithin(dueDate, period)) ||
    receipts.some(({ receivedOn }) => isWithin(receivedOn, period))
  );
}

/** Where the decimal mark is a comma, spreadsheets expect semicolons between the cells. */
export function exportSheet(
  ledger: Ledger,
  { kind, period, client }: SheetRequest,
  { digits, decimalMark, currency }: MoneyFormat,
  today: Day,
): { text: string; rowCount: number } {
  const figure = (amount: Minor): string => {
    const text = String(amount).padStart(digits + 1, '0');
    return digits === 0 ? text : text.slice(0, -digits) + decimalMark + text.slice(-digits);
  };
  const { headings, rowsOf } = SHEETS[kind];
  const rows = bundlesMatching(ledger, { client }).flatMap((bundle) =>
    rowsOf(bundle, { period, today, currency, figure }),
  );
  const table = byMonth(rows, ({ day }) => day, 'oldestFirst').flatMap(([, ofMonth]) =>
    ofMonth.map(({ cells }) => cells),
  );
  const csv = Papa.unparse([headings.split(','), ...table], { delimiter: decimalMark === ',' ? ';' : ',' });
  // Excel needs the byte-order mark to read UTF-8.
  return { text: `\ufeff${csv}\r\n`, rowCount: rows.length };
}
