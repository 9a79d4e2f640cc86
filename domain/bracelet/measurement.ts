import type { Units } from '@/domain/account/user';
import { type Metric, METRIC_FACTS, type MetricValue } from '@/domain/metrics';
import { describeValue } from '@/domain/readings/format';
import type { Status } from '@/domain/readings/reading';

export const MEASUREMENT_LIMIT_SECONDS = 60;

export interface MeasuredValue extends MetricValue {
  status: Status;
}

export interface Measurement {
  phase: 'connecting' | 'measuring' | 'finished' | 'unreachable';
  metrics: Metric[];
  values: MeasuredValue[];
  /** Asked for, but this device has no sensor for them. */
  unsupported: Metric[];
}

export function newMeasurement(metrics: Metric[]): Measurement {
  return { phase: 'connecting', metrics, values: [], unsupported: [] };
}

export function unansweredMetrics({ metrics, values }: Measurement): Metric[] {
  return metrics.filter((metric) => !values.some((value) => value.metric === metric));
}

/** Unanswered although the device can measure them. */
export function missingMetrics(measurement: Measurement): Metric[] {
  return unansweredMetrics(measurement).filter(
    (metric) => !measurement.unsupported.includes(metric),
  );
}

/** `No reading for blood oxygen, UV exposure.` */
export function describeMissing(measurement: Measurement): string | undefined {
  const nouns = missingMetrics(measurement).map((metric) => METRIC_FACTS[metric].noun);
  return nouns.length > 0 ? `No reading for ${nouns.join(', ')}.` : undefined;
}

export function describeMeasurement(measurement: Measurement, units: Units): string {
  const lines = measurement.values.map(
    (value) =>
      `${METRIC_FACTS[value.metric].label}: ${describeValue(value, units)}, ${value.status}`,
  );
  return [...lines, describeMissing(measurement)].filter(Boolean).join('\n');
}
