import type { Minor } from '../money/amount';
import { signCanMean } from '../money/currencySigns';
import type { MoneyFormat } from '../money/moneyFormat';
import { plainNumerals } from '../money/numerals';
import { parseAmount, type AmountProblem, type DecimalMark } from '../money/parseAmount';

const PROBLEMS: Record<Exclude<AmountProblem, 'zero'>, string> = {
  empty: 'is empty',
  notANumber: 'is not an amount written in plain digits',
  negative: 'is negative',
  tooLarge: 'is a billion or more',
  tooManyDecimals: 'has more decimals than the currency',
  badGrouping: 'has its separators in odd places',
  ambiguous: 'has a separator that could be a decimal mark',
};

const otherMark = (mark: string): DecimalMark => (mark === '.' ? ',' : '.');

/** The decimal mark that a cell proves, or with `isSure` false, the lone mark of a cell such as "3.000". */
function markIn(cell: string): { mark: DecimalMark; isSure: boolean } | undefined {
  const figure = /\d(?:[\d.,' ]*\d)?/.exec(plainNumerals(cell.slice(0, 64)))?.[0] ?? '';
  const marks = figure.match(/[.,]/g) ?? [];
  const mark = marks.at(-1) as DecimalMark | undefined;
  if (!mark) return undefined;
  if (marks.length > 1) return { mark: marks[0] === mark ? otherMark(mark) : mark, isSure: true };
  return { mark, isSure: !/^[1-9]\d{0,2}[.,]\d{3}$/.test(figure) };
}

/** The decimal marks that a column's cells prove, and a cell whose value depends on the choice. */
export function decimalMarksOf(cells: readonly string[]): {
  marks: DecimalMark[];
  doubt?: { cell: string; mark: DecimalMark };
} {
  const proofs = new Map<DecimalMark, string>();
  let doubt: { cell: string; mark: DecimalMark } | undefined;
  for (const cell of cells) {
    const found = markIn(cell);
    if (found?.isSure) proofs.set(found.mark, cell);
    else if (found) doubt ??= { cell, mark: found.mark };
  }
  if (proofs.size > 1) doubt ??= { cell: proofs.get(',') ?? '', mark: ',' };
  return { marks: [...proofs.keys()], doubt };
}

export function isOwnCurrency(sign: string, money: MoneyFormat): boolean {
  return sign === money.sign || signCanMean(sign, money.currency);
}

/** Reads a cell once its column's decimal mark is known. A string says what is wrong with it. */
export function readAmountCell(cell: string, decimalMark: DecimalMark, money: MoneyFormat): Minor | string {
  if (cell.length > 64) return PROBLEMS.notANumber;
  const found = markIn(cell);
  if (found?.isSure && found.mark !== decimalMark)
    return 'has another decimal mark than the rest of its column';

  // With the mark settled, a group mark raises no doubt, and spare zeros such as those of "12.5000" change nothing.
  const spareZeros = new RegExp(`(\\d\\${decimalMark}\\d{${money.digits}})0+(?!\\d)`);
  // "500,-" and "5,000/-" are whole amounts.
  const plain = plainNumerals(cell).replace(/(\d)[.,/]--?(?!\d)/, '$1');
  const text =
    found && found.mark !== decimalMark
      ? plain.replace(/(\d)[.,](\d)/, '$1$2')
      : plain.replace(spareZeros, '$1');

  const parsed = parseAmount(text, { digits: money.digits, sign: money.sign, decimalMark });
  if (!parsed.ok) return parsed.problem === 'zero' ? 0 : PROBLEMS[parsed.problem];
  return parsed.signs.every((sign) => isOwnCurrency(sign, money))
    ? parsed.amount
    : `is in another currency than ${money.currency}`;
}
