import {
  doc,
  type Firestore,
  runTransaction,
  type Transaction,
  writeBatch,
} from 'firebase/firestore/lite';

import { paths } from '@/domain/paths';
import { type Latest, latestSchema } from '@/domain/readings/latest';
import {
  isReading,
  type Reading,
  type Row,
  rowSchema,
  tombstoneOf,
} from '@/domain/readings/reading';
import { withFormat } from '@/domain/serverFormat';
import type { Day } from '@/domain/time/day';
import { createParseDocuments } from '@/services/backend/parseDocuments';
import { type BackendServices, createRequest, throwAsFailure } from '@/services/backend/request';
import { summaryChange } from '@/services/backend/summaryChange';

/** Each write changes readings and their day's summary together, or not at all. */
export interface ReadingWrites {
  /** The rules refuse the whole batch if any of it is already stored, so nothing counts twice. */
  add(userId: string, day: Day, readings: Reading[]): Promise<void>;
  /** Safe to repeat. */
  remove(reading: Reading): Promise<void>;
  /** `revise` is given `latest` and the rows at `readingIds` as they stand when it is written. */
  reviseLatest(
    userId: string,
    readingIds: string[],
    revise: (current: Latest | undefined, rows: Row[]) => Promise<Latest>,
  ): Promise<Latest>;
}

export function createReadingWrites(db: Firestore, services: BackendServices): ReadingWrites {
  const request = createRequest(services);
  const parse = createParseDocuments(services.reportError);

  // The SDK repeats a commit that met a conflict. A failed read is left to our own backoff.
  function transact<Result>(steps: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return request(() =>
      runTransaction(db, (transaction) => steps(transaction).catch(throwAsFailure)),
    );
  }

  return {
    add(userId, day, readings) {
      const batch = writeBatch(db);
      for (const reading of readings) {
        batch.set(doc(db, paths.readings(userId), reading.id), withFormat(reading));
      }
      batch.set(doc(db, paths.days(userId), day), summaryChange(day, readings, 1), { merge: true });
      return request(() => batch.commit());
    },

    remove: ({ userId, id }) =>
      transact(async (transaction) => {
        const ref = doc(db, paths.readings(userId), id);
        // The stored copy is the one that was counted: another phone may have sent it.
        const [stored] = parse(rowSchema, [await transaction.get(ref)]);
        if (!isReading(stored)) return;
        const change = summaryChange(stored.day, [stored], -1);
        transaction.set(ref, withFormat(tombstoneOf(stored)));
        transaction.set(doc(db, paths.days(userId), stored.day), change, { merge: true });
      }),

    reviseLatest: (userId, readingIds, revise) =>
      transact(async (transaction) => {
        const ref = doc(db, paths.latest, userId);
        const [current, ...stored] = await Promise.all([
          transaction.get(ref),
          ...readingIds.map((id) => transaction.get(doc(db, paths.readings(userId), id))),
        ]);
        const rows = parse(rowSchema, stored);
        const latest = await revise(parse(latestSchema, [current])[0], rows);
        transaction.set(ref, withFormat(latest));
        return latest;
      }),
  };
}
