import { ianaZone } from '@/dev/standIns/ianaZone';
import { amendSummary, type DaySummary, emptySummary } from '@/domain/readings/daySummary';
import type { Reading } from '@/domain/readings/reading';
import type { Day } from '@/domain/time/day';
import { SECOND_MS } from '@/domain/time/durations';
import { aReading, NOON } from '@/tests/support/server/records';

export const LONDON = ianaZone('Europe/London');

/** Noon on 10 June 2026 in London, in a frame's epoch seconds. */
export const NOON_TS = NOON / SECOND_MS;

export function june(date: number): Day {
  return `2026-06-${String(date).padStart(2, '0')}`;
}

/** A moment by London's summer clock. */
export function at(time: string, day = june(10)): number {
  return Date.parse(`${day}T${time}+01:00`);
}

/** A bare number stands for a normal heart rate. */
export function summaryOf(day: Day, ...readings: (number | Partial<Reading>)[]): DaySummary {
  const added = readings.map((each) =>
    aReading('walter', typeof each === 'number' ? { value: each } : each),
  );
  return { ...amendSummary(emptySummary(day), added, []), revision: 1 };
}
