import * as fc from 'fast-check';

import type { Metric } from '@/domain/metrics';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { NOON } from '@/tests/support/server/records';

export interface Frame {
  metric: Metric;
  value: number;
  value2?: number;
  takenAt: number;
  day: string;
  isOutOfRange: boolean;
}

const DAYS = ['2026-06-10', '2026-06-09', '2026-06-08'];

// Few times and few values, so that frames repeat and different readings look alike.
const HOURLY_VALUES = {
  hr: [70, 130, 70, 70],
  spo2: [97, 97, 91.5, 97],
  bp: [120, 150, 120, 120],
  sleep: [60, 60, 75, 80],
  steps: [100, 400, 400, 900],
};
const OUT_OF_RANGE = [130, 91.5, 150];

function frameAt(metric: keyof typeof HOURLY_VALUES, daysAgo: number, hour: number): Frame {
  // A count equal to the day before's would be a carry-over, which a plain recount cannot know.
  const value = (HOURLY_VALUES[metric][hour] ?? 0) + (metric === 'steps' ? daysAgo : 0);
  return {
    metric,
    value,
    value2: metric === 'bp' ? 80 + hour : undefined,
    takenAt: NOON - daysAgo * DAY_MS + (hour - 4) * HOUR_MS,
    day: DAYS[daysAgo] ?? '',
    isOutOfRange: OUT_OF_RANGE.includes(value),
  };
}

const frame = fc
  .tuple(
    fc.constantFrom('hr', 'hr', 'hr', 'steps', 'steps', 'spo2', 'bp', 'sleep'),
    fc.constantFrom(0, 0, 0, 1, 2),
    fc.nat(3),
  )
  .map((facts) => frameAt(...facts));

const action = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      kind: fc.constant('frames'),
      frames: fc.array(frame, { minLength: 1, maxLength: 4 }),
    }),
  },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('delete'), row: fc.nat(20) }) },
  { weight: 3, arbitrary: fc.record({ kind: fc.constantFrom('goOffline', 'goOnline') }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('signOut') }) },
);

const fault = fc.oneof(
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('none') }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('killed'), afterWrites: fc.nat(7) }) },
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constantFrom('loseReplies', 'goSilent', 'storageFull') }),
  },
);

/** Something done on one of two phones, while something goes wrong there. */
const move = fc.record({
  on: fc.constantFrom('first', 'second'),
  action,
  fault,
  /** If not, its upload races the next move. */
  isAwaited: fc.boolean(),
});

export type Move = typeof move extends fc.Arbitrary<infer Value> ? Value : never;

export const sequences = fc.array(move, { minLength: 1, maxLength: 24, size: 'max' });
