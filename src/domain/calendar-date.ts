import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A local date as `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string;

export const MONTHS_PER_YEAR = 12;

export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Clamps to the end of the resulting month: 29 February + 12 months is 28 February. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(parseISO(date), monthCount));
}

export function getDaysLeft(expiry: CalendarDate, today: CalendarDate): number {
  return differenceInCalendarDays(parseISO(expiry), parseISO(today));
}
