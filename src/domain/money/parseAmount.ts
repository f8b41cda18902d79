import { largestAmount, type Minor } from './amount';
import { isCurrencySign } from './currencySigns';
import { plainNumerals } from './numerals';

export type DecimalMark = '.' | ',';

export interface AmountStyle {
  digits: number;
  decimalMark: DecimalMark;
  /** The sign that the owner's locale writes for the ledger's currency. */
  sign?: string;
}

export type AmountProblem =
  'empty' | 'notANumber' | 'negative' | 'zero' | 'tooLarge' | 'tooManyDecimals' | 'badGrouping' | 'ambiguous';

/** `signs` are the currency signs or codes that stood around the number. */
export type ParsedAmount =
  { ok: true; amount: Minor; signs: string[] } | { ok: false; problem: AmountProblem };

const LONGEST_TEXT = 64;
const WESTERN_OR_INDIAN_GROUPS = /^(?:[1-9]\d{0,2}(?:_\d{3})+|[1-9]\d?(?:_\d{2})+_\d{3})$/;

const fail = (problem: AmountProblem): ParsedAmount => ({ ok: false, problem });

/** The one reader of typed, pasted and imported amounts. It never rounds and never guesses. */
export function parseAmount(text: string, style: AmountStyle): ParsedAmount {
  if (text.trim().length > LONGEST_TEXT) return fail('notANumber');
  const plain = plainNumerals(text);
  if (plain === '') return fail('empty');

  const isSign = (word: string): boolean => word === style.sign || isCurrencySign(word);
  const [, lead = '', figure = '', tail = ''] = /^(\D*)(\d(?:.*\d)?[.,]?)(\D*)$/.exec(plain) ?? [];
  // The dot of "Rs.50" belongs to the sign, and that of "$.50" to the number.
  const opensWithMark = /[.,]$/.test(lead) && !isSign(lead);
  const number = opensWithMark ? lead.slice(-1) + figure : figure;
  const signs = [opensWithMark ? lead.slice(0, -1) : lead, tail].map((sign) => sign.trim()).filter(Boolean);

  if (!signs.every(isSign)) return fail(/[-(]/.test(lead + tail) ? 'negative' : 'notANumber');
  if (!/^[\d.,' ]+$/.test(number)) return fail('notANumber');

  const amount = readNumber(number, style);
  return typeof amount === 'number' ? { ok: true, amount, signs } : fail(amount);
}

function readNumber(number: string, style: AmountStyle): Minor | AmountProblem {
  const markAt = decimalMarkAt(number, style);
  if (markAt === 'ambiguous') return markAt;

  const whole = number.slice(0, markAt);
  const fraction = number.slice(markAt + 1);
  if (!isWellGrouped(whole) || /\D/.test(fraction)) return 'badGrouping';
  if (fraction.length > style.digits) return 'tooManyDecimals';

  const amount = Number(whole.replace(/\D/g, '') + fraction.padEnd(style.digits, '0'));
  if (amount === 0) return 'zero';
  return amount > largestAmount(style.digits) ? 'tooLarge' : amount;
}

/** Where the decimals start, or the number's length if it has none. */
function decimalMarkAt(number: string, style: AmountStyle): number | 'ambiguous' {
  const dot = number.lastIndexOf('.');
  const comma = number.lastIndexOf(',');
  const last = Math.max(dot, comma);
  if (dot >= 0 && comma >= 0) return last;

  const mark = number.charAt(last);
  if (last < 0 || number.indexOf(mark) !== last) return number.length;
  if (mark === style.decimalMark || !/^\d{3}$/.test(number.slice(last + 1))) return last;
  return style.digits >= 3 ? 'ambiguous' : number.length;
}

function isWellGrouped(whole: string): boolean {
  const separator = /\D/.exec(whole)?.[0];
  return separator === undefined || WESTERN_OR_INDIAN_GROUPS.test(whole.split(separator).join('_'));
}

export function describeAmountProblem(problem: AmountProblem, { digits, decimalMark }: AmountStyle): string {
  const group = decimalMark === '.' ? ',' : '.';
  const messages: Record<AmountProblem, string> = {
    empty: 'Enter an amount',
    notANumber: 'Enter the amount in digits',
    negative: 'Must be more than 0',
    zero: 'Must be more than 0',
    tooLarge: `Can’t be more than 999${group}999${group}999${digits >= 2 ? `${decimalMark}99` : ''}`,
    tooManyDecimals:
      digits === 0
        ? 'This currency has no decimals'
        : `Use at most ${digits} ${digits === 1 ? 'decimal' : 'decimals'}`,
    badGrouping: 'Check the separators between the digits',
    ambiguous: `Unclear: leave out “${group}”, and use “${decimalMark}” for decimals`,
  };
  return messages[problem];
}
