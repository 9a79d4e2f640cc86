import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { withFormat } from '@/domain/serverFormat';
import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';
import { parseIfExists } from '@/functions/src/documents';
import type { Mail } from '@/functions/src/mail/mailer';
import type { Server } from '@/functions/src/server';
import { serverPaths } from '@/functions/src/serverPaths';

const GIVE_UP_AFTER_MS = 6 * HOUR_MS;
export const SEND_LIMIT_SECONDS = 60;
// As long as the function may run, so that only a dead run's claim ever lapses.
const CLAIM_MS = SEND_LIMIT_SECONDS * SECOND_MS;

const queuedMailSchema = z.object({
  wearerId: z.string(),
  carerId: z.string(),
  mail: z.object({ to: z.string(), subject: z.string(), text: z.string() }),
  queuedAt: z.number(),
  claimedUntil: z.number().default(0),
});

/** Each mail is its own document and trigger, so it fails and is retried apart from the rest. */
export function queueMail(
  db: Firestore,
  transaction: Transaction,
  queued: z.input<typeof queuedMailSchema>,
): void {
  transaction.create(db.collection(serverPaths.mailQueue).doc(), withFormat(queued));
}

function claim(ref: DocumentReference, now: number): Promise<Mail | undefined> {
  return ref.firestore.runTransaction(async (transaction) => {
    const queued = parseIfExists(queuedMailSchema, await transaction.get(ref));
    if (!queued) return undefined;
    if (now - queued.queuedAt >= GIVE_UP_AFTER_MS) {
      transaction.delete(ref);
      return undefined;
    }
    if (now < queued.claimedUntil) throw new Error('Another run is sending this mail.');
    transaction.update(ref, { claimedUntil: now + CLAIM_MS });
    return queued.mail;
  });
}

/** Throws while the mail is still to be sent, which makes the platform run its trigger again. */
export async function sendQueuedMail({ db, mailer, now }: Server, mailId: string): Promise<void> {
  const ref = db.collection(serverPaths.mailQueue).doc(mailId);
  const mail = await claim(ref, now());
  if (!mail) return;

  try {
    await mailer.send(mail);
  } catch (error) {
    await ref.update({ claimedUntil: 0 });
    throw error;
  }
  await ref.delete();
}
