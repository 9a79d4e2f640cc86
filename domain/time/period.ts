import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { type Day, dayOfDate, formatDay, shiftDay } from '@/domain/time/day';

/** Both ends are included. */
export interface DayRange {
  first: Day;
  last: Day;
}

export const SPANS = ['day', 'week', 'month'] as const;
export type Span = (typeof SPANS)[number];

/** A day, a week from Monday or a calendar month. */
export interface Period extends DayRange {
  span: Span;
}

export function periodAround(day: Day, span: Span): Period {
  const date = parseISO(day);
  switch (span) {
    case 'day':
      return { span, first: day, last: day };
    case 'week':
      return { span, first: dayOfDate(startOfISOWeek(date)), last: dayOfDate(endOfISOWeek(date)) };
    case 'month':
      return { span, first: dayOfDate(startOfMonth(date)), last: dayOfDate(endOfMonth(date)) };
  }
}

export function daysEndingOn(last: Day, count: number): DayRange {
  return { first: shiftDay(last, 1 - count), last };
}

export function daysIn({ first, last }: DayRange): Day[] {
  return eachDayOfInterval({ start: parseISO(first), end: parseISO(last) }).map(dayOfDate);
}

export function includesDay({ first, last }: DayRange, day: Day): boolean {
  return day >= first && day <= last;
}

export function describePeriod({ span, first, last }: Period): string {
  switch (span) {
    case 'day':
      return formatDay(first, 'EEE d MMM yyyy');
    case 'week':
      return `${formatDay(first, 'd MMM')} – ${formatDay(last, 'd MMM yyyy')}`;
    case 'month':
      return formatDay(first, 'MMMM yyyy');
  }
}
