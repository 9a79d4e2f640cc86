import { type Metric, type MetricValue, ON_DEMAND_METRICS } from '@/domain/metrics';
import type { Clock } from '@/services/ports/clock';

const AT_REST: MetricValue[] = [
  { metric: 'hr', value: 72 },
  { metric: 'rr', value: 15 },
  { metric: 'spo2', value: 97 },
  { metric: 'bp', value: 120, value2: 80 },
  { metric: 'uv', value: 2 },
];

export interface SensorControls {
  /** Sets what `measure` gives for a metric from now on. */
  answerWith(metric: Metric, value: number, value2?: number): void;
  /** Names all the metrics that `measure` leaves unanswered. With none, it answers everything. */
  withhold(...metrics: Metric[]): void;
  /** With zero, the default, `measure` is answered at once. */
  setMeasureDelay(delayMs: number, metrics?: Metric[]): void;
}

export interface Sensors extends SensorControls {
  measure(metric: Metric): void;
}

export function createSensors(clock: Clock, onValue: (value: MetricValue) => void): Sensors {
  const values = new Map(AT_REST.map((value) => [value.metric, value]));
  const delaysMs = new Map<Metric, number>();
  let withheld: Metric[] = [];

  function answer(metric: Metric): void {
    const value = values.get(metric);
    if (value && !withheld.includes(metric)) onValue(value);
  }

  return {
    measure(metric) {
      const delayMs = delaysMs.get(metric) ?? 0;
      if (delayMs === 0) answer(metric);
      else clock.after(delayMs, () => answer(metric));
    },
    answerWith: (metric, value, value2) => void values.set(metric, { metric, value, value2 }),
    withhold(...metrics) {
      withheld = metrics;
    },
    setMeasureDelay(delayMs, metrics = ON_DEMAND_METRICS) {
      for (const metric of metrics) delaysMs.set(metric, delayMs);
    },
  };
}
