import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { type OutOfRangeAlert, outOfRangeAlertSchema } from '@/domain/alerts/alert';
import { isLate, outOfRangeText } from '@/domain/alerts/outOfRange';
import { isSuppressed, SUPPRESSION_MS } from '@/domain/alerts/suppression';
import { derivedId } from '@/domain/derivedId';
import { preferencesOf } from '@/functions/src/accounts/profile';
import { beginFanOut } from '@/functions/src/alerts/fanOut';
import type { AcceptedLink } from '@/functions/src/carers/links';
import { outOfRangeLetter } from '@/functions/src/mail/letters';
import type { Server } from '@/functions/src/server';
import { serverPaths } from '@/functions/src/serverPaths';

async function readIssuedNear(
  db: Firestore,
  transaction: Transaction,
  { userId, takenAt }: OutOfRangeAlert,
): Promise<OutOfRangeAlert[]> {
  const near = db
    .collection(serverPaths.fanOuts(userId))
    .where('takenAt', '>=', takenAt - SUPPRESSION_MS)
    .where('takenAt', '<=', takenAt + SUPPRESSION_MS);
  const { docs } = await transaction.get(near);
  return docs.map((snapshot) => outOfRangeAlertSchema.parse(snapshot.data()));
}

async function thoseWantingMail(db: Firestore, carers: AcceptedLink[]): Promise<AcceptedLink[]> {
  const preferences = await Promise.all(carers.map(({ carerId }) => preferencesOf(db, carerId)));
  return carers.filter((_, index) => preferences[index]?.emailOutOfRange);
}

/** Passes a wearer's own out-of-range Alert on to their carers, and ignores any other Alert. */
export async function fanOutOutOfRange({ db, now }: Server, created: unknown): Promise<void> {
  const own = outOfRangeAlertSchema.safeParse(created).data;
  if (!own || own.aboutUserId !== own.userId) return;
  const wearerId = own.userId;
  const alertId = derivedId('outOfRange', wearerId, own.readingId);

  await db.runTransaction(async (transaction) => {
    const at = now();
    const [fanOut, issued, { units }] = await Promise.all([
      beginFanOut(db, transaction, { wearerId, alertId, mailLimit: 'outOfRangeMail', at }),
      readIssuedNear(db, transaction, own),
      preferencesOf(db, wearerId),
    ]);
    if (!fanOut || isSuppressed(own, issued)) return;

    const alert = { ...own, createdAt: at };
    const isMailDue = fanOut.canMail && !isLate(alert);
    const mailed = isMailDue ? await thoseWantingMail(db, fanOut.carers) : [];
    fanOut.addAlerts({ ...alert, text: outOfRangeText(alert, units, fanOut.wearerName) });
    fanOut.addMail(outOfRangeLetter(fanOut.wearerName), mailed);
  });
}
