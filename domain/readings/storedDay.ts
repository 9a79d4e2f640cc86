import { keyBy } from 'es-toolkit/array/keyBy';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';

import {
  amendSummary,
  type DaySummary,
  daySummarySchema,
  emptySummary,
} from '@/domain/readings/daySummary';
import {
  isReading,
  type Reading,
  readingSchema,
  type Row,
  rowSchema,
  tombstoneOf,
} from '@/domain/readings/reading';
import type { Day } from '@/domain/time/day';

/** More would outgrow what Android can read back as one stored value. */
export const MAX_READINGS_PER_DAY = 6000;

const readingsById = z.record(z.string(), readingSchema);

/**
 * One day on the wearer's phone. `summary` and `rows` are the server's, as last known, and
 * screens show them with `queue` applied. So a reading counts once before and after its upload.
 */
export const storedDaySchema = z.object({
  summary: daySummarySchema,
  rows: z.record(z.string(), rowSchema),
  queue: z.object({ adds: readingsById, deletes: readingsById }),
});
export type StoredDay = z.infer<typeof storedDaySchema>;
export type DayQueue = StoredDay['queue'];

function byId<Item extends Row>(rows: Item[]): Record<string, Item> {
  return keyBy(rows, (row) => row.id);
}

export function emptyDay(day: Day): StoredDay {
  return { summary: emptySummary(day), rows: {}, queue: { adds: {}, deletes: {} } };
}

export function queuedCount({ queue }: StoredDay): number {
  return Object.keys(queue.adds).length + Object.keys(queue.deletes).length;
}

export function rowCount({ rows, queue }: StoredDay): number {
  return Object.keys(rows).length + Object.keys(queue.adds).length;
}

export function hasSyncedReadings({ rows }: StoredDay): boolean {
  return Object.values(rows).some(isReading);
}

export function rowIn({ rows, queue }: StoredDay, id: string): Row | undefined {
  const deleted = queue.deletes[id];
  return deleted ? tombstoneOf(deleted) : (queue.adds[id] ?? rows[id]);
}

export function summaryOnScreen({ summary, queue }: StoredDay): DaySummary {
  return amendSummary(summary, Object.values(queue.adds), Object.values(queue.deletes));
}

export function withAdded(day: StoredDay, readings: Reading[]): StoredDay {
  return { ...day, queue: { ...day.queue, adds: { ...day.queue.adds, ...byId(readings) } } };
}

/** A queued add stays queued, because it may have reached the server already. */
export function withDeleted(day: StoredDay, reading: Reading): StoredDay {
  const row = rowIn(day, reading.id);
  if (row && !isReading(row)) return day;
  return {
    ...day,
    queue: { ...day.queue, deletes: { ...day.queue.deletes, [reading.id]: reading } },
  };
}

/** A day with a queue keeps its summary: the server's may or may not count what is queued. */
export function isRefreshedBy(day: StoredDay, summary: DaySummary): boolean {
  return summary.revision > day.summary.revision && queuedCount(day) === 0;
}

export function withRefreshed(day: StoredDay, summary: DaySummary, tombstones: Row[]): StoredDay {
  if (!isRefreshedBy(day, summary)) return day;
  return { ...day, summary, rows: { ...day.rows, ...byId(tombstones) } };
}

export interface Upload {
  sent: DayQueue;
  /** What the server now holds at the ids of the adds, and any other rows learnt of. */
  rows: Row[];
  summary: DaySummary;
}

export function withUploaded(day: StoredDay, { sent, rows, summary }: Upload): StoredDay {
  const ofThisDay = rows.filter((row) => row.day === summary.day);
  const tombstones = Object.values(sent.deletes).map(tombstoneOf);
  return {
    summary,
    rows: { ...day.rows, ...byId(ofThisDay), ...byId(tombstones) },
    queue: {
      // A counter may have moved on during the upload, and then it has to go again.
      adds: byId(
        Object.values(day.queue.adds).filter(
          ({ id, takenAt }) => sent.adds[id]?.takenAt !== takenAt,
        ),
      ),
      deletes: omit(day.queue.deletes, Object.keys(sent.deletes)),
    },
  };
}

export function withoutSyncedReadings(day: StoredDay): StoredDay {
  return { ...day, rows: byId(Object.values(day.rows).filter((row) => !isReading(row))) };
}
