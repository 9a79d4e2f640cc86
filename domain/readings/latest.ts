import { z } from 'zod';

import { metricSchema } from '@/domain/metrics';
import { type Reading, readingSchema } from '@/domain/readings/reading';

export const latestReadingsSchema = z.partialRecord(metricSchema, readingSchema);
export type LatestReadings = z.infer<typeof latestReadingsSchema>;

/** What a wearer's phone publishes for carers to follow. */
export const latestSchema = z.object({
  userId: z.string(),
  /** Goes up with each write, so that an older copy never replaces a newer one. */
  revision: z.number(),
  readings: latestReadingsSchema,
  displayName: z.string(),
  battery: z.number().optional(),
  lastSyncAt: z.number(),
  utcOffsetMin: z.number(),
  /** When silence becomes worrying. Absent before the first reading. */
  quietAfter: z.number().optional(),
});
export type Latest = z.infer<typeof latestSchema>;

export function newestPerMetric(readings: Reading[]): LatestReadings {
  const newest: LatestReadings = {};
  for (const reading of readings) {
    const held = newest[reading.metric];
    if (!held || reading.takenAt > held.takenAt) newest[reading.metric] = reading;
  }
  return newest;
}

export function newestTakenAt(readings: LatestReadings): number | undefined {
  const times = Object.values(readings).map((reading) => reading.takenAt);
  return times.length > 0 ? Math.max(...times) : undefined;
}

export function hasGoneQuiet({ quietAfter }: Pick<Latest, 'quietAfter'>, now: number): boolean {
  return quietAfter !== undefined && now >= quietAfter;
}
