import { memoiseByKey } from '../memoise';
import { isSerialDay, looksLikeDay } from './dayCells';
import { headingKey, USUAL_HEADINGS, type Field } from './headings';
import { knownMeaning } from './paidWords';
import { columnOf, type Table } from './table';

export type Columns = Partial<Record<Field, number>>;

/** The owner's corrections. `null` says that the file has no such column. */
export type ColumnChoices = Partial<Record<Field, number | null>>;

/** A field that the headings leave open, with the columns that might hold it. */
export interface OpenField {
  field: Field;
  candidates: number[];
}

type Content = 'days' | 'amounts' | 'words' | 'nothing';

const WANTED: Partial<Record<Field, Content>> = {
  dueDate: 'days',
  receivedOn: 'days',
  amount: 'amounts',
  received: 'amounts',
  balance: 'amounts',
  paid: 'words',
  currency: 'words',
};

/** What makes an unknown heading worth a question, rather than a column to pass over. */
const HINTS: Partial<Record<Field, RegExp>> = {
  dueDate: /due|expect|payby|deadline/,
  received: /paid|payment|received|deposit/,
  balance: /due|balance|outstanding|owing|owed/,
  receivedOn: /^(?!.*(due|expect)).*(paid|payment|settle)/,
  paid: /paid(?!by|via|to|with|into)/,
  currency: /currency/,
};
const NOT_MONEY = /days|percent|no$|id$|terms|count$|ref|method/;

export function matchColumns(
  table: Table,
  choices: ColumnChoices,
  locale: string,
): { columns: Columns; open: OpenField[] } {
  const keys = table.headings.map(headingKey);
  const taken = new Set(Object.values(choices));
  const columns: Columns = {};
  const sampleOf = memoiseByKey((column: number) => columnOf(table, column).slice(0, 200));

  function contentOf(column: number): Content {
    const cells = sampleOf(column);
    const most = (holds: (cell: string) => boolean): boolean =>
      cells.filter(holds).length * 2 >= cells.length;
    const hasSerials = columns.dueDate !== undefined && sampleOf(columns.dueDate).some(isSerialDay);
    if (cells.length === 0) return 'nothing';
    if (cells.every(knownMeaning) && cells.join() !== '0') return 'words';
    if (most((cell) => looksLikeDay(cell, locale)) || (hasSerials && cells.every(isSerialDay))) return 'days';
    return most((cell) => /\d/.test(cell)) ? 'amounts' : 'words';
  }

  for (const { field, keys: usual } of USUAL_HEADINGS) {
    const fits = (key: string, column: number): boolean => {
      const isLoose =
        /^(invoiced|billed)$/.test(key) ||
        USUAL_HEADINGS.some(
          (other) => other.keys.includes(key) && WANTED[other.field] && WANTED[other.field] !== WANTED[field],
        );
      return !isLoose || !WANTED[field] || contentOf(column) === WANTED[field];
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

  const open = USUAL_HEADINGS.flatMap(({ field, keys: usual }) => {
    const chosen = columns[field];
    const couldHold = (key: string): boolean =>
      isSettled(field, columns, keys)
        ? false
        : field === 'amount'
          ? usual.includes(key)
          : Boolean(HINTS[field]?.test(key)) && !NOT_MONEY.test(key);
    const rivals = keys.flatMap((key, at) => {
      const isRival =
        !taken.has(at) && (key === keys[chosen ?? -1] || couldHold(key)) && contentOf(at) === WANTED[field];
      return isRival && (chosen === undefined || sampleOf(at).join() !== sampleOf(chosen).join()) ? [at] : [];
    });
    return choices[field] === undefined && rivals.length > 0
      ? [{ field, candidates: chosen === undefined ? rivals : [chosen, ...rivals] }]
      : [];
  });
  return { columns, open };
}

/** Whether no other column could say more about this field than those that were matched. */
function isSettled(field: Field, columns: Columns, keys: readonly string[]): boolean {
  const key = keys[columns[field] ?? -1];
  if (field === 'amount')
    return (
      /total|gross|incl/.test(key ?? '') &&
      keys.some((other) => /vat|tax|gst|discount|quantity|qty/.test(other))
    );
  if (field === 'dueDate') return key !== undefined && !/^(date|datum|fecha)$/.test(key);
  if (field === 'received' || field === 'balance' || field === 'paid')
    return key !== undefined || 'received' in columns || 'balance' in columns;
  return key !== undefined;
}
