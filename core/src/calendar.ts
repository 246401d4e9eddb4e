// Arithmetic on `YYYY-MM-DD` dates. The results do not depend on the process's time zone.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

import { parseISO } from 'date-fns/parseISO';

/** Formats a Date's local calendar date. */
export function toIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

/** Returns `endDate - startDate` in days. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date: string): number {
  // A date-only ISO string is parsed as UTC.
  return new Date(date).getUTCDay() || 7;
}

/** Returns the Sunday of the week that begins on `weekStart`. */
export function getWeekEnd(weekStart: string): string {
  return addCalendarDays(weekStart, 6);
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addCalendarDays(date, 1 - getWeekday(date));
}
