import { z } from 'zod';

import { metricSchema } from '@/domain/metrics';
import { daySchema } from '@/domain/time/day';

/** The bell shows "99+" from here on. */
export const MAX_UNREAD_COUNTED = 100;

const base = z.object({
  id: z.string(),
  /** Who is told. */
  userId: z.string(),
  aboutUserId: z.string(),
  text: z.string(),
  read: z.boolean(),
  createdAt: z.number(),
});

/** Repeats its Reading's facts, because it travels ahead of the Reading. */
export const outOfRangeAlertSchema = base.extend({
  kind: z.literal('outOfRange'),
  readingId: z.string(),
  metric: metricSchema,
  value: z.number(),
  value2: z.number().optional(),
  status: z.enum(['low', 'high']),
  takenAt: z.number(),
  day: daySchema,
  utcOffsetMin: z.number(),
});
export type OutOfRangeAlert = z.infer<typeof outOfRangeAlertSchema>;

export const alertSchema = z.discriminatedUnion('kind', [
  outOfRangeAlertSchema,
  base.extend({ kind: z.literal(['sos', 'sosUpdate']), sosEventId: z.string() }),
  base.extend({ kind: z.literal(['scheduleFail', 'goneQuiet']) }),
]);
export type Alert = z.infer<typeof alertSchema>;

export const ALERT_TITLES: Record<Alert['kind'], string> = {
  outOfRange: 'Reading out of range',
  sos: 'SOS',
  sosUpdate: 'SOS update',
  scheduleFail: 'Measurement missed',
  goneQuiet: 'Gone quiet',
};
