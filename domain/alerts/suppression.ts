import type { OutOfRangeAlert } from '@/domain/alerts/alert';
import { MINUTE_MS } from '@/domain/time/durations';

export const SUPPRESSION_MS = 15 * MINUTE_MS;

export type Raised = Pick<OutOfRangeAlert, 'readingId' | 'metric' | 'takenAt'>;

// Goes by when readings were taken, in either direction, since history arrives late and in bulk.
export function isSuppressed(candidate: Raised, issued: Raised[]): boolean {
  return issued.some((other) => {
    const isClose = Math.abs(candidate.takenAt - other.takenAt) < SUPPRESSION_MS;
    return (
      other.readingId === candidate.readingId || (other.metric === candidate.metric && isClose)
    );
  });
}
