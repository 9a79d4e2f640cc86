import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Mailer } from '@/functions/src/mail/mailer';

/** Everything outside itself that a function's logic may use. */
export interface Server {
  db: Firestore;
  auth: Auth;
  mailer: Mailer;
  now(): number;
  wait(durationMs: number): Promise<void>;
}
