import { z } from 'zod';

import { isDaily, type Metric, METRICS, metricSchema } from '@/domain/metrics';
import { type Reading, readingSchema } from '@/domain/readings/reading';
import {
  addTallies,
  EMPTY_TALLY,
  type Tally,
  tallyOf,
  tallySchema,
  valuesSeen,
} from '@/domain/readings/tally';
import { type Day, daySchema } from '@/domain/time/day';

const dailyValueSchema = readingSchema.pick({ value: true, status: true, takenAt: true });
export type DailyValue = z.infer<typeof dailyValueSchema>;

/** One document that stands for a day's readings in week, month and report views. */
export const daySummarySchema = z.object({
  day: daySchema,
  /** Goes up with each write, so that an older copy never replaces a newer one. */
  revision: z.number(),
  tallies: z.partialRecord(metricSchema, tallySchema).default({}),
  daily: z.partialRecord(metricSchema, dailyValueSchema).default({}),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

export function emptySummary(day: Day): DaySummary {
  return { day, revision: 0, tallies: {}, daily: {} };
}

export function tallyFor(summary: DaySummary, metric: Metric): Tally {
  const daily = summary.daily[metric];
  return daily ? tallyOf([daily], 1) : (summary.tallies[metric] ?? EMPTY_TALLY);
}

/** What `readings` add to (1) or take from (-1) each metric's tally. Daily metrics have none. */
export function tallyChanges(readings: Reading[], step: 1 | -1): [Metric, Tally][] {
  const metrics = new Set(readings.map((reading) => reading.metric));
  return [...metrics]
    .filter((metric) => !isDaily(metric))
    .map((metric) => {
      const ofMetric = readings.filter((reading) => reading.metric === metric);
      return [metric, tallyOf(ofMetric, step)];
    });
}

export function dailyValueOf({ value, status, takenAt }: Reading): DailyValue {
  return { value, status, takenAt };
}

export function amendSummary(
  summary: DaySummary,
  added: Reading[],
  deleted: Reading[],
): DaySummary {
  const tallies = { ...summary.tallies };
  for (const [metric, change] of [...tallyChanges(added, 1), ...tallyChanges(deleted, -1)]) {
    tallies[metric] = addTallies([tallies[metric] ?? EMPTY_TALLY, change]);
  }

  const daily = { ...summary.daily };
  for (const reading of added.filter(({ metric }) => isDaily(metric))) {
    const held = daily[reading.metric];
    if (!held || reading.takenAt > held.takenAt) daily[reading.metric] = dailyValueOf(reading);
  }
  for (const { metric } of deleted) delete daily[metric];

  return { ...summary, tallies, daily };
}

export function hasReadings(summary: DaySummary): boolean {
  return METRICS.some((metric) => valuesSeen(tallyFor(summary, metric).values).length > 0);
}
