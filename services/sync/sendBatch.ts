import { chunk } from 'es-toolkit/array/chunk';
import { keyBy } from 'es-toolkit/array/keyBy';
import { partition } from 'es-toolkit/array/partition';

import { type Failure, isFailure } from '@/domain/failure';
import { type Reading, type Row, supersedes } from '@/domain/readings/reading';
import type { Day } from '@/domain/time/day';
import type { AccountScope } from '@/services/account/accountScope';

export interface Uploaded {
  /** What the server holds at the readings' ids, which may be an earlier copy or a tombstone. */
  stored: Row[];
  /** Each acknowledged write has raised the summary's revision by one. */
  writeCount: number;
}

/** Stores those of the readings that the server lacks, and sets aside any that it refuses. */
export async function sendBatch(
  { backend, clock, local, userId }: AccountScope,
  day: Day,
  readings: Reading[],
): Promise<Uploaded> {
  const uploaded: Uploaded = { stored: [], writeCount: 0 };

  async function send(batch: Reading[]): Promise<void> {
    const syncedAt = clock.now();
    const synced = batch.map((reading) => ({ ...reading, syncedAt }));
    try {
      await backend.readings.add(userId, day, synced);
      uploaded.stored.push(...synced);
      uploaded.writeCount += 1;
    } catch (error) {
      // An answer that broke off may have been an acknowledgement or a refusal.
      if (!isFailure(error, 'refused', 'unreachable')) throw error;
      await sendWhatIsMissing(batch, error);
    }
  }

  async function sendWhatIsMissing(batch: Reading[], failure: Failure): Promise<void> {
    const ids = batch.map(({ id }) => id);
    const found = keyBy(await backend.queries.rows(userId, ids), ({ id }) => id);
    const [missing, present] = partition(batch, (reading) =>
      supersedes(reading, found[reading.id]),
    );
    if (present.length === 0) return isolateCulprit(batch, failure);

    uploaded.stored.push(...present.flatMap(({ id }) => found[id] ?? []));
    if (missing.length > 0) await send(missing);
  }

  // The server answers and no resend explains the failure, so it may object to one reading.
  async function isolateCulprit(batch: Reading[], failure: Failure): Promise<void> {
    const [only, ...others] = batch;
    if (others.length > 0) {
      for (const half of chunk(batch, Math.ceil(batch.length / 2))) await send(half);
    } else if (only && failure.reason === 'refused') {
      await local.setAside(`readings/${only.id}`, JSON.stringify(only));
    } else {
      throw failure;
    }
  }

  await send(readings);
  return uploaded;
}
