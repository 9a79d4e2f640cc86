// `firebase emulators:exec` runs this once the emulators are up, and gives it their addresses.
import { openAdmin } from '@/dev/admin';
import { welcome } from '@/dev/run/welcome';
import { seed } from '@/dev/seed/seed';
import { MINUTE_MS } from '@/domain/time/durations';
import { alertOnSilences } from '@/functions/src/alerts/goneQuiet';
import { systemClock } from '@/platform/systemClock';

async function main(): Promise<void> {
  const { auth, db } = openAdmin();
  await seed(auth, db, systemClock);
  console.log(welcome(process.argv.includes('--lan')));

  // The emulator never fires a scheduled function.
  setInterval(() => alertOnSilences({ db, now: systemClock.now }).catch(console.error), MINUTE_MS);
}

void main();
