import { memoiseByKey } from '../memoise';
import type { Minor } from './amount';
import { plainNumerals } from './numerals';
import { parseAmount, type AmountStyle, type ParsedAmount } from './parseAmount';

export interface MoneyFormat extends AmountStyle {
  currency: string;
  format(amount: Minor): string;
  parse(text: string): ParsedAmount;
}

// Making an Intl.NumberFormat is slow, so each is made once.
const formatFor = memoiseByKey((locale: string, currency: string, digits: number): MoneyFormat => {
  const withDigits = (count: number): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: count,
      maximumFractionDigits: count,
    });
  const intl = withDigits(digits);
  const numerals = Array.from(
    new Intl.NumberFormat(locale, { useGrouping: false }).format(9876543210),
  ).reverse();
  const localise = (latin: string): string => Array.from(latin, (digit) => numerals[Number(digit)]).join('');
  const zeros = localise('0'.repeat(digits));
  const unit = 10 ** digits;

  const sample = plainNumerals((digits > 0 ? intl : withDigits(2)).format(1));
  const [, before = '', mark = '.', after = ''] = /^(\D*)1(\D+)0+(\D*)$/.exec(sample) ?? [];
  const style: AmountStyle = { digits, decimalMark: mark === '.' ? '.' : ',', sign: (before + after).trim() };

  return {
    ...style,
    currency,
    // Intl gets only the whole units, so that no amount is ever a fraction in floating point.
    format(amount) {
      const fraction = amount % unit;
      const text = intl.format((amount - fraction) / unit);
      if (fraction === 0) return text;
      const at = text.lastIndexOf(zeros);
      return (
        text.slice(0, at) + localise(String(fraction).padStart(digits, '0')) + text.slice(at + zeros.length)
      );
    },
    // Cape Verde writes its currency sign in place of the decimal mark.
    parse: (text) => parseAmount(mark === '$' ? text.replace(/(\d)\$(\d)/, '$1,$2') : text, style),
  };
});

export function moneyFormat(
  locale: string,
  settings: { currency: string; amountDigits: number },
): MoneyFormat {
  return formatFor(locale, settings.currency, settings.amountDigits);
}
