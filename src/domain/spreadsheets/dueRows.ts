import { plusDays, type Day } from '../days/day';
import { monthAround } from '../days/period';
import { fitsIn, LIMITS } from '../ledger/limits';
import type { Minor } from '../money/amount';
import { netAfter, type Settlement } from '../payments/account';
import { quote } from '../text/phrases';
import { tidy } from '../text/searchText';
import { isOwnCurrency } from './amountCells';
import { NON_CASH_FIELDS } from './headings';
import type { Reading, Surroundings } from './reading';
import { cellReader, type RowCells } from './rowCells';
import type { Table, TableRow } from './table';

export interface DueRow {
  number: number;
  client?: string;
  project: string;
  label: string;
  amount: Minor;
  dueDate: Day;
  notes?: string;
  /** Tells apart dues of the app's own file that are alike in every other way. */
  sourceId?: string;
  settlement: Settlement;
  moneyDay: Day;
  isMoneyDated: boolean;
}

export interface LeftOutRow {
  number: number;
  cause: string;
}

const TOTALS =
  /^(?:(?:grand |sub[- ]?)?totals?(?: (?:for|due|amount|outstanding|\d{4})\b.*)?|sum|summe|gesamt|.* total):?$/i;

export function readDueRows(
  table: Table,
  reading: Reading,
  surroundings: Surroundings,
): { rows: DueRow[]; leftOut: LeftOutRow[]; totalsLines: number[] } {
  const cellsOf = cellReader(table, reading, surroundings);
  const endOfLastMonth = plusDays(monthAround(surroundings.today).from, -1);
  const found = { rows: [] as DueRow[], leftOut: [] as LeftOutRow[], totalsLines: [] as number[] };
  let sum = 0;

  for (const line of table.rows) {
    const { number } = line;
    if (isTotalsOrHeadings(line, cellsOf(line), table, sum)) {
      found.totalsLines.push(number);
      continue;
    }
    const row = spillOf(line, table) ?? readDueRow(number, cellsOf(line), endOfLastMonth, surroundings);
    if (typeof row === 'string') found.leftOut.push({ number, cause: row });
    else found.rows.push(row);
    sum += typeof row === 'string' ? 0 : row.amount;
  }
  return found;
}

function isTotalsOrHeadings(line: TableRow, cells: RowCells, { headings }: Table, sumSoFar: Minor): boolean {
  if (cells.day('dueDate')) return false;
  if (headings.every((heading, at) => heading === (line.cells[at] ?? ''))) return true;
  const isUnnamed = (['client', 'project', 'label', 'dueDate'] as const).every((field) => !cells.raw(field));
  const saysTotal =
    !/\d/.test(cells.raw('dueDate')) &&
    line.cells.some((cell) => cell.length <= LIMITS.line && TOTALS.test(cell));
  return saysTotal || (isUnnamed && cells.amount('amount') === sumSoFar);
}

/** An unquoted "1,200.00" falls into two cells and shifts all that follow. */
function spillOf({ cells }: TableRow, { headings }: Table): string | undefined {
  if (cells.length <= headings.length) return undefined;
  const hasSplitNumber = cells.some(
    (cell, at) => /^\D{0,4}\d{1,3}$/.test(cell) && /^\d{2,3}(?:\.\d+)?$/.test(cells[at + 1] ?? ''),
  );
  return hasSplitNumber || cells.slice(headings.length).some(Boolean)
    ? 'It has more cells than there are headings. A text or amount that holds the separator needs quotation marks'
    : undefined;
}

function readDueRow(
  number: number,
  cells: RowCells,
  endOfLastMonth: Day,
  { money, today }: Surroundings,
): DueRow | string {
  if (cells.meaning() === 'leaveOut') return `You chose to leave out rows marked ${quote(cells.raw('paid'))}`;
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
  const sourceId = cells.raw('sourceId') || undefined;
  return {
    number,
    client: client && tidy(client),
    project: tidy(project),
    label: tidy(label),
    amount,
    dueDate,
    notes,
    sourceId,
    settlement,
    moneyDay,
    isMoneyDated: paidOn !== undefined,
  };
}

/** What was paid can be an amount, a balance, a word or a date. Where a row gives several, they must agree. */
function settlementOf(cells: RowCells, amount: Minor, hasPaidDay: boolean): Settlement | string {
  const settlement = { received: 0 } as Settlement;
  for (const field of NON_CASH_FIELDS) settlement[field] = cells.amount(field) ?? 0;
  const [received, balance, meaning] = [cells.amount('received'), cells.amount('balance'), cells.meaning()];

  const owed = netAfter(amount, settlement);
  const isPaid = meaning === 'paid' || (hasPaidDay && !meaning);
  settlement.received = received ?? (balance === undefined ? (isPaid ? owed : 0) : owed - balance);
  if (meaning === 'writtenOff' || meaning === 'waived') {
    settlement.received = received ?? 0;
    settlement[meaning] += Math.max(netAfter(amount, settlement), 0);
  }

  const net = netAfter(amount, settlement);
  const word = quote(cells.raw('paid'));
  if (cells.has('balance') && !cells.has('received') && balance === undefined && !meaning && !hasPaidDay)
    return 'Its balance is empty, so it is unclear what was paid';
  if (settlement.received < 0) return 'Its balance or deductions are more than its amount';
  if (balance !== undefined && Math.max(net, 0) !== balance)
    return 'Its amount less what was paid is not its balance';
  if (meaning === 'paid' && net > 0) return `It is marked ${word}, but part of it is still open`;
  if (meaning === 'unpaid' && net <= 0) return `It is marked ${word}, but nothing of it is open`;
  if (meaning === 'partial' && net === amount)
    return `It is marked ${word}, but does not say how much was paid`;
  if (hasPaidDay && settlement.received === 0) return 'It has a date of payment, but nothing paid';
  if (settlement.refunded > settlement.received) return 'It has more refunded than received';
  if (settlement.withheld + settlement.fees > amount) return 'Its tax and fees are more than its amount';
  return settlement;
}
