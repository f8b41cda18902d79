import { looksLikeDay } from './dayCells';
import { headingKey, USUAL_HEADINGS, type Field } from './headings';
import { knownMeaning } from './paidWords';
import { columnOf, type Table } from './table';

export type Columns = Partial<Record<Field, number>>;

/** The owner's corrections. `null` says that the file has no such column. */
export type ColumnChoices = Partial<Record<Field, number | null>>;

type Content = 'days' | 'amounts' | 'words';

const WANTED: Partial<Record<Field, Content>> = {
  dueDate: 'days',
  receivedOn: 'days',
  amount: 'amounts',
  received: 'amounts',
  balance: 'amounts',
  paid: 'words',
};

function contentOf(cells: readonly string[], locale: string): Content {
  const most = (holds: (cell: string) => boolean): boolean => cells.filter(holds).length * 2 >= cells.length;
  if (cells.length > 0 && cells.every(knownMeaning)) return 'words';
  if (most((cell) => looksLikeDay(cell, locale))) return 'days';
  return most((cell) => /\d/.test(cell)) ? 'amounts' : 'words';
}

export function matchColumns(table: Table, choices: ColumnChoices, locale: string): Columns {
  const keys = table.headings.map(headingKey);
  const taken = new Set(Object.values(choices));
  const columns: Columns = {};

  for (const { field, keys: usual } of USUAL_HEADINGS) {
    const fits = (key: string, column: number): boolean => {
      const isContested = USUAL_HEADINGS.some(
        (other) => other.keys.includes(key) && WANTED[other.field] !== WANTED[field],
      );
      return !isContested || contentOf(columnOf(table, column).slice(0, 200), locale) === WANTED[field];
    };
    const column =
      choices[field] === undefined
        ? usual
            .map((key) => keys.findIndex((heading, at) => heading === key && !taken.has(at) && fits(key, at)))
            .find((at) => at >= 0)
        : choices[field];
    if (typeof column !== 'number') continue;
    columns[field] = column;
    taken.add(column);
  }
  return columns;
}
