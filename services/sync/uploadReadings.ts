import { chunk, keyBy, partition } from 'es-toolkit/array';

import { type Failure, isFailure } from '@/domain/failure';
import { type Reading, type Row, supersedes } from '@/domain/readings/reading';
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
      // An answer that broke off may have been an acknowledgement or a refusal.
      if (isFailure(error, 'refused', 'unreachable')) return sendWhatIsMissing(batch, error);
      throw error;
    }
  }

  async function sendInTurn(batches: Reading[][]): Promise<Row[]> {
    const batch = batches.shift();
    return batch ? [...(await send(batch)), ...(await sendInTurn(batches))] : [];
  }

  async function sendWhatIsMissing(batch: Reading[], failure: Failure): Promise<Row[]> {
    const ids = batch.map(({ id }) => id);
    const found = keyBy(await backend.queries.rows(userId, ids), ({ id }) => id);
    const [missing, present] = partition(batch, (reading) =>
      supersedes(reading, found[reading.id]),
    );
    if (present.length === 0) return isolateCulprit(batch, failure);

    const kept = present.flatMap(({ id }) => found[id] ?? []);
    return missing.length > 0 ? [...kept, ...(await send(missing))] : kept;
  }

  // The server answers and no resend explains the failure, so it may object to one reading.
  async function isolateCulprit(batch: Reading[], failure: Failure): Promise<Row[]> {
    if (batch.length > 1) return sendInTurn(chunk(batch, Math.ceil(batch.length / 2)));
    if (failure.reason !== 'refused') throw failure;
    for (const reading of batch) {
      await local.setAside(`readings/${reading.id}`, JSON.stringify(reading));
    }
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
