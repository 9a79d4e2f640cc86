import { chunk } from 'es-toolkit/array/chunk';
import {
  collection,
  doc,
  documentId,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import type { z } from 'zod';

import { type Alert, alertSchema, MAX_UNREAD_COUNTED } from '@/domain/alerts/alert';
import type { Metric } from '@/domain/metrics';
import { paths } from '@/domain/paths';
import { type DaySummary, daySummarySchema, emptySummary } from '@/domain/readings/daySummary';
import { type Reading, readingSchema, type Row, rowSchema } from '@/domain/readings/reading';
import type { Day } from '@/domain/time/day';
import type { DayRange } from '@/domain/time/period';
import { createParseDocuments } from '@/services/backend/parseDocuments';
import { type BackendServices, createRequest } from '@/services/backend/request';

// Firestore's limit for an `in` filter.
const IDS_PER_QUERY = 30;

export interface ReadingsPage {
  metric: Metric;
  days: DayRange;
  count: number;
  /** The last reading of the page before. */
  after?: Reading;
}

/** One-off reads. They come from the server or fail; none is answered from a cache. */
export interface Queries {
  summary(wearerId: string, day: Day): Promise<DaySummary>;
  summaries(wearerId: string, days: DayRange): Promise<DaySummary[]>;
  /** Newest first. Tombstones have no metric, so no query by metric finds one. */
  readings(wearerId: string, page: ReadingsPage): Promise<Reading[]>;
  newestReading(wearerId: string, metric: Metric): Promise<Reading | undefined>;
  rows(wearerId: string, ids: string[]): Promise<Row[]>;
  tombstones(wearerId: string, day: Day): Promise<Row[]>;
  unreadAlerts(userId: string): Promise<Alert[]>;
}

function within({ first, last }: DayRange): QueryConstraint[] {
  return [where('day', '>=', first), where('day', '<=', last)];
}

export function createQueries(db: Firestore, services: BackendServices): Queries {
  const request = createRequest(services);
  const parse = createParseDocuments(services.reportError);

  async function fetchAll<Item>(
    schema: z.ZodType<Item>,
    path: string,
    constraints: QueryConstraint[],
  ): Promise<Item[]> {
    const { docs } = await request(() => getDocs(query(collection(db, path), ...constraints)));
    return parse(schema, docs);
  }

  return {
    async summary(wearerId, day) {
      const snapshot = await request(() => getDoc(doc(db, paths.days(wearerId), day)));
      return parse(daySummarySchema, [snapshot])[0] ?? emptySummary(day);
    },
    summaries: (wearerId, days) => fetchAll(daySummarySchema, paths.days(wearerId), within(days)),
    readings: (wearerId, { metric, days, count, after }) =>
      fetchAll(readingSchema, paths.readings(wearerId), [
        where('metric', '==', metric),
        ...within(days),
        orderBy('day', 'desc'),
        orderBy('takenAt', 'desc'),
        ...(after ? [startAfter(after.day, after.takenAt)] : []),
        limit(count),
      ]),
    async newestReading(wearerId, metric) {
      const newest = [where('metric', '==', metric), orderBy('takenAt', 'desc'), limit(1)];
      return (await fetchAll(readingSchema, paths.readings(wearerId), newest))[0];
    },
    async rows(wearerId, ids) {
      const lookUps = chunk(ids, IDS_PER_QUERY).map((some) =>
        fetchAll(rowSchema, paths.readings(wearerId), [where(documentId(), 'in', some)]),
      );
      return (await Promise.all(lookUps)).flat();
    },
    tombstones: (wearerId, day) =>
      fetchAll(rowSchema, paths.readings(wearerId), [
        where('deleted', '==', true),
        where('day', '==', day),
      ]),
    unreadAlerts: (userId) =>
      fetchAll(alertSchema, paths.alerts(userId), [
        where('read', '==', false),
        orderBy('createdAt', 'desc'),
        limit(MAX_UNREAD_COUNTED),
      ]),
  };
}
