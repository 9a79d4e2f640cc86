// `firebase emulators:exec` runs this once the emulators are up, and gives it their addresses.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID } from '@/dev/project';
import { welcome } from '@/dev/run/welcome';
import { seed } from '@/dev/seed/seed';
import { MINUTE_MS } from '@/domain/time/durations';
import { alertOnSilences } from '@/functions/src/alerts/goneQuiet';
import { systemClock } from '@/platform/systemClock';

async function main(): Promise<void> {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('The seed is only for the emulators. Run `npm run dev`.');
  }
  const app = initializeApp({ projectId: DEV_PROJECT_ID });
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });

  await seed(getAuth(app), db, systemClock);
  console.log(welcome(process.argv.includes('--lan')));

  // The emulator never fires a scheduled function.
  setInterval(() => alertOnSilences({ db, now: systemClock.now }).catch(console.error), MINUTE_MS);
}

void main();
