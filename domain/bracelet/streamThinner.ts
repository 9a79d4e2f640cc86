import type { Reading } from '@/domain/reading';
import { MINUTE_MS } from '@/domain/time/durations';

type Streamed = Pick<Reading, 'metric' | 'status' | 'takenAt'>;

/**
 * Thins a once-a-second stream. The function it returns passes a metric's first value of each
 * status in each clock minute, so a spike between two normal values is never lost.
 */
export function createStreamThinner(): (value: Streamed) => boolean {
  const lastMinute = new Map<string, number>();
  return ({ metric, status, takenAt }) => {
    const kind = `${metric} ${status}`;
    const minute = Math.floor(takenAt / MINUTE_MS);
    const isFirst = lastMinute.get(kind) !== minute;
    lastMinute.set(kind, minute);
    return isFirst;
  };
}
