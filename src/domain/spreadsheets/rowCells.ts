import type { Day } from '../days/day';
import { fitsIn } from '../ledger/limits';
import { memoiseByKey } from '../memoise';
import type { Minor } from '../money/amount';
import { quote } from '../text/phrases';
import { isOwnCurrency, readAmountCell } from './amountCells';
import { readDay } from './dayCells';
import { signInHeading, type Field } from './headings';
import { knownMeaning, wordKey, type PaidMeaning } from './paidWords';
import type { Reading, Surroundings } from './reading';
import { isBlank, type Table, type TableRow } from './table';
import { unguardText } from './textCells';

/** Reads the cells of one row. A blank cell gives nothing, and so does a bad one, which is noted in `causes`. */
export interface RowCells {
  causes: string[];
  has(field: Field): boolean;
  raw(field: Field): string;
  text(field: Field, most: number): string | undefined;
  amount(field: Field): Minor | undefined;
  day(field: Field): Day | undefined;
  /** The word that says the most about payment. */
  mark(): { word: string; meaning: PaidMeaning } | undefined;
}

const WEIGHTS: PaidMeaning[] = ['leaveOut', 'writtenOff', 'waived', 'partial', 'paid', 'unpaid'];
const CONTROL_CHARACTERS = /[^\t\n\x20-\uffff]/g;

export function cellReader(
  { headings }: Table,
  reading: Reading,
  { locale, money }: Surroundings,
): (row: TableRow) => RowCells {
  const dayIn = memoiseByKey(
    (column: number, cell: string) => readDay(cell, reading.orders[column] ?? 'dayFirst', locale) ?? '',
  );
  const meaningOf = memoiseByKey(
    (word: string) => reading.words.get(wordKey(word)) ?? knownMeaning(word) ?? 'nothing',
  );
  const amountIn = memoiseByKey((column: number, cell: string) => {
    const sign = signInHeading(headings[column] ?? '');
    return sign && !isOwnCurrency(sign, money)
      ? `is in another currency than ${money.currency}`
      : readAmountCell(cell, reading.marks[column] ?? money.decimalMark, money);
  });

  return ({ cells }) => {
    const causes: string[] = [];
    const columnOf = (field: Field): number => reading.columns[field] ?? headings.length + cells.length;
    const raw = (field: Field): string => {
      const cell = cells[columnOf(field)] ?? '';
      return isBlank(cell) ? '' : cell;
    };
    const fault = (field: Field, cause: string): undefined => {
      causes.push(`${headings[columnOf(field)] || 'The cell'} ${quote(raw(field))} ${cause}`);
      return undefined;
    };

    return {
      causes,
      has: (field) => field in reading.columns,
      raw,
      text(field, most) {
        if (!raw(field)) return undefined;
        const text = unguardText(raw(field)).replace(CONTROL_CHARACTERS, '').normalize('NFC').trim();
        return fitsIn(text, most) ? text || undefined : fault(field, `is longer than ${most} characters`);
      },
      amount(field) {
        // A dash is an accountant's 0.
        if (!raw(field)) return cells[columnOf(field)] ? 0 : undefined;
        const overpaid = field === 'balance' ? /^[-−](.+)$|^\((.+)\)$/.exec(raw(field)) : null;
        const amount = amountIn(columnOf(field), overpaid?.[1] ?? overpaid?.[2] ?? raw(field));
        return typeof amount === 'string' ? fault(field, amount) : overpaid ? -amount : amount;
      },
      day(field) {
        const saysNone =
          field === 'receivedOn' && (/^n\/?a$/i.test(raw(field)) || meaningOf(raw(field)) === 'unpaid');
        return raw(field) && !saysNone
          ? dayIn(columnOf(field), raw(field)) || fault(field, 'is not a real date')
          : undefined;
      },
      mark() {
        const marks = [raw('paid'), raw('status')]
          .filter(Boolean)
          .map((word) => ({ word, meaning: meaningOf(word) }));
        return marks
          .filter(({ meaning }) => meaning !== 'nothing')
          .sort((a, b) => WEIGHTS.indexOf(a.meaning) - WEIGHTS.indexOf(b.meaning))[0];
      },
    };
  };
}
