import { chunk } from 'es-toolkit/array/chunk';

import { isFailure } from '@/domain/failure';
import { type Reading, type Row, supersedes } from '@/domain/readings/reading';
import type { Day } from '@/domain/time/day';
import type { AccountScope } from '@/services/account/accountScope';
import { sendBatch, type Uploaded } from '@/services/sync/sendBatch';

// One commit may make 500 increments to a document, and blood pressure makes two a reading.
const FULL_BATCH = 240;
// Full batches need about 160 kbit/s to meet their deadline, and these about 20.
const SMALL_BATCH = 30;

/** The function it returns uploads a day's readings. After a failure it carries on where it was. */
export function createUploader(
  scope: AccountScope,
): (day: Day, readings: Reading[]) => Promise<Uploaded> {
  const onServer = new Map<string, Row>();
  let batchSize = FULL_BATCH;

  return async (day, readings) => {
    const unsent = readings.filter((reading) => supersedes(reading, onServer.get(reading.id)));
    const waiting = chunk(unsent, batchSize);
    let writeCount = 0;

    async function sendWaiting(): Promise<void> {
      for (let batch = waiting.shift(); batch; batch = waiting.shift()) {
        const uploaded = await sendBatch(scope, day, batch);
        for (const row of uploaded.stored) onServer.set(row.id, row);
        writeCount += uploaded.writeCount;
      }
    }

    try {
      // Two senders share the batches, so that the uplink is busy while one awaits its answer.
      await Promise.all([sendWaiting(), sendWaiting()]);
    } catch (error) {
      waiting.length = 0;
      if (isFailure(error, 'timeout')) batchSize = SMALL_BATCH;
      throw error;
    }

    const stored = readings.flatMap(({ id }) => onServer.get(id) ?? []);
    for (const { id } of readings) onServer.delete(id);
    batchSize = FULL_BATCH;
    return { stored, writeCount };
  };
}
