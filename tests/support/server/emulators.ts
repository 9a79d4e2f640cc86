// A relative import, because Jest's global set-up does not resolve `@/`.
import config from '../../../firebase.test.json';

export const PROJECT_ID = 'demo-wristward-test';

/** The `host` and `port` of `auth`, `firestore` and `functions`. */
export const EMULATORS = config.emulators;

/** As in functions/.env.demo-wristward-test. */
export const SMTP = { host: '127.0.0.1', port: 11025 };

/** Where Jest's workers fetch the mail that the one SMTP server has received. */
export const MAILBOX = { host: '127.0.0.1', port: 11080 };

export function urlOf({ host, port }: { host: string; port: number }): string {
  return `http://${host}:${port}`;
}
