import type { Units } from '@/domain/account/user';
import { isDaily, type Metric, METRIC_FACTS, type MetricValue } from '@/domain/metrics';
import type { Reading } from '@/domain/readings/reading';
import { formatDay } from '@/domain/time/day';
import { describeMoment } from '@/domain/time/wallClock';

export const BP_CAVEAT = 'estimate, not a diagnosis';
export const DISCLAIMER = 'These readings are a guide and cannot replace a doctor.';

const KM_PER_MILE = 1.609344;

const WHOLE = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });
const TENTHS = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 1 });
const HUNDREDTHS = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 2 });
const PRECISION: Partial<Record<Metric, Intl.NumberFormat>> = {
  steps: WHOLE,
  kcal: WHOLE,
  distance: HUNDREDTHS,
};

function isInMiles(metric: Metric, units: Units): boolean {
  return metric === 'distance' && units === 'miles';
}

export function toShownUnit(metric: Metric, stored: number, units: Units): number {
  return isInMiles(metric, units) ? stored / KM_PER_MILE : stored;
}

export function toStoredUnit(metric: Metric, shown: number, units: Units): number {
  return isInMiles(metric, units) ? shown * KM_PER_MILE : shown;
}

export function unitOf(metric: Metric, units: Units): string {
  return isInMiles(metric, units) ? 'miles' : METRIC_FACTS[metric].unit;
}

/** `72`, `4,400` or `120/80` */
export function formatValue({ metric, value, value2 }: MetricValue, units: Units): string {
  const precision = PRECISION[metric] ?? TENTHS;
  const first = precision.format(toShownUnit(metric, value, units));
  return metric === 'bp' && value2 !== undefined ? `${first}/${precision.format(value2)}` : first;
}

/** `72 bpm` */
export function formatWithUnit(value: MetricValue, units: Units): string {
  return `${formatValue(value, units)} ${unitOf(value.metric, units)}`;
}

/** A value for running text, where blood pressure has to bring its own caveat. */
export function describeValue(value: MetricValue, units: Units): string {
  const text = formatWithUnit(value, units);
  return value.metric === 'bp' ? `${text} (${BP_CAVEAT})` : text;
}

/** `09:00 on 10 Jun` by the wearer's clock, or just the day for a daily total. */
export function describeWhen({ metric, day, takenAt, utcOffsetMin }: Reading): string {
  return isDaily(metric) ? formatDay(day, 'EEE d MMM') : describeMoment(takenAt, utcOffsetMin);
}
