import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Alert } from '@/domain/alerts/alert';
import { paths } from '@/domain/paths';
import { withFormat } from '@/domain/serverFormat';
import { deletedMarker } from '@/functions/src/accounts/markers';
import { nameIn, profileRef } from '@/functions/src/accounts/profile';
import { type AcceptedLink, readAcceptedLinks } from '@/functions/src/carers/links';
import type { Letter } from '@/functions/src/mail/mailer';
import { queueMail } from '@/functions/src/mail/mailQueue';
import { type RateLimitName, readAllowance } from '@/functions/src/rateLimits';
import { serverPaths } from '@/functions/src/serverPaths';

/** What an Alert of any kind says, without who it is for or about. */
type News<Kind = Alert> = Kind extends Alert
  ? Omit<Kind, 'id' | 'userId' | 'aboutUserId' | 'read' | 'createdAt'>
  : never;

interface Occasion {
  wearerId: string;
  /** Derived from what happened, so that a second run finds the first one's record. */
  alertId: string;
  mailLimit: RateLimitName;
  at: number;
}

/** One piece of news on its way to a wearer's carers, within a transaction. */
interface FanOut {
  wearerName: string;
  carers: AcceptedLink[];
  canMail: boolean;
  /** Also records the news as told. */
  addAlerts(news: News): void;
  /** Queues nothing once the wearer's mail limit is reached. */
  addMail(letter: Letter, recipients?: AcceptedLink[]): void;
}

export function addAlert(db: Firestore, transaction: Transaction, alert: Alert): void {
  transaction.set(db.collection(paths.alerts(alert.userId)).doc(alert.id), withFormat(alert));
}

/** Gives nothing if this news has been told already, or the wearer's account is deleted. */
export async function beginFanOut(
  db: Firestore,
  transaction: Transaction,
  { wearerId, alertId, mailLimit, at }: Occasion,
): Promise<FanOut | undefined> {
  const wearerRef = profileRef(db, wearerId);
  const recordRef = db.collection(serverPaths.fanOuts(wearerId)).doc(alertId);
  const [record, deleted, carers, allowance, profile] = await Promise.all([
    transaction.get(recordRef),
    transaction.get(deletedMarker(db, wearerId)),
    readAcceptedLinks(db, transaction, wearerId),
    readAllowance(transaction, { owner: wearerRef, limit: mailLimit, at }),
    wearerRef.get(),
  ]);
  if (record.exists || deleted.exists) return undefined;

  return {
    // With no carers there is nobody to read a name.
    wearerName: nameIn(profile) ?? carers[0]?.wearerEmail ?? '',
    carers,
    canMail: !allowance.isSpent,
    addAlerts(news) {
      const alert = { ...news, id: alertId, aboutUserId: wearerId, read: false, createdAt: at };
      transaction.set(recordRef, withFormat(alert));
      for (const { carerId } of carers) addAlert(db, transaction, { ...alert, userId: carerId });
    },
    addMail(letter, recipients = carers) {
      if (allowance.isSpent || recipients.length === 0) return;
      allowance.take();
      for (const { carerId, carerEmail } of recipients) {
        const mail = { to: carerEmail, ...letter };
        queueMail(db, transaction, { wearerId, carerId, mail, queuedAt: at });
      }
    },
  };
}
