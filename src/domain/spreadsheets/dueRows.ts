import { plusDays, type Day } from '../days/day';
import { monthAround } from '../days/period';
import { fitsIn, LIMITS } from '../ledger/limits';
import type { Minor } from '../money/amount';
import type { Settlement } from '../payments/account';
import { quote } from '../text/phrases';
import { tidy } from '../text/searchText';
import { isOwnCurrency } from './amountCells';
import type { Reading, Surroundings } from './reading';
import { cellReader, type RowCells } from './rowCells';
import { settlementOf } from './settlementOf';
import type { Table, TableRow } from './table';

export interface DueRow {
  number: number;
  client?: string;
  project: string;
  label: string;
  amount: Minor;
  dueDate: Day;
  notes?: string;
  /** Tells rows apart that are alike in all else: the id in the app's own file, or for want of a label, every cell. */
  identity: string;
  settlement: Settlement;
  moneyDay: Day;
  isMoneyDated: boolean;
}

export interface LeftOutRow {
  number: number;
  cause: string;
}

const TOTALS =
  /^(?:(?:grand |sub[- ]?)?totals?(?: \(.*| (?:for|due|amount|outstanding|invoiced|billed|paid|received|owed|\d{4})\b.*)?|sum|summe|gesamt|.* total):?$/i;

export function readDueRows(
  table: Table,
  reading: Reading,
  surroundings: Surroundings,
): { rows: DueRow[]; leftOut: LeftOutRow[]; totalsLines: number[] } {
  const cellsOf = cellReader(table, reading, surroundings);
  const endOfLastMonth = plusDays(monthAround(surroundings.today).from, -1);
  const found = { rows: [] as DueRow[], leftOut: [] as LeftOutRow[], totalsLines: [] as number[] };
  const sums = { all: 0, sinceSubtotal: 0 };

  for (const line of table.rows) {
    const { number } = line;
    if (isNoDue(line, cellsOf(line), table, Object.values(sums))) {
      sums.sinceSubtotal = 0;
      found.totalsLines.push(number);
      continue;
    }
    const row =
      spillOf(line, table, reading) ?? readDueRow(line, cellsOf(line), endOfLastMonth, surroundings);
    if (typeof row === 'string') found.leftOut.push({ number, cause: row });
    else found.rows.push(row);
    const amount = typeof row === 'string' ? 0 : row.amount;
    sums.all += amount;
    sums.sinceSubtotal += amount;
  }
  return found;
}

/** A totals line, repeated headings, a title between the rows, or a row that a template left empty. */
function isNoDue(line: TableRow, cells: RowCells, { headings }: Table, sumsSoFar: readonly Minor[]): boolean {
  const names = [cells.raw('client'), cells.raw('project'), cells.raw('label')].filter(Boolean);
  const amount = cells.amount('amount');
  const isSum = amount !== undefined && sumsSoFar.includes(amount);
  const saysTotal = (words: readonly string[]): boolean =>
    words.some((word) => word.length <= LIMITS.line && TOTALS.test(word));
  if (cells.day('dueDate')) return isSum && names.length === 1 && saysTotal(names);

  if (headings.every((heading, at) => heading === (line.cells[at] ?? ''))) return true;
  if (names.length === 0 && !line.cells.some((cell) => /[1-9]/.test(cell))) return true;
  if (cells.raw('dueDate')) return saysTotal([cells.raw('dueDate')]);
  // A row that was saved with another separator stands whole in one cell, and is no title.
  if (names.length <= 1 && (amount === 0 || !cells.raw('amount')))
    return !line.cells.some((cell) => /[,;\t].*[,;\t].*\d[-/.]\d/.test(cell.slice(0, LIMITS.line)));
  return names.length === 0 ? isSum || saysTotal(line.cells) : saysTotal(names);
}

/** An unquoted "1,200.00" falls into two cells and shifts all that follow. */
function spillOf({ cells }: TableRow, { headings }: Table, { columns }: Reading): string | undefined {
  const isLong = cells.length > headings.length;
  const isSplit = [columns.amount, columns.received, columns.balance].some(
    (at) =>
      at !== undefined &&
      (isLong || at + 1 === columns.notes) &&
      /^\D{0,4}\d{1,3}$/.test(cells[at] ?? '') &&
      /^\d{2,3}(?:\.\d+)?$/.test(cells[at + 1] ?? ''),
  );
  if (!isSplit && !cells.slice(headings.length).some(Boolean)) return undefined;
  return 'It seems to have more cells than it should. A text or amount that holds the separator needs quotation marks';
}

function readDueRow(
  line: TableRow,
  cells: RowCells,
  endOfLastMonth: Day,
  { money, today }: Surroundings,
): DueRow | string {
  const mark = cells.mark();
  if (mark?.meaning === 'leaveOut') return `You chose to leave out rows marked ${quote(mark.word)}`;
  const currency = cells.raw('currency');
  if (currency && !isOwnCurrency(currency, money))
    return `It is in another currency: ${quote(currency)}, not ${money.currency}`;

  const client = cells.text('client', LIMITS.line);
  const project = cells.text('project', LIMITS.name) ?? client;
  const label = cells.text('label', LIMITS.line) ?? 'Payment';
  const notes = cells.text('notes', LIMITS.notes);
  const amount = cells.amount('amount');
  const dueDate = cells.day('dueDate');
  const paidOn = cells.day('receivedOn');
  const settlement = settlementOf(cells, amount ?? 0, paidOn !== undefined);

  if (cells.causes[0]) return cells.causes[0];
  if (!project) return 'It names no client and no project';
  if (!fitsIn(project, LIMITS.name))
    return `The client’s name is too long to be a project’s: over ${LIMITS.name} characters`;
  if (!amount) return amount === 0 ? 'Its amount is 0' : 'It has no amount';
  if (!dueDate) return 'It has no due date';
  if (paidOn && paidOn > today) return `It is paid on ${paidOn}, which is in the future`;
  if (typeof settlement === 'string') return settlement;

  const moneyDay = paidOn ?? (dueDate < endOfLastMonth ? dueDate : endOfLastMonth);
  const identity = cells.raw('label') ? cells.raw('sourceId') : line.cells.join('\n');
  return {
    number: line.number,
    client: client && tidy(client),
    project: tidy(project),
    label: tidy(label),
    amount,
    dueDate,
    notes,
    identity,
    settlement,
    moneyDay,
    isMoneyDated: paidOn !== undefined,
  };
}
