import type { Metric } from '@/domain/metrics';
import { tallyFor } from '@/domain/readings/daySummary';
import { isReading, type Reading, supersedes } from '@/domain/readings/reading';
import type { StoredDay } from '@/domain/readings/storedDay';
import { addTallies, tallyOf } from '@/domain/readings/tally';

export interface Fetched {
  readings: Reading[];
  at: number;
}

function syncedReadings(day: StoredDay, metric: Metric): Reading[] {
  return Object.values(day.rows)
    .filter(isReading)
    .filter((reading) => reading.metric === metric);
}

/** Whether the phone's own rows add up to the day's summary, so that none need be fetched. */
export function holdsAllReadings(day: StoredDay, metric: Metric): boolean {
  const synced = syncedReadings(day, metric);
  const daily = day.summary.daily[metric];
  if (daily) return synced.some(({ takenAt }) => takenAt === daily.takenAt);

  const rest = addTallies([tallyFor(day.summary, metric), tallyOf(synced, -1)]);
  return Object.values(rest.values).every((times) => times === 0);
}

/** A metric's readings, newest first: the server's, with what the phone has done since. */
export function readingsOnScreen(days: StoredDay[], metric: Metric, fetched?: Fetched): Reading[] {
  const shown = new Map(fetched?.readings.map((reading) => [reading.id, reading]));

  for (const day of days) {
    const synced = syncedReadings(day, metric).filter(
      ({ syncedAt = 0 }) => !fetched || syncedAt > fetched.at,
    );
    const queued = Object.values(day.queue.adds).filter((reading) => reading.metric === metric);
    for (const reading of [...synced, ...queued]) {
      if (supersedes(reading, shown.get(reading.id))) shown.set(reading.id, reading);
    }

    const tombstones = Object.values(day.rows).filter((row) => !isReading(row));
    for (const { id } of [...tombstones, ...Object.values(day.queue.deletes)]) shown.delete(id);
  }
  return [...shown.values()].sort((a, b) => b.takenAt - a.takenAt);
}
