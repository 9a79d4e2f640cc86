import { z } from 'zod';

import { derivedId } from '@/domain/derivedId';
import { isDaily, type Metric, metricSchema } from '@/domain/metrics';
import { type Day, daySchema } from '@/domain/time/day';

const statusSchema = z.enum(['normal', 'low', 'high']);
export type Status = z.infer<typeof statusSchema>;

const minutes = z.number().nonnegative();
export const stagesSchema = z.object({
  deep: minutes,
  light: minutes,
  rem: minutes,
  awake: minutes,
});
export type Stages = z.infer<typeof stagesSchema>;

export const readingSchema = z.object({
  id: z.string(),
  userId: z.string(),
  metric: metricSchema,
  value: z.number(),
  value2: z.number().optional(),
  unit: z.string(),
  source: z.enum(['manual', 'scheduled', 'continuous']),
  takenAt: z.number(),
  status: statusSchema,
  syncedAt: z.number().optional(),
  day: daySchema,
  utcOffsetMin: z.number(),
  stages: stagesSchema.optional(),
  /** The bracelet's own count, from which the next increase is worked out. */
  rawCount: z.number().optional(),
  /** When a counter's day began for the wearer, wherever they have travelled since. */
  countingSince: z.number().optional(),
});
export type Reading = z.infer<typeof readingSchema>;
export type Source = Reading['source'];

/** Holds a deleted Reading's id, so that a resend cannot bring it back. */
const tombstoneSchema = z.object({
  id: z.string(),
  userId: z.string(),
  day: daySchema,
  deleted: z.literal(true),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export const rowSchema = z.union([readingSchema, tombstoneSchema]);
export type Row = z.infer<typeof rowSchema>;

export function isReading(row: Row | undefined): row is Reading {
  return row !== undefined && !('deleted' in row);
}

export function tombstoneOf({ id, userId, day }: Reading): Tombstone {
  return { id, userId, day, deleted: true };
}

/** Derived, so that a frame that arrives twice is one Reading. */
export function readingId(userId: string, metric: Metric, takenAt: number, day: Day): string {
  return isDaily(metric) ? dailyReadingId(userId, metric, day) : derivedId(userId, metric, takenAt);
}

export function dailyReadingId(userId: string, metric: Metric, day: Day): string {
  return derivedId(userId, metric, day);
}

/** Whether `reading` may be stored at an id that now holds `stored`. */
export function supersedes(reading: Reading, stored: Row | undefined): boolean {
  if (stored === undefined) return true;
  return isReading(stored) && isDaily(reading.metric) && reading.takenAt > stored.takenAt;
}
