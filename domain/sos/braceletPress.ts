import type { BraceletFrame } from '@/domain/bracelet/frames';
import type { SosEvent } from '@/domain/sos/sosEvent';
import { MINUTE_MS } from '@/domain/time/durations';

/**
 * History repeats presses that were answered live. A live press is a repeat only for a minute,
 * because a bracelet whose clock is stuck gives every press the same `ts`.
 */
export function isRepeatedPress(
  { ts, stored }: BraceletFrame,
  events: SosEvent[],
  now: number,
): boolean {
  const answering = events.filter((event) => ts !== undefined && event.pressTs.includes(ts));
  return answering.some((event) => stored || Math.abs(now - event.createdAt) < MINUTE_MS);
}
