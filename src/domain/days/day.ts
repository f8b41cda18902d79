import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

/** `YYYY-MM-DD` on the owner's calendar. Days compare as strings. */
export type Day = string;

/** A moment as `Date.toISOString` writes it. Instants compare as strings. */
export type Instant = string;

export const FIRST_DAY: Day = '1900-01-01';
export const LAST_DAY: Day = '2199-12-31';

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

export function dayOf(date: Date): Day {
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

export function dayAt(instant: Instant): Day {
  return dayOf(new Date(instant));
}

export function partsOf(day: Day): [year: number, monthIndex: number, date: number] {
  return [Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10))];
}

/** That day at a local hour. Noon is safe from every clock change. */
export function dateOf(day: Day, hour = 12): Date {
  return new Date(...partsOf(day), hour);
}

// A ledger repeats few days many times, and each is checked at every start.
const realDays = new Set<unknown>();

export function isDay(value: unknown): value is Day {
  if (realDays.has(value)) return true;
  if (typeof value !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(value)) return false;
  const [year, month, date] = partsOf(value);
  const daysInMonth = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  const isReal =
    value >= FIRST_DAY && value <= LAST_DAY && month >= 0 && month < 12 && date >= 1 && date <= daysInMonth;
  if (isReal) realDays.add(value);
  return isReal;
}

export function plusDays(day: Day, count: number): Day {
  return dayOf(addDays(dateOf(day), count));
}

/** Keeps the day of the month, or takes the last day of a shorter month. */
export function plusMonths(day: Day, count: number): Day {
  return dayOf(addMonths(dateOf(day), count));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(dateOf(to), dateOf(from));
}

export function monthsBetween(from: Day, to: Day): number {
  return differenceInCalendarMonths(dateOf(to), dateOf(from));
}
