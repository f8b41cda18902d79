import Papa from 'papaparse';
import { MEGABYTE, readTextFile, unreadable, type ChosenFile, type Unreadable } from '../text/readTextFile';
import { countKnownHeadings } from './headings';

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
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors[0])
    return unreadable(`Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed properly.`);

  const lines: TableRow[] = [];
  for (const [at, cells] of data.entries()) {
    if (cells.some((cell) => cell.trim() !== ''))
      lines.push({ number: at + 1, cells: cells.map((cell) => cell.trim()) });
    if (lines.length > SHEET_LIMITS.rows + headerAt + 1)
      return unreadable(`This file has more than ${SHEET_LIMITS.rows} rows. Split it and import the parts.`);
  }
  const linesAbove = lines.findIndex(({ number }) => number > headerAt);
  const headings = lines[linesAbove]?.cells ?? [];
  if (headings.length < 2)
    return unreadable('This file is not a table: no line has cells parted by commas, semicolons or tabs.');
  if (headings.length > SHEET_LIMITS.columns)
    return unreadable(`This file has more than ${SHEET_LIMITS.columns} columns.`);

  const rows = lines.slice(linesAbove + 1);
  return rows.length === 0
    ? unreadable('This file has headings but no rows under them.')
    : { ok: true, table: { headings, rows, linesAbove } };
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
  const scores = lines.map((cells) => {
    // A row of data can hold words such as "Paid" or "Invoice 7" too.
    const known = countKnownHeadings(cells.filter((cell) => !/\d/.test(cell)));
    return (known >= 2 ? known * 1000 : 0) + cells.filter((cell) => cell.trim() !== '').length;
  });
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
