import { z } from 'zod';

import { metricSchema, ON_DEMAND_METRICS } from '@/domain/metrics';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { clockTimeAt, minutesOfClockTime, type Zone } from '@/domain/time/wallClock';

export const INTERVALS_MIN = [30, 60, 120, 240];

const MISSED_RUNS_BEFORE_WORRY = 3;
const UNSCHEDULED_SILENCE_MS = 12 * HOUR_MS;
const MINUTES_PER_DAY = 24 * 60;

export const scheduleSchema = z.object({
  userId: z.string(),
  intervalMin: z.number(),
  metrics: z.array(metricSchema),
  quietStart: z.iso.time(),
  quietEnd: z.iso.time(),
  enabled: z.boolean(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduleFormSchema = scheduleSchema.refine(
  ({ enabled, metrics }) => !enabled || metrics.length > 0,
  { path: ['metrics'], error: 'Choose at least one thing to measure.' },
);

export function defaultSchedule(userId: string): Schedule {
  return {
    userId,
    intervalMin: 60,
    metrics: ON_DEMAND_METRICS,
    quietStart: '22:00',
    quietEnd: '07:00',
    enabled: true,
  };
}

function isInQuietHours({ quietStart, quietEnd }: Schedule, at: number, zone: Zone): boolean {
  const time = clockTimeAt(at, zone(at));
  if (quietStart <= quietEnd) return time >= quietStart && time < quietEnd;
  return time >= quietStart || time < quietEnd;
}

function skipQuietHours(schedule: Schedule, from: number, zone: Zone): number {
  let at = from;
  while (isInQuietHours(schedule, at, zone)) {
    const minute = minutesOfClockTime(clockTimeAt(at, zone(at)));
    const untilEnd =
      (minutesOfClockTime(schedule.quietEnd) - minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    // Stops on each hour, because that is when clocks change.
    const untilHour = 60 - (minute % 60);
    at += Math.min(untilEnd, untilHour) * MINUTE_MS - (at % MINUTE_MS);
  }
  return at;
}

/** `now` if a run is due. Missed runs are not made up. */
export function nextRunAt(
  schedule: Schedule,
  lastRunAt: number,
  now: number,
  zone: Zone,
): number | undefined {
  if (!schedule.enabled) return undefined;
  const dueAt = lastRunAt + schedule.intervalMin * MINUTE_MS;
  return skipQuietHours(schedule, Math.max(dueAt, now), zone);
}

/** When silence since the newest reading becomes worrying. Quiet hours do not count. */
export function goneQuietAt(schedule: Schedule, newestTakenAt: number, zone: Zone): number {
  if (!schedule.enabled) return newestTakenAt + UNSCHEDULED_SILENCE_MS;
  let at = newestTakenAt;
  let remainingMs = MISSED_RUNS_BEFORE_WORRY * schedule.intervalMin * MINUTE_MS;
  while (remainingMs > 0) {
    at = skipQuietHours(schedule, at, zone);
    const stepMs = Math.min(remainingMs, MINUTE_MS - (at % MINUTE_MS));
    at += stepMs;
    remainingMs -= stepMs;
  }
  return at;
}
