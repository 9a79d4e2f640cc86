import { spawnSync } from 'node:child_process';

import { concurrently } from 'concurrently';

import { DEV_PROJECT_ID, METRO_PORT } from '@/dev/project';
import { writeLanConfig } from '@/dev/run/lan';

function exitUnless(
  command: string,
  message: string,
  stdio: 'ignore' | 'inherit' = 'ignore',
): void {
  if (spawnSync(command, { shell: true, stdio }).status === 0) return;
  console.error(message);
  process.exit(1);
}

exitUnless('java -version', 'Java is missing. The Firestore emulator needs it on your PATH.');
exitUnless('firebase --version', 'The Firebase CLI is missing: npm install -g firebase-tools@14');
exitUnless('npm run -s build --workspace functions', 'The functions did not build.', 'inherit');

const isOnLan = process.argv.includes('--lan');
const reach = isOnLan ? '--lan' : '--localhost';
const emulators = [
  'firebase emulators:exec --only auth,firestore,functions --log-verbosity QUIET',
  `--project ${DEV_PROJECT_ID} --config ${isOnLan ? writeLanConfig() : 'firebase.json'}`,
  `"node --import tsx dev/run/tendEmulators.ts ${reach}"`,
].join(' ');

const { result } = concurrently(
  [
    // Without this setting the Admin SDK looks for Google Cloud's metadata server.
    { name: 'firebase', command: emulators, env: { METADATA_SERVER_DETECTION: 'none' } },
    { name: 'mail', command: 'node --import tsx dev/run/printMail.ts' },
    { name: 'metro', command: `expo start dev --dev-client --port ${METRO_PORT} ${reach}` },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true },
);
result.catch(() => (process.exitCode = 1));
