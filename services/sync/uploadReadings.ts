import { chunk, keyBy, partition } from 'es-toolkit/array';

import { isFailure } from '@/domain/failure';
import { type Reading, type Row, supersedes } from '@/domain/reading';
import type { Day } from '@/domain/time/day';
import type { AccountScope } from '@/services/account/accountScope';

// One commit may make 500 increments to a document, and blood pressure makes two a reading.
const READINGS_PER_BATCH = 240;

/** Resolves to what the server holds at the readings' ids, which may be an earlier copy or a tombstone. */
export async function uploadReadings(
  { backend, clock, local, userId }: AccountScope,
  day: Day,
  readings: Reading[],
): Promise<Row[]> {
  async function send(batch: Reading[]): Promise<Row[]> {
    const syncedAt = clock.now();
    const synced = batch.map((reading) => ({ ...reading, syncedAt }));
    try {
      await backend.readings.add(userId, day, synced);
      return synced;
    } catch (error) {
      if (isFailure(error, 'refused')) return sendWhatIsMissing(batch);
      throw error;
    }
  }

  async function sendInBatches(all: Reading[], size: number): Promise<Row[]> {
    const stored: Row[] = [];
    for (const batch of chunk(all, size)) stored.push(...(await send(batch)));
    return stored;
  }

  async function sendWhatIsMissing(refused: Reading[]): Promise<Row[]> {
    const found = await backend.queries.rows(
      userId,
      refused.map(({ id }) => id),
    );
    const foundById = keyBy(found, ({ id }) => id);
    const [missing, present] = partition(refused, (reading) =>
      supersedes(reading, foundById[reading.id]),
    );
    if (present.length === 0) return isolateCulprit(refused);

    const kept = present.flatMap(({ id }) => foundById[id] ?? []);
    return [...kept, ...(await sendInBatches(missing, READINGS_PER_BATCH))];
  }

  // No resend explains the refusal, so the rules object to a reading itself.
  async function isolateCulprit(refused: Reading[]): Promise<Row[]> {
    if (refused.length > 1) return sendInBatches(refused, Math.ceil(refused.length / 2));
    for (const reading of refused)
      await local.setAside(`readings/${reading.id}`, JSON.stringify(reading));
    return [];
  }

  return sendInBatches(readings, READINGS_PER_BATCH);
}
