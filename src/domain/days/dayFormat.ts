import { memoiseByKey } from '../memoise';
import { countOf } from '../text/phrases';
import { daysBetween, partsOf, type Day } from './day';
import { getGregorianLocale } from './gregorianLocale';
import { isSamePeriod, monthAround, next30Days, wholeYear, yearOf, type Period } from './period';

const STYLES = {
  dayAndMonth: { month: 'short', day: 'numeric' },
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  withWeekday: { weekday: 'long', month: 'long', day: 'numeric' },
  month: { month: 'long' },
  monthAndYear: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof STYLES;

// A formatter keeps the zone that it was made in. Pinning both sides to one zone takes zones out of it.
const intlFor = memoiseByKey(
  (locale: string, style: DayStyle) =>
    new Intl.DateTimeFormat(getGregorianLocale(locale), { ...STYLES[style], timeZone: 'UTC' }),
);

export interface DayFormat {
  styled(day: Day, style: DayStyle): string;
  /** "Jan 19", with the year when it is not this one. */
  short(day: Day): string;
  /** "January", with the year when it is not this one. */
  month(day: Day): string;
  /** "today", "in 5 days", "2 days late". */
  countdown(day: Day): string;
  period(period: Period): string;
}

export const dayFormat = memoiseByKey((locale: string, today: Day): DayFormat => {
  const styled = memoiseByKey((day: Day, style: DayStyle) =>
    intlFor(locale, style).format(Date.UTC(...partsOf(day), 12)),
  );
  const isThisYear = (day: Day): boolean => yearOf(day) === yearOf(today);
  const short = memoiseByKey((day: Day) => styled(day, isThisYear(day) ? 'dayAndMonth' : 'full'));

  return {
    styled,
    short,
    month: (day) => styled(day, isThisYear(day) ? 'month' : 'monthAndYear'),
    countdown(day) {
      const left = daysBetween(today, day);
      if (left < 0) return `${countOf(-left, 'day')} late`;
      return ['today', 'tomorrow'][left] ?? `in ${left} days`;
    },
    period(period) {
      if (isSamePeriod(period, monthAround(period.from))) return styled(period.from, 'monthAndYear');
      if (isSamePeriod(period, next30Days(today))) return 'Next 30 days';
      if (isSamePeriod(period, wholeYear(yearOf(period.from)))) return String(yearOf(period.from));
      return `${short(period.from)} – ${short(period.to)}`;
    },
  };
});
