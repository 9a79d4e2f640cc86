import { chunk, keyBy, partition } from 'es-toolkit/array';

import { isFailure } from '@/domain/failure';
import { type Reading, type Row, supersedes } from '@/domain/reading';
import type { Day } from '@/domain/time/day';
import type { AccountScope } from '@/services/account/accountScope';

// One commit may make 500 increments to a document, and blood pressure makes two a reading.
const READINGS_PER_BATCH = 240;

interface Uploaded {
  /** What the server holds at the readings' ids, which may be an earlier copy or a tombstone. */
  stored: Row[];
  /** Each acknowledged batch has raised the summary's revision by one. */
  batchCount: number;
}

export async function uploadReadings(
  { backend, clock, local, userId }: AccountScope,
  day: Day,
  readings: Reading[],
): Promise<Uploaded> {
  const waiting = chunk(readings, READINGS_PER_BATCH);
  let batchCount = 0;

  async function send(batch: Reading[]): Promise<Row[]> {
    const syncedAt = clock.now();
    const synced = batch.map((reading) => ({ ...reading, syncedAt }));
    try {
      await backend.readings.add(userId, day, synced);
      batchCount += 1;
      return synced;
    } catch (error) {
      if (isFailure(error, 'refused')) return sendWhatIsMissing(batch);
      throw error;
    }
  }

  async function sendInTurn(batches: Reading[][]): Promise<Row[]> {
    const batch = batches.shift();
    return batch ? [...(await send(batch)), ...(await sendInTurn(batches))] : [];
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
    return missing.length > 0 ? [...kept, ...(await send(missing))] : kept;
  }

  // No resend explains the refusal, so the rules object to a reading itself.
  async function isolateCulprit(refused: Reading[]): Promise<Row[]> {
    if (refused.length > 1) return sendInTurn(chunk(refused, Math.ceil(refused.length / 2)));
    for (const reading of refused)
      await local.setAside(`readings/${reading.id}`, JSON.stringify(reading));
    return [];
  }

  try {
    // Two at a time and no more, or on a slow uplink all would miss their deadline together.
    const stored = await Promise.all([sendInTurn(waiting), sendInTurn(waiting)]);
    return { stored: stored.flat(), batchCount };
  } finally {
    // When one fails the other stops, since the next pass starts over.
    waiting.splice(0);
  }
}
