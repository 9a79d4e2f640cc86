import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { paths } from '@/domain/paths';
import { createSmtpMailer } from '@/functions/src/mail/mailer';
import { sendQueuedMail } from '@/functions/src/mail/mailQueue';
import type { Server } from '@/functions/src/server';
import { serverPaths } from '@/functions/src/serverPaths';
import { createAdmin } from '@/tests/support/server/admin';
import { PROJECT_ID, SMTP } from '@/tests/support/server/emulators';
import type { TestUser } from '@/tests/support/server/logins';
import { mailTo } from '@/tests/support/server/mailbox';
import { NOON } from '@/tests/support/server/records';

// Each test file that imports this gets a Firestore project of its own. No trigger fires
// there, so a test runs each function's logic itself. Logins stay in the shared project.
const projectId = `demo-functions-${randomUUID()}`;
const firestoreApp = initializeApp({ projectId }, 'firestore');
const authApp = initializeApp({ projectId: PROJECT_ID }, 'auth');

export const clock = { now: NOON };
export const admin = createAdmin(projectId);
export const server: Server = {
  db: getFirestore(firestoreApp),
  auth: getAuth(authApp),
  mailer: createSmtpMailer({ ...SMTP, sender: 'no-reply@wristward.example' }),
  now: () => clock.now,
  async wait(durationMs) {
    clock.now += durationMs;
  },
};

beforeEach(() => {
  clock.now = NOON;
});

afterAll(async () => {
  await server.db.terminate();
  await Promise.all([firestoreApp, authApp].map(deleteApp));
});

export async function addCarer(wearer: TestUser, name = 'Clara'): Promise<TestUser> {
  const carer = await admin.createAccount({ name });
  await admin.link(wearer, carer);
  return carer;
}

/** Walter, and Clara who follows him. */
export async function aFamily() {
  const wearer = await admin.createAccount();
  return { wearer, carer: await addCarer(wearer) };
}

/** Oldest first. */
export async function alertsOf({ id }: TestUser) {
  return (await admin.list(paths.alerts(id))).sort((a, b) => a.createdAt - b.createdAt);
}

export async function mailIdsQueuedFor({ id }: TestUser): Promise<string[]> {
  const queued = server.db.collection(serverPaths.mailQueue).where('carerId', '==', id);
  return (await queued.get()).docs.map((snapshot) => snapshot.id);
}

/** A carer's mail, once what is queued for them has been sent as its trigger would send it. */
export async function inboxOf(carer: TestUser) {
  for (const mailId of await mailIdsQueuedFor(carer)) await sendQueuedMail(server, mailId);
  return mailTo(carer.email);
}
