import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { type CareLink, careLinkKey, careLinkSchema } from '@/domain/account/careLink';
import { paths } from '@/domain/paths';
import { parseIfExists } from '@/functions/src/documents';

const acceptedLinkSchema = careLinkSchema.required({ carerId: true });
export type AcceptedLink = CareLink & { carerId: string };

export function linkRef(db: Firestore, wearerId: string, carerEmail: string): DocumentReference {
  return db.collection(paths.careLinks).doc(careLinkKey(wearerId, carerEmail));
}

export async function readLink(
  transaction: Transaction,
  ref: DocumentReference,
): Promise<CareLink | undefined> {
  return parseIfExists(careLinkSchema, await transaction.get(ref));
}

export async function readLinks(
  db: Firestore,
  transaction: Transaction,
  wearerId: string,
  states: CareLink['state'][],
): Promise<CareLink[]> {
  const ofWearer = db.collection(paths.careLinks).where('wearerId', '==', wearerId);
  const { docs } = await transaction.get(ofWearer.where('state', 'in', states));
  return docs.map((snapshot) => careLinkSchema.parse(snapshot.data()));
}

/** None of these can end until the transaction does, so nothing reaches a former carer. */
export async function readAcceptedLinks(
  db: Firestore,
  transaction: Transaction,
  wearerId: string,
): Promise<AcceptedLink[]> {
  return acceptedLinkSchema.array().parse(await readLinks(db, transaction, wearerId, ['accepted']));
}
