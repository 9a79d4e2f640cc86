import { keyBy } from 'es-toolkit/array/keyBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Metric } from '@/domain/metrics';
import type { Reading } from '@/domain/readings/reading';
import { holdsAllReadings } from '@/domain/readings/readingsOnScreen';
import { emptyDay } from '@/domain/readings/storedDay';
import type { Day } from '@/domain/time/day';
import type { Queries } from '@/services/backend/queries';

const WHOLE_DAY_COUNT = 10_000;
const TOP_UP_COUNT = 10;

interface Subject {
  wearerId: string;
  metric: Metric;
  day: Day;
}

/**
 * All of a day's readings, newest first. A chart left open is refreshed each minute, so those
 * `held` from before are only topped up, as long as they then add up to the day's summary.
 */
export async function fetchDay(
  queries: Queries,
  { wearerId, metric, day }: Subject,
  held: Reading[],
): Promise<Reading[]> {
  const days = { first: day, last: day };
  const newest = (count: number): Promise<Reading[]> =>
    queries.readings(wearerId, { metric, days, count });
  if (held.length <= TOP_UP_COUNT) return newest(WHOLE_DAY_COUNT);

  const [summary, fresh] = await Promise.all([
    queries.summary(wearerId, day),
    newest(TOP_UP_COUNT),
  ]);
  const toppedUp = uniqBy([...fresh, ...held], ({ id }) => id);
  const rows = keyBy(toppedUp, ({ id }) => id);
  const isComplete = holdsAllReadings({ ...emptyDay(day), summary, rows }, metric);
  return isComplete ? toppedUp : newest(WHOLE_DAY_COUNT);
}
