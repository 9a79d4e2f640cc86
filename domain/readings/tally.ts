import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';

import type { Reading } from '@/domain/readings/reading';

const countsSchema = z.record(z.string(), z.number());
/** How often each value was seen: `{ "72": 3 }`. */
export type Counts = z.infer<typeof countsSchema>;

/** Unlike a running minimum or maximum, a tally stays exact after a deletion. */
export const tallySchema = z.object({
  values: countsSchema,
  values2: countsSchema.default({}),
  outOfRange: z.number(),
});
export type Tally = z.infer<typeof tallySchema>;

export const EMPTY_TALLY: Tally = { values: {}, values2: {}, outOfRange: 0 };

export interface Stats {
  count: number;
  min: number;
  max: number;
  mean: number;
}

function addTo(counts: Counts, value: number | string, times: number): void {
  counts[value] = (counts[value] ?? 0) + times;
}

export function tallyOf(
  readings: Pick<Reading, 'value' | 'value2' | 'status'>[],
  step: 1 | -1,
): Tally {
  const tally: Tally = { values: {}, values2: {}, outOfRange: 0 };
  for (const { value, value2, status } of readings) {
    addTo(tally.values, value, step);
    if (value2 !== undefined) addTo(tally.values2, value2, step);
    if (status !== 'normal') tally.outOfRange += step;
  }
  return tally;
}

export function addTallies(tallies: Tally[]): Tally {
  const total: Tally = { values: {}, values2: {}, outOfRange: 0 };
  for (const { values, values2, outOfRange } of tallies) {
    for (const [value, times] of Object.entries(values)) addTo(total.values, value, times);
    for (const [value, times] of Object.entries(values2)) addTo(total.values2, value, times);
    total.outOfRange += outOfRange;
  }
  return total;
}

/** The values seen, lowest first. One whose readings were all deleted is left out. */
export function valuesSeen(counts: Counts): { value: number; times: number }[] {
  return Object.entries(counts)
    .map(([value, times]) => ({ value: Number(value), times }))
    .filter(({ times }) => times > 0)
    .sort((a, b) => a.value - b.value);
}

export function statsOf(counts: Counts): Stats | undefined {
  const seen = valuesSeen(counts);
  const lowest = seen[0];
  const highest = seen[seen.length - 1];
  if (!lowest || !highest) return undefined;

  const count = sumBy(seen, ({ times }) => times);
  const sum = sumBy(seen, ({ value, times }) => value * times);
  return { count, min: lowest.value, max: highest.value, mean: sum / count };
}
