import { isDay, plusDays, type Day } from '../days/day';
import { getGregorianLocale } from '../days/gregorianLocale';
import { memoiseByKey } from '../memoise';
import { plainNumerals } from '../money/numerals';
import { searchText } from '../text/searchText';

export type DayOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export const DAY_ORDER_NAMES: Record<DayOrder, string> = {
  dayFirst: 'day first',
  monthFirst: 'month first',
  yearFirst: 'year first',
};

const TIME = /(?:t|,? )(?:at )?\d{1,2}:\d\d.*$/;
const YEAR_FIRST = /^(\d{4})(?:[-/. 年년] ?(\d{1,2})[-/. 月월] ?(\d{1,2})[.日일]?|(\d\d)(\d\d))$/;
const NEEDS_ORDER = /^(\d{1,2})([-/. ]) ?(\d{1,2})[-/. ] ?(\d{4}|\d\d)\.?$/;
const SPREADSHEET_EPOCH: Day = '1899-12-30';

const monthNames = memoiseByKey((locale: string) =>
  [locale, 'en', 'de', 'fr', 'es'].flatMap((language) =>
    (['long', 'short'] as const).flatMap((month) => {
      const intl = new Intl.DateTimeFormat(getGregorianLocale(language), { month, timeZone: 'UTC' });
      return Array.from({ length: 12 }, (_, at) => ({
        name: searchText(intl.format(Date.UTC(2027, at, 15))),
        month: at + 1,
      }));
    }),
  ),
);

const writesYearFirst = memoiseByKey((locale: string) =>
  new Intl.DateTimeFormat(locale).format(Date.UTC(2027, 5, 15)).startsWith('2027'),
);

function bare(cell: string): string {
  return cell.length > 60 ? '' : plainNumerals(cell).toLowerCase().replace(TIME, '');
}

function dayFrom(year = '', month: string | number = '', date = ''): Day | undefined {
  const century = year.length > 2 ? '' : Number(year) < 70 ? '20' : '19';
  const day = `${century}${year}-${String(month).padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : undefined;
}

/** A spreadsheet's own number for a day, from 1982 to 2064. */
export function isSerialDay(cell: string): boolean {
  return /^[3-5]\d{4}(?:[.,]\d+)?$/.test(cell);
}

export function readDay(cell: string, order: DayOrder, locale: string): Day | undefined {
  const text = bare(cell);
  const [, year, month, date, packedMonth, packedDate] = YEAR_FIRST.exec(text) ?? [];
  if (year) return dayFrom(year, month ?? packedMonth, date ?? packedDate);

  const [, first, , second, third] = NEEDS_ORDER.exec(text) ?? [];
  if (first)
    return order === 'yearFirst'
      ? dayFrom(first, second, third)
      : order === 'dayFirst'
        ? dayFrom(third, second, first)
        : dayFrom(third, first, second);

  if (isSerialDay(text)) return plusDays(SPREADSHEET_EPOCH, parseInt(text, 10));
  return readNamedMonth(searchText(text), locale);
}

function readNamedMonth(text: string, locale: string): Day | undefined {
  const [first, second, extra] = text.match(/\d+/g) ?? [];
  if (!first || !second || extra) return undefined;
  const months = (text.match(/[^\d\s.,/'-]{3,}/g) ?? []).flatMap((word) => {
    const candidates = new Set(
      monthNames(locale)
        .filter(({ name }) => name.startsWith(word))
        .map(({ month }) => month),
    );
    return candidates.size === 1 ? [...candidates] : [];
  });
  // A weekday comes before the month, and can look like one.
  return first.length === 4 ? dayFrom(first, months.at(-1), second) : dayFrom(second, months.at(-1), first);
}

export function looksLikeDay(cell: string, locale: string): boolean {
  return (
    NEEDS_ORDER.test(bare(cell)) ||
    (!/^\d+(?:[.,]\d+)?$/.test(cell) && readDay(cell, 'dayFirst', locale) !== undefined)
  );
}

/** The orders that a column could be in, with a cell that they read differently. None if the order is moot. */
export function dayOrdersOf(
  cells: readonly string[],
  locale: string,
): { orders: DayOrder[]; example?: string } {
  const open = cells.flatMap((cell) => {
    const [, first, separator, second, third = ''] = NEEDS_ORDER.exec(bare(cell)) ?? [];
    const mayBeYearFirst = third.length === 2 && (separator === '-' || writesYearFirst(locale));
    const fits: Record<DayOrder, boolean> = {
      dayFirst: Number(second) <= 12 && Number(first) <= 31,
      monthFirst: Number(first) <= 12 && Number(second) <= 31,
      yearFirst: mayBeYearFirst && first?.length === 2 && Number(second) <= 12 && Number(third) <= 31,
    };
    return Object.values(fits).some(Boolean) ? [{ cell, fits }] : [];
  });
  if (open.length === 0) return { orders: [] };

  const all = Object.keys(DAY_ORDER_NAMES) as DayOrder[];
  const fitting = all.filter((order) => open.every(({ fits }) => fits[order]));
  const orders = fitting.length > 0 ? fitting : all.filter((order) => open.some(({ fits }) => fits[order]));
  const example = open.find(
    ({ cell }) => new Set(orders.map((order) => readDay(cell, order, locale))).size > 1,
  )?.cell;
  return orders.length > 1 && !example ? { orders: [] } : { orders, example };
}
