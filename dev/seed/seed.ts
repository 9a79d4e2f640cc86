import { chunk } from 'es-toolkit/array/chunk';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { type DevLogin, LOGINS } from '@/dev/logins';
import { type SeedDocument, seedDocuments } from '@/dev/seed/documents';
import type { Clock } from '@/services/ports/clock';

const DOCUMENTS_PER_BATCH = 500;

async function writeBatch(db: Firestore, documents: SeedDocument[]): Promise<void> {
  const batch = db.batch();
  for (const { path, fields } of documents) batch.set(db.doc(path), fields);
  await batch.commit();
}

export async function writeDocuments(db: Firestore, documents: SeedDocument[]): Promise<void> {
  await Promise.all(chunk(documents, DOCUMENTS_PER_BATCH).map((some) => writeBatch(db, some)));
}

async function createLogin(auth: Auth, login: DevLogin): Promise<void> {
  const { userId, email, password, isProven } = login;
  await auth.createUser({ uid: userId, email, password, emailVerified: isProven });
}

/** Fills empty emulators. */
export async function seed(auth: Auth, db: Firestore, clock: Clock): Promise<void> {
  const { records, alerts } = seedDocuments(clock.now(), clock.zone);
  await writeDocuments(db, records);
  await Promise.all(Object.values(LOGINS).map((login) => createLogin(auth, login)));
  // Last, because the function that they trigger looks for the carer.
  await writeDocuments(db, alerts);
}
