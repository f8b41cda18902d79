import Papa from 'papaparse';
import { MEGABYTE, readTextFile, unreadable, type ChosenFile, type Unreadable } from '../text/readTextFile';
import { MONEY_HEADINGS } from './exportSheets';
import { headerScore } from './headings';

export const SHEET_LIMITS = {
  fileBytes: 20 * MEGABYTE,
  rows: 50_000,
  columns: 200,
  linesAboveHeader: 50,
} as const;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: readonly string[];
}

export interface Table {
  headings: readonly string[];
  rows: readonly TableRow[];
  linesAbove: number;
}

export type ReadTable = { ok: true; table: Table } | Unreadable;

const ROWS_OF_ANY_SPREADSHEET = 1_100_000;
const SEPARATORS = [',', ';', '\t', '|', ', ', '; '];

export async function readTableFile(file: ChosenFile): Promise<ReadTable> {
  const read = await readTextFile(file, SHEET_LIMITS.fileBytes);
  return read.ok ? readTable(read.text) : read;
}

export function readTable(content: string): ReadTable {
  const text = content.replace(/\r\n?/g, '\n');
  if (text.trim() === '') return unreadable('This file is empty.');

  const { delimiter, headerAt } = SEPARATORS.map((separator) => trySeparator(text, separator)).reduce(
    (best, next) => (next.score > best.score ? next : best),
  );
  const lines = filledLines(text, delimiter, SHEET_LIMITS.rows + headerAt + 1);
  if (typeof lines === 'string') return unreadable(lines);

  const linesAbove = lines.findIndex(({ number }) => number > headerAt);
  const headings = lines[linesAbove]?.cells ?? [];
  if (headings.length < 2)
    return unreadable('This file is not a table: no line has cells parted by commas, semicolons or tabs.');
  if (headings.length > SHEET_LIMITS.columns)
    return unreadable(`This file has more than ${SHEET_LIMITS.columns} columns.`);

  if (headings.join() === MONEY_HEADINGS)
    return unreadable(
      'This is the “Money by date” file, which lists payments and not dues. Import the “Dues” file instead.',
    );

  const rows = lines.slice(linesAbove + 1);
  const isOtherHeader = ({ cells }: TableRow): boolean =>
    !cells.some((cell) => /\d/.test(cell)) &&
    cells.filter((cell, at) => cell && cell !== headings[at] && headings.includes(cell)).length > 1;
  const second = rows.find(isOtherHeader);
  if (second)
    return unreadable(
      `Row ${second.number} starts a second table with other columns. Save each table as a file of its own.`,
    );
  return rows.length === 0
    ? unreadable('This file has headings but no rows under them.')
    : { ok: true, table: { headings, rows, linesAbove } };
}

/** Row by row, because a spreadsheet can end in a million empty ones. */
function filledLines(text: string, delimiter: string, most: number): TableRow[] | string {
  const lines: TableRow[] = [];
  let number = 0;
  let flaw: string | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }, parser) {
      number += 1;
      if (data.some((cell) => cell.trim() !== ''))
        lines.push({ number, cells: data.map((cell) => cell.trim()) });
      if (errors.length > 0) flaw = `Row ${number} has a quotation mark that is not closed properly.`;
      if (lines.length > most || number > ROWS_OF_ANY_SPREADSHEET)
        flaw = `This file has more than ${SHEET_LIMITS.rows} rows. Split it and import the parts.`;
      if (flaw) parser.abort();
    },
  });
  return flaw ?? lines;
}

/** The header is the line with the most known headings, and failing that the first of the fullest. */
function trySeparator(
  text: string,
  delimiter: string,
): { delimiter: string; headerAt: number; score: number } {
  const { data } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: SHEET_LIMITS.linesAboveHeader + 1,
    fastMode: false,
  });
  const lines = data.map((cells) => cells.slice(0, SHEET_LIMITS.columns));
  const scores = lines.map(
    (cells) => headerScore(cells) * 1000 + cells.filter((cell) => cell.trim() !== '').length,
  );
  const best = Math.max(...scores);
  const headerAt = scores.indexOf(best);
  const evenRows = lines.filter(
    (cells) => cells.length === lines[headerAt]?.length && !cells.some((cell) => cell.startsWith(' "')),
  ).length;
  return { delimiter, headerAt, score: best * 100 + evenRows };
}

export function columnOf(table: Table, column: number | undefined): string[] {
  return column === undefined
    ? []
    : [...new Set(table.rows.map(({ cells }) => cells[column] ?? ''))].filter((cell) => !isBlank(cell));
}

/** Accounting formats write nothing as a dash. */
export function isBlank(cell: string): boolean {
  return cell === '' || (cell.length < 12 && /^[$€£¥₹]?\s*[-–—]+\s*[$€£¥₹]?$/.test(cell));
}
