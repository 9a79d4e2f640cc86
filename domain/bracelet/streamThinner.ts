import type { Metric } from '@/domain/metrics';
import type { Reading } from '@/domain/readings/reading';
import { MINUTE_MS } from '@/domain/time/durations';

type Streamed = Pick<Reading, 'metric' | 'status' | 'takenAt'>;

function minuteOf({ takenAt }: Streamed): number {
  return Math.floor(takenAt / MINUTE_MS);
}

/**
 * Thins a once-a-second stream to a metric's first value of each status in each clock minute,
 * so a spike is never lost. Gives the time at which to save a value, or nothing to drop it.
 */
export function createStreamThinner(): (value: Streamed) => number | undefined {
  const keptByMetric = new Map<Metric, Streamed[]>();
  return (value) => {
    const earlier = keptByMetric.get(value.metric) ?? [];
    const kept = earlier.filter((other) => minuteOf(other) === minuteOf(value));
    if (kept.some(({ status }) => status === value.status)) return undefined;

    // Packets can come in a burst, and two readings in one millisecond would share an id.
    const takenAt = Math.max(value.takenAt, ...kept.map((other) => other.takenAt + 1));
    keptByMetric.set(value.metric, [...kept, { ...value, takenAt }]);
    return takenAt;
  };
}
