import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { FirebaseError, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';

import { createAdmin } from '@/tests/support/server/admin';
import { EMULATORS } from '@/tests/support/server/emulators';
import { type TestUser, freshEmail } from '@/tests/support/server/logins';

// Each test file that imports this gets a project of its own, in which no function fires.
const projectId = `demo-rules-${randomUUID()}`;
let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs every refusal.
  setLogLevel('silent');
  const firestore = { ...EMULATORS.firestore, rules: readFileSync('firestore.rules', 'utf8') };
  environment = await initializeTestEnvironment({ projectId, firestore });
});
afterAll(() => environment.cleanup());

export const admin = createAdmin(projectId);

/** The rules see only tokens, so these accounts need no login. */
export function someone(fields?: Partial<TestUser>): TestUser {
  return {
    id: randomUUID(),
    name: 'Sam',
    email: freshEmail(),
    password: '',
    isProven: true,
    ...fields,
  };
}

export function firestoreOf(account: TestUser | undefined) {
  const app = initializeApp({ projectId }, randomUUID());
  const db = initializeFirestore(app, { ignoreUndefinedProperties: true });
  const mockUserToken = account && {
    sub: account.id,
    email: account.email,
    email_verified: account.isProven,
  };
  connectFirestoreEmulator(db, EMULATORS.firestore.host, EMULATORS.firestore.port, {
    mockUserToken,
  });
  return db;
}

export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'permission-denied') return false;
    throw error;
  }
}
