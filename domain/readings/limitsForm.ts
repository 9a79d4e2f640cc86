import { round } from 'es-toolkit/math/round';
import { z } from 'zod';

import type { Units } from '@/domain/account/user';
import { isWithin, type Metric, METRIC_FACTS, metricSchema } from '@/domain/metrics';
import { toShownUnit, toStoredUnit } from '@/domain/readings/format';
import type { ThresholdSetting } from '@/domain/readings/threshold';
import { typedNumberSchema } from '@/domain/typedNumber';

function validRangeMessage(metric: Metric): string {
  const { min, max } = METRIC_FACTS[metric].valid;
  return `Enter a number from ${min} ${max === Number.MAX_SAFE_INTEGER ? 'up' : `to ${max}`}.`;
}

const limitsSchema = z
  .object({
    metric: metricSchema,
    enabled: z.boolean(),
    low: typedNumberSchema,
    high: typedNumberSchema,
  })
  .superRefine((limits, context) => {
    const { metric, low, high } = limits;
    for (const bound of ['low', 'high'] as const) {
      if (
        typeof limits[bound] === 'number' &&
        !isWithin(limits[bound], METRIC_FACTS[metric].valid)
      ) {
        context.addIssue({ code: 'custom', path: [bound], message: validRangeMessage(metric) });
      }
    }
    if (typeof low === 'number' && typeof high === 'number' && low >= high) {
      context.addIssue({ code: 'custom', path: ['low'], message: 'Low must be less than high.' });
    }
  });

export const limitsFormSchema = z.object({ limits: z.array(limitsSchema) });
export type TypedLimits = z.input<typeof limitsSchema>;
export type CheckedLimits = z.output<typeof limitsSchema>;

export function toTypedLimits(
  { metric, enabled, low, high }: ThresholdSetting,
  units: Units,
): TypedLimits {
  const typed = (bound: number | undefined): string =>
    bound === undefined ? '' : String(round(toShownUnit(metric, bound, units), 2));
  return { metric, enabled, low: typed(low), high: typed(high) };
}

export function withLimits(
  threshold: ThresholdSetting,
  { metric, enabled, low, high }: CheckedLimits,
  units: Units,
): ThresholdSetting {
  const stored = (bound: number | undefined): number | undefined =>
    bound === undefined ? undefined : toStoredUnit(metric, bound, units);
  return { ...threshold, enabled, low: stored(low), high: stored(high) };
}
