import { initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID } from '@/dev/project';

/** The Admin SDK on the emulators, whose addresses `firebase emulators:exec` gives. */
export function openAdmin(): { auth: Auth; db: Firestore } {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('This is only for the emulators. Start it with its npm script.');
  }
  // Without this the Admin SDK looks for Google Cloud's metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId: DEV_PROJECT_ID });
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return { auth: getAuth(app), db };
}
