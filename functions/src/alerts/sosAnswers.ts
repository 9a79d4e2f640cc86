import { FieldPath, FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { CallableInput } from '@/domain/callables';
import { derivedId } from '@/domain/derivedId';
import { Failure } from '@/domain/failure';
import { sosReceiptSchema } from '@/domain/sos/sosEvent';
import { type Caller, requireProven } from '@/functions/src/accounts/caller';
import { nameOf } from '@/functions/src/accounts/profile';
import { addAlert } from '@/functions/src/alerts/fanOut';
import { receiptRef } from '@/functions/src/alerts/sos';
import { readAcceptedLinks } from '@/functions/src/carers/links';
import { deleteMatches, parseIfExists } from '@/functions/src/documents';
import type { Server } from '@/functions/src/server';

// A receipt repeats its responders' ids in this list, because a map's keys cannot be searched.
const RESPONDER_IDS = 'responderIds';

function answerAlertId(receiptPath: string, carerId: string): string {
  return derivedId('sosAnswer', receiptPath, carerId);
}

/** A carer's "I'm on it". Saying it again changes nothing. */
export async function recordSosAnswer(
  { db, now }: Server,
  carer: Caller,
  { wearerId, sosEventId }: CallableInput<'answerSos'>,
): Promise<void> {
  requireProven(carer);
  const ref = receiptRef(db, wearerId, sosEventId);

  await db.runTransaction(async (transaction) => {
    const links = await readAcceptedLinks(db, transaction, wearerId);
    const ownLink = links.find(({ carerId }) => carerId === carer.id);
    if (!ownLink) throw new Failure('notFollowing');
    const receipt = parseIfExists(sosReceiptSchema, await transaction.get(ref));
    if (!receipt) throw new Failure('refused');
    if (carer.id in receipt.responders) return;

    const [carerName, wearerName] = await Promise.all([
      nameOf(db, carer),
      nameOf(db, { id: wearerId, email: ownLink.wearerEmail }),
    ]);
    const responders = { ...receipt.responders, [carer.id]: carerName };
    transaction.update(ref, { responders, [RESPONDER_IDS]: Object.keys(responders) });

    function tell(userId: string, text: string): void {
      addAlert(db, transaction, {
        id: answerAlertId(ref.path, carer.id),
        userId,
        aboutUserId: wearerId,
        kind: 'sosUpdate',
        sosEventId,
        text,
        read: false,
        createdAt: now(),
      });
    }
    tell(wearerId, `${carerName} has seen your SOS and is on it.`);
    for (const { carerId } of links.filter((link) => link !== ownLink)) {
      tell(carerId, `${carerName} has seen the SOS from ${wearerName} and is on it.`);
    }
  });
}

/** Takes a carer's name out of other people's receipts and alerts. */
export async function eraseSosAnswers(db: Firestore, carerId: string): Promise<void> {
  const answered = db
    .collectionGroup('sosReceipts')
    .where(RESPONDER_IDS, 'array-contains', carerId);
  for (const { ref } of (await answered.get()).docs) {
    // The receipt is what leads to the alerts, so it is changed last.
    const alertId = answerAlertId(ref.path, carerId);
    await deleteMatches(db.collectionGroup('alerts').where('id', '==', alertId));
    const name = new FieldPath('responders', carerId);
    await ref.update(name, FieldValue.delete(), RESPONDER_IDS, FieldValue.arrayRemove(carerId));
  }
}
