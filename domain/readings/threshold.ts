import { z } from 'zod';

import { type Metric, metricSchema } from '@/domain/metrics';
import type { Status } from '@/domain/readings/reading';

export const thresholdSchema = z.object({
  userId: z.string(),
  metric: metricSchema,
  low: z.number().optional(),
  high: z.number().optional(),
  enabled: z.boolean(),
  triggersSos: z.boolean(),
});
export type ThresholdSetting = z.infer<typeof thresholdSchema>;

const DEFAULT_LIMITS: Partial<Record<Metric, Pick<ThresholdSetting, 'low' | 'high'>>> = {
  hr: { low: 50, high: 110 },
  spo2: { low: 92 },
  rr: { low: 10, high: 25 },
  bp: { low: 90, high: 140 },
};

/** The wearer's saved limits for a metric, or else the default ones. */
export function thresholdFor(
  userId: string,
  metric: Metric,
  saved: ThresholdSetting[],
): ThresholdSetting {
  const limits = DEFAULT_LIMITS[metric];
  const byDefault = {
    userId,
    metric,
    ...limits,
    enabled: limits !== undefined,
    triggersSos: false,
  };
  return saved.find((threshold) => threshold.metric === metric) ?? byDefault;
}

export function statusOf(value: number, { low, high, enabled }: ThresholdSetting): Status {
  if (enabled && low !== undefined && value < low) return 'low';
  if (enabled && high !== undefined && value > high) return 'high';
  return 'normal';
}
