import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A date on the wearer's calendar, such as `2026-06-10`. Days sort as text. */
export type Day = string;
export const daySchema = z.iso.date();

export function dayOfDate(date: Date): Day {
  return format(date, 'yyyy-MM-dd');
}

export function shiftDay(day: Day, days: number): Day {
  return dayOfDate(addDays(parseISO(day), days));
}

export function formatDay(day: Day, pattern: string): string {
  return format(parseISO(day), pattern);
}
