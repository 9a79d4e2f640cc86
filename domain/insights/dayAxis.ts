import { clamp } from 'es-toolkit/math/clamp';
import { median } from 'es-toolkit/math/median';

import type { Reading } from '@/domain/readings/reading';
import type { Day } from '@/domain/time/day';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';

const SHORTEST_GAP_MS = 5 * MINUTE_MS;
const LONGEST_JOIN_MS = 150 * MINUTE_MS;
const USUAL_SPACINGS_IN_A_GAP = 2.5;

export interface DayAxis {
  start: number;
  end: number;
  /** Readings further apart than this are not joined, since the bracelet was probably off. */
  maxGapMs: number;
}

/** From the wearer's midnight to the next, which is 23 or 25 hours when clocks change. */
export function dayAxis(
  day: Day,
  oldestFirst: Pick<Reading, 'takenAt' | 'utcOffsetMin'>[],
): DayAxis {
  const offsetsMs = oldestFirst.map(({ utcOffsetMin }) => utcOffsetMin * MINUTE_MS);
  const times = oldestFirst.map(({ takenAt }) => takenAt);
  const spacingsMs = times.slice(1).map((time, index) => time - (times[index] ?? time));
  const usualSpacingMs = spacingsMs.length > 0 ? median(spacingsMs) : 0;

  return {
    start: Date.parse(day) - (offsetsMs[0] ?? 0),
    end: Date.parse(day) + DAY_MS - (offsetsMs[offsetsMs.length - 1] ?? 0),
    maxGapMs: clamp(usualSpacingMs * USUAL_SPACINGS_IN_A_GAP, SHORTEST_GAP_MS, LONGEST_JOIN_MS),
  };
}
