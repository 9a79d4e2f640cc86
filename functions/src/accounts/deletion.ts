import type { DocumentReference } from 'firebase-admin/firestore';

import { paths } from '@/domain/paths';
import { withFormat } from '@/domain/serverFormat';
import { type Caller, requireSession } from '@/functions/src/accounts/caller';
import { ifFound } from '@/functions/src/accounts/logins';
import { deletedMarker, reclaimedMarker } from '@/functions/src/accounts/markers';
import { profileRef } from '@/functions/src/accounts/profile';
import { signInCodeRef } from '@/functions/src/accounts/signInCodes';
import { eraseSosAnswers } from '@/functions/src/alerts/sosAnswers';
import { deleteMatches } from '@/functions/src/documents';
import type { Server } from '@/functions/src/server';
import { serverPaths } from '@/functions/src/serverPaths';

/** Locks the account at once. The marker's trigger erases it, even if the app is closed. */
export async function markDeleted(server: Server, caller: Caller | undefined): Promise<void> {
  const { id } = await requireSession(server, caller);
  await deletedMarker(server.db, id).set(withFormat({}));
}

async function deleteTree(root: DocumentReference): Promise<void> {
  const writer = root.firestore.bulkWriter({ throttling: false });
  await root.firestore.recursiveDelete(root, writer).finally(() => writer.close());
}

/** Each step finds its own work, so a run that was cut short is finished by the next. */
export async function eraseAccount({ db, auth }: Server, userId: string): Promise<void> {
  const login = await ifFound(auth.getUser(userId));
  const links = db.collection(paths.careLinks);
  const mailQueue = db.collection(serverPaths.mailQueue);

  // Links go first: without them, no other wearer's fan-out can write to this account.
  await deleteMatches(links.where('wearerId', '==', userId));
  await deleteMatches(links.where('carerId', '==', userId));
  if (login?.email) await deleteMatches(links.where('carerEmail', '==', login.email));

  await Promise.all([
    deleteMatches(mailQueue.where('wearerId', '==', userId)),
    deleteMatches(mailQueue.where('carerId', '==', userId)),
    deleteMatches(db.collectionGroup('alerts').where('aboutUserId', '==', userId)),
    eraseSosAnswers(db, userId),
    db.collection(paths.latest).doc(userId).delete(),
    reclaimedMarker(db, userId).delete(),
  ]);
  await deleteTree(profileRef(db, userId));

  // Only if proven, or registering another's address and deleting it would reset its limits.
  if (login?.email && login.emailVerified) await deleteTree(signInCodeRef(db, login.email));
  if (login) await auth.deleteUser(userId);
}
