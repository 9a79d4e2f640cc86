import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { derivedId } from '@/domain/derivedId';
import { paths } from '@/domain/paths';
import { withFormat } from '@/domain/serverFormat';
import {
  isCountingDown,
  isSosOver,
  type SosEvent,
  sosEventSchema,
  type SosReceipt,
  sosReceiptSchema,
} from '@/domain/sos/sosEvent';
import { SECOND_MS } from '@/domain/time/durations';
import { beginFanOut } from '@/functions/src/alerts/fanOut';
import { allClearAlertText, sosAlertText } from '@/functions/src/alerts/sosAlertTexts';
import { parseIfExists } from '@/functions/src/documents';
import { sosLetter, sosUpdateLetter } from '@/functions/src/mail/letters';
import type { Server } from '@/functions/src/server';

// A countdown that lasts this long is on a phone that was suspended or has died.
const STALLED_AFTER_MS = 30 * SECOND_MS;
const REREAD_AFTER_MS = 250;

export function receiptRef(db: Firestore, wearerId: string, eventId: string): DocumentReference {
  return db.collection(paths.sosReceipts(wearerId)).doc(eventId);
}

/** Reads the event in its own transaction, so a cancellation is clearly before or after it. */
function raiseUnlessCancelled({ db, now }: Server, eventRef: DocumentReference): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const event = parseIfExists(sosEventSchema, await transaction.get(eventRef));
    if (!event || event.state === 'cancelled') return;

    const { id: sosEventId, userId: wearerId } = event;
    const alertId = derivedId('sos', wearerId, sosEventId);
    const at = now();
    const fanOut = await beginFanOut(db, transaction, {
      wearerId,
      alertId,
      mailLimit: 'sosMail',
      at,
    });
    if (!fanOut) return;

    const text = sosAlertText(event, fanOut.wearerName, at);
    fanOut.addAlerts({ kind: 'sos', sosEventId, text });
    fanOut.addMail(sosLetter(fanOut.wearerName, text));
    const carerCount = fanOut.carers.length;
    const receipt: SosReceipt = { id: sosEventId, toldAt: at, carerCount, responders: {} };
    transaction.set(receiptRef(db, wearerId, sosEventId), withFormat(receipt));
  });
}

function giveAllClearIfTold({ db, now }: Server, event: SosEvent): Promise<void> {
  const { id: sosEventId, userId: wearerId } = event;
  const alertId = derivedId('sosUpdate', wearerId, sosEventId);

  return db.runTransaction(async (transaction) => {
    const told = await transaction.get(receiptRef(db, wearerId, sosEventId));
    const receipt = parseIfExists(sosReceiptSchema, told);
    if (!receipt) return;

    // Alerts are listed by time, and this one must come after the SOS that it ends.
    const at = Math.max(now(), receipt.toldAt + 1);
    const fanOut = await beginFanOut(db, transaction, {
      wearerId,
      alertId,
      mailLimit: 'sosUpdateMail',
      at,
    });
    if (!fanOut) return;

    const text = allClearAlertText(event, fanOut.wearerName);
    fanOut.addAlerts({ kind: 'sosUpdate', sosEventId, text });
    fanOut.addMail(sosUpdateLetter(fanOut.wearerName, text));
  });
}

/** Gives the event as it stands once its countdown has ended or stalled. */
async function waitOutCountdown(
  server: Server,
  eventRef: DocumentReference,
): Promise<SosEvent | undefined> {
  const snapshot = await eventRef.get();
  const arrivedAt = snapshot.createTime?.toMillis();
  if (arrivedAt === undefined) return undefined;

  const event = sosEventSchema.parse(snapshot.data());
  if (!isCountingDown(event) || server.now() - arrivedAt >= STALLED_AFTER_MS) return event;
  await server.wait(REREAD_AFTER_MS);
  return waitOutCountdown(server, eventRef);
}

/** Goes by the event as it now stands, because triggers repeat and come out of order. */
export async function fanOutSos(server: Server, wearerId: string, eventId: string): Promise<void> {
  const eventRef = server.db.collection(paths.sosEvents(wearerId)).doc(eventId);
  const event = await waitOutCountdown(server, eventRef);
  if (!event) return;
  await raiseUnlessCancelled(server, eventRef);

  if (isSosOver(event)) await giveAllClearIfTold(server, event);
}
