import type { BraceletFrame, ReadingFrame } from '@/domain/bracelet/frames';
import { isValidValue, isWithin, type Range } from '@/domain/metrics';
import type { Sample } from '@/domain/readings/filing';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import type { Zone } from '@/domain/time/wallClock';

export const HISTORY_REACH_MS = 7 * DAY_MS;
const CLOCK_DRIFT_MS = 2 * MINUTE_MS;
const MINUTES_ASLEEP: Range = { min: 0, max: 24 * 60 };

/** A flat battery resets a bracelet's clock, so only a recent time is believed. */
export function believableTime({ ts }: Pick<BraceletFrame, 'ts'>, now: number): number | undefined {
  const at = ts === undefined ? undefined : Math.round(ts * SECOND_MS);
  return isWithin(at, { min: now - HISTORY_REACH_MS, max: now + CLOCK_DRIFT_MS }) ? at : undefined;
}

function detailsOf({ metric, value2, stages }: ReadingFrame): Pick<Sample, 'value2' | 'stages'> {
  if (metric === 'bp') return { value2 };
  if (metric !== 'sleep') return {};
  return { value2: isWithin(value2, MINUTES_ASLEEP) ? value2 : undefined, stages };
}

/** Nothing for a sensor error, undatable history, or distance, which always comes from steps. */
export function sampleOf(frame: ReadingFrame, now: number, zone: Zone): Sample | undefined {
  const { metric, value } = frame;
  if (metric === 'distance' || !isValidValue(frame)) return undefined;

  const takenAt = believableTime(frame, now) ?? (frame.stored ? undefined : now);
  if (takenAt === undefined) return undefined;
  return {
    metric,
    value,
    ...detailsOf(frame),
    takenAt,
    utcOffsetMin: zone(takenAt),
    source: 'continuous',
  };
}
