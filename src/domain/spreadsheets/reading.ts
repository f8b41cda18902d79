import type { Day } from '../days/day';
import type { MoneyFormat } from '../money/moneyFormat';
import type { DecimalMark } from '../money/parseAmount';
import { quote } from '../text/phrases';
import { decimalMarksOf } from './amountCells';
import { dayOrdersOf, type DayOrder } from './dayCells';
import { FIELD_NAMES, NON_CASH_FIELDS, type Field } from './headings';
import { matchColumns, type ColumnChoices, type Columns, type OpenField } from './matchColumns';
import { knownMeaning, wordKey, type PaidMeaning } from './paidWords';
import { columnOf, isBlank, type Table } from './table';

export interface Surroundings {
  locale: string;
  money: MoneyFormat;
  today: Day;
}

/** What the owner has settled. Orders and marks are by column. */
export interface Answers {
  columns: ColumnChoices;
  orders: Readonly<Record<number, DayOrder>>;
  marks: Readonly<Record<number, DecimalMark>>;
  words: ReadonlyMap<string, PaidMeaning>;
}

export const NO_ANSWERS: Answers = { columns: {}, orders: {}, marks: {}, words: new Map() };

/** Something that the file itself does not settle. */
export type Doubt = { isAnswered: boolean } & (
  | ({ kind: 'column' } & OpenField)
  | { kind: 'order'; column: number; example: string; orders: DayOrder[] }
  | { kind: 'mark'; column: number; example: string }
  | { kind: 'word'; column: number; word: string }
);

/** How a whole file is read. Nothing is decided cell by cell. */
export interface Reading extends Omit<Answers, 'columns'> {
  columns: Columns;
  doubts: Doubt[];
}

const MOST_WORDS_ASKED = 12;

export function decideReading(table: Table, answers: Answers, { locale, money }: Surroundings): Reading {
  const { columns, open } = matchColumns(table, answers.columns, locale);
  const present = (fields: readonly Field[]): number[] => fields.flatMap((field) => columns[field] ?? []);
  const needed: Field[] = [columns.project === undefined ? 'client' : 'project', 'amount', 'dueDate'];
  const missing = needed.filter(
    (field) => columns[field] === undefined && !open.some((other) => other.field === field),
  );
  const doubts = [...open, ...missing.map((field) => ({ field, candidates: [] }))].map((question): Doubt => ({
    kind: 'column',
    ...question,
    isAnswered: false,
  }));

  const orders = decideOrders(table, present(['dueDate', 'receivedOn']), answers, locale, doubts);
  const marks = decideMarks(
    table,
    present(['amount', 'received', 'balance', ...NON_CASH_FIELDS]),
    answers,
    money,
    doubts,
  );
  return {
    columns,
    orders,
    marks,
    words: answers.words,
    doubts: [
      ...doubts,
      ...present(['paid', 'status']).flatMap((column) => wordDoubts(table, column, columns, answers)),
    ],
  };
}

/** What all the columns that settle the matter agree on. */
function agreed<Choice>(candidates: readonly Choice[][]): Choice | undefined {
  const settled = new Set(candidates.filter((choices) => choices.length === 1).flat());
  return settled.size === 1 ? [...settled][0] : undefined;
}

function decideOrders(
  table: Table,
  columns: readonly number[],
  answers: Answers,
  locale: string,
  doubts: Doubt[],
): Reading['orders'] {
  const found = columns.map((column) => ({ column, ...dayOrdersOf(columnOf(table, column), locale) }));
  const ofFile = agreed(found.map(({ orders }) => orders));
  const decided: Record<number, DayOrder> = {};

  for (const { column, orders, example } of found) {
    const hinted = [ofFile, ...Object.values(decided)].find((order) => order && orders.includes(order));
    const order = example ? (hinted ?? answers.orders[column]) : orders[0];
    if (example && !hinted)
      doubts.push({ kind: 'order', column, example, orders, isAnswered: order !== undefined });
    if (order) decided[column] = order;
    else if (example) break;
  }
  return decided;
}

function decideMarks(
  table: Table,
  columns: readonly number[],
  answers: Answers,
  money: MoneyFormat,
  doubts: Doubt[],
): Reading['marks'] {
  const found = columns.map((column) => ({ column, ...decimalMarksOf(columnOf(table, column)) }));
  const ofFile = agreed(found.map(({ marks }) => marks));
  const decided: Record<number, DecimalMark> = {};

  for (const { column, marks, doubt } of found) {
    // As when typing: three digits after a mark that is not the locale's decimal mark are a group.
    const ofLocale =
      doubt && doubt.mark !== money.decimalMark && money.digits < 3 ? money.decimalMark : undefined;
    const evident = marks.length > 1 ? undefined : (marks[0] ?? (doubt && (ofFile ?? ofLocale)));
    const mark = evident ?? answers.marks[column];
    if (doubt && !evident)
      doubts.push({ kind: 'mark', column, example: doubt.cell, isAnswered: mark !== undefined });
    if (mark) decided[column] = mark;
  }
  return decided;
}

function wordDoubts(table: Table, column: number, { dueDate }: Columns, answers: Answers): Doubt[] {
  if (dueDate === undefined) return [];
  // Totals lines and repeated headings have no say.
  const rows = table.rows.filter(
    ({ cells }) => !isBlank(cells[dueDate] ?? '') && cells[dueDate] !== table.headings[dueDate],
  );
  const words = [...new Map(columnOf({ ...table, rows }, column).map((cell) => [wordKey(cell), cell]))];
  // An x is a tick where it stands alone, and may be a cross beside one.
  const hasOtherTick = words.some(([key]) => key !== 'x' && knownMeaning(key) === 'paid');
  return words
    .filter(([key]) => !knownMeaning(key) || (key === 'x' && hasOtherTick))
    .slice(0, answers.words.size + MOST_WORDS_ASKED)
    .map(([key, word]) => ({ kind: 'word', column, word, isAnswered: answers.words.has(key) }));
}

export function describeDoubt(doubt: Doubt, { headings }: Table): string {
  if (doubt.kind === 'column') {
    const candidates = doubt.candidates.map((column) => quote(headings[column] ?? '')).join(' or ');
    return `Which column holds the ${FIELD_NAMES[doubt.field].toLowerCase()}?${candidates && ` It could be ${candidates}.`}`;
  }
  const under = `under ${quote(headings[doubt.column] ?? '')}`;
  if (doubt.kind === 'word') return `What does ${quote(doubt.word)} ${under} mean?`;
  return doubt.kind === 'order'
    ? `In which order are the day and month of ${quote(doubt.example)} ${under}?`
    : `Which is the decimal mark for ${quote(doubt.example)} ${under}?`;
}
