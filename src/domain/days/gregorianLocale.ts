import { memoiseByKey } from '../memoise';
import { plainNumerals } from '../money/numerals';

const FALLBACK_LOCALE = 'en-GB';
const SAMPLE_YEAR = 2027;

function usesGregorianCalendar(locale: string): boolean {
  const formatter = new Intl.DateTimeFormat(locale, { year: 'numeric' });
  const formattedYear = formatter.format(Date.UTC(SAMPLE_YEAR, 5, 15));
  return plainNumerals(formattedYear).includes(String(SAMPLE_YEAR));
}

/**
 * Returns `locale` with the Gregorian calendar extension. Hermes on Android ignores the extension,
 * so a locale that still formats another calendar's dates resolves to `FALLBACK_LOCALE`.
 */
export const getGregorianLocale = memoiseByKey((locale: string): string => {
  const extendedLocale = `${locale.replace(/-u-.*/, '')}-u-ca-gregory`;
  return usesGregorianCalendar(extendedLocale) ? extendedLocale : FALLBACK_LOCALE;
});
