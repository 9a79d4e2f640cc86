import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { derivedId } from '@/domain/derivedId';
import { paths } from '@/domain/paths';
import { hasGoneQuiet, latestSchema, newestTakenAt } from '@/domain/readings/latest';
import { withFormat } from '@/domain/serverFormat';
import { HOUR_MS } from '@/domain/time/durations';
import { describeMomentWithZone } from '@/domain/time/wallClock';
import { beginFanOut } from '@/functions/src/alerts/fanOut';
import { parseIfExists } from '@/functions/src/documents';
import { goneQuietLetter } from '@/functions/src/mail/letters';
import type { Server } from '@/functions/src/server';
import { serverPaths } from '@/functions/src/serverPaths';

// Each run overlaps the last by this much, since the times it goes by come from phones' clocks.
const OVERLAP_MS = HOUR_MS;

const progressSchema = z.object({ checkedUpTo: z.number() });

async function findNewlyQuiet(
  db: Firestore,
  since: number,
  now: number,
): Promise<DocumentReference[]> {
  const latest = db.collection(paths.latest).select();
  const [fellDue, arrivedOverdue] = await Promise.all([
    latest.where('quietAfter', '>', since).where('quietAfter', '<=', now).get(),
    // A late upload or a shorter interval can publish a time that has already passed.
    latest.where('lastSyncAt', '>', since).where('quietAfter', '<=', since).get(),
  ]);
  return [...fellDue.docs, ...arrivedOverdue.docs].map(({ ref }) => ref);
}

function alertOnSilence(db: Firestore, latestRef: DocumentReference, at: number): Promise<void> {
  const wearerId = latestRef.id;
  return db.runTransaction(async (transaction) => {
    // The rules do not look inside the readings here, and one bad document must not stall the job.
    const latest = latestSchema.safeParse((await transaction.get(latestRef)).data()).data;
    if (!latest || !hasGoneQuiet(latest, at)) return;
    const silentSince = newestTakenAt(latest.readings);
    // A phone wrote this time, and an impossible one could not be formatted.
    if (silentSince === undefined || silentSince < 0 || silentSince > at) return;

    // The id leaves out `quietAfter`, or a changed schedule would alert about one silence twice.
    const alertId = derivedId('goneQuiet', wearerId, silentSince);
    const fanOut = await beginFanOut(db, transaction, {
      wearerId,
      alertId,
      mailLimit: 'goneQuietMail',
      at,
    });
    if (!fanOut) return;

    const moment = describeMomentWithZone(silentSince, latest.utcOffsetMin);
    const text = `No readings from ${fanOut.wearerName} since ${moment}.`;
    fanOut.addAlerts({ kind: 'goneQuiet', text });
    fanOut.addMail(goneQuietLetter(fanOut.wearerName, text));
  });
}

/** Tells carers, once, of each silence that has become worrying since the last complete run. */
export async function alertOnSilences({ db, now }: Pick<Server, 'db' | 'now'>): Promise<void> {
  const at = now();
  const progressRef = db.collection(serverPaths.jobs).doc('goneQuiet');
  const checkedUpTo = parseIfExists(progressSchema, await progressRef.get())?.checkedUpTo ?? 0;

  const quiet = await findNewlyQuiet(db, checkedUpTo - OVERLAP_MS, at);
  const outcomes = await Promise.allSettled(quiet.map((ref) => alertOnSilence(db, ref, at)));
  const failed = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failed) throw failed.reason;

  await progressRef.set(withFormat({ checkedUpTo: at }));
}
