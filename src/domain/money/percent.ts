import { WHOLE, type BasisPoints } from './amount';
import { plainNumerals } from './numerals';

/** Reads "12.5" or "12,5 %". Above 0 and at most 100, with up to two decimals. */
export function parsePercent(text: string): BasisPoints | undefined {
  const [, whole, fraction = ''] = /^(\d{0,3})(?:[.,](\d{0,2}))? ?%?$/.exec(plainNumerals(text)) ?? [];
  const percent = whole === undefined ? 0 : Number(whole + fraction.padEnd(2, '0'));
  return percent > 0 && percent <= WHOLE ? percent : undefined;
}
