import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { serverPaths } from '@/functions/src/serverPaths';

// An ID token cannot be withdrawn, so the callables and the rules look for these markers.

/** No token of this account counts any more. */
export function deletedMarker(db: Firestore, userId: string): DocumentReference {
  return db.collection(serverPaths.deletedAccounts).doc(userId);
}

/** The address's real owner has taken this account over, so only proven tokens count. */
export function reclaimedMarker(db: Firestore, userId: string): DocumentReference {
  return db.collection(serverPaths.reclaimedAccounts).doc(userId);
}
