import type { Firestore } from 'firebase-admin/firestore';

import type { CallableInput } from '@/domain/callables';
import { paths } from '@/domain/paths';
import { type Caller, requireProven } from '@/functions/src/accounts/caller';
import { linkRef, readLink } from '@/functions/src/carers/links';
import { deleteMatches } from '@/functions/src/documents';
import type { Server } from '@/functions/src/server';
import { serverPaths } from '@/functions/src/serverPaths';

/** Safe to repeat. */
async function endLink(db: Firestore, wearerId: string, carerEmail: string): Promise<void> {
  const ref = linkRef(db, wearerId, carerEmail);
  const carerId = await db.runTransaction(async (transaction) => {
    const link = await readLink(transaction, ref);
    if (link) transaction.update(ref, { state: 'revoked' });
    return link?.carerId;
  });
  if (!carerId) return;

  // Every fan-out reads the link in its own transaction, so none can add to these any more.
  const mailToCarer = db.collection(serverPaths.mailQueue).where('carerId', '==', carerId);
  await Promise.all([
    deleteMatches(db.collection(paths.alerts(carerId)).where('aboutUserId', '==', wearerId)),
    deleteMatches(mailToCarer.where('wearerId', '==', wearerId)),
  ]);
}

export function revoke(
  { db }: Server,
  wearer: Caller,
  { email }: CallableInput<'revokeCarer'>,
): Promise<void> {
  return endLink(db, wearer.id, email);
}

/** Declines an invitation, or stops following. */
export async function leave(
  { db }: Server,
  carer: Caller,
  { wearerId }: CallableInput<'declineInvitation' | 'stopFollowing'>,
): Promise<void> {
  requireProven(carer);
  await endLink(db, wearerId, carer.email);
}
