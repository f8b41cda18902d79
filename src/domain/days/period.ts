import { endOfMonth } from 'date-fns/endOfMonth';
import { dateOf, dayOf, plusDays, type Day } from './day';

/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

export function monthAround(day: Day): Period {
  return { from: `${day.slice(0, 7)}-01`, to: dayOf(endOfMonth(dateOf(day))) };
}

export function wholeYear(year: number): Period {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function next30Days(today: Day): Period {
  return { from: today, to: plusDays(today, 30) };
}

/** With no period, every day is within it. */
export function isWithin(day: Day, period: Period | undefined): boolean {
  return period === undefined || (day >= period.from && day <= period.to);
}

export function isSamePeriod(a: Period | undefined, b: Period | undefined): boolean {
  return a?.from === b?.from && a?.to === b?.to;
}
