import { z } from 'zod';

import type { Preferences, Units } from '@/domain/account/user';
import { METRIC_FACTS, type MetricValue } from '@/domain/metrics';
import { describeValue } from '@/domain/readings/format';
import type { Reading } from '@/domain/readings/reading';
import type { SosEvent } from '@/domain/sos/sosEvent';
import { formatAge } from '@/domain/time/elapsed';
import { describeMomentWithZone } from '@/domain/time/wallClock';

const MAX_TEMPLATE_LENGTH = 300;
const TIME = /\{\s*time\s*\}/gi;
const VALUE = /\{\s*value\s*\}/gi;

export const templateSchema = z
  .string()
  .trim()
  .min(1, 'Write the message your contacts will get.')
  .max(MAX_TEMPLATE_LENGTH, `Use at most ${MAX_TEMPLATE_LENGTH} characters.`)
  .refine(
    (template) => !/[{}]/.test(template.replace(TIME, '').replace(VALUE, '')),
    'Only {time} and {value} can go in curly brackets.',
  );

interface Circumstances {
  event: Pick<SosEvent, 'createdAt' | 'utcOffsetMin'>;
  trigger?: MetricValue;
  heartRate?: Reading;
  now: number;
}

function valueText({ trigger, heartRate, now }: Circumstances, units: Units): string {
  const named = (value: MetricValue): string =>
    `${METRIC_FACTS[value.metric].noun} ${describeValue(value, units)}`;
  if (trigger) return named(trigger);
  if (heartRate) return `${named(heartRate)}, ${formatAge(heartRate.takenAt, now)}`;
  return 'no recent reading';
}

export function sosMessage(
  { sosTemplate, units }: Pick<Preferences, 'sosTemplate' | 'units'>,
  circumstances: Circumstances,
): string {
  const { createdAt, utcOffsetMin } = circumstances.event;
  return sosTemplate
    .replace(TIME, describeMomentWithZone(createdAt, utcOffsetMin))
    .replace(VALUE, valueText(circumstances, units));
}
