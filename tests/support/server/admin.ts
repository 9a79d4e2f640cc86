import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  type DocumentData,
  getDoc,
  getDocs,
  initializeFirestore,
  writeBatch,
} from 'firebase/firestore/lite';

import { type CareLink, careLinkKey } from '@/domain/account/careLink';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/account/user';
import { paths } from '@/domain/paths';
import { withFormat } from '@/domain/serverFormat';
import { post } from '@/tests/support/server/emulatorApi';
import { EMULATORS, PROJECT_ID, urlOf } from '@/tests/support/server/emulators';
import { type TestUser, createLogin } from '@/tests/support/server/logins';

// Now and then the Firestore emulator fails a write with "call already cancelled", because
// some other phone's listener is closing. The failure is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

/** Seeds and inspects a project's Firestore with the rules off. Its writes fire triggers. */
export function createAdmin(projectId: string) {
  const app = initializeApp({ projectId }, randomUUID());
  const db = initializeFirestore(app, { ignoreUndefinedProperties: true });
  const { host, port } = EMULATORS.firestore;
  connectFirestoreEmulator(db, host, port, { mockUserToken: 'owner' });

  /** Takes documents by their paths. */
  function write(documents: Record<string, object>): Promise<void> {
    const batch = writeBatch(db);
    for (const [path, fields] of Object.entries(documents)) {
      batch.set(doc(db, path), withFormat(fields));
    }
    return batch.commit();
  }

  async function read(path: string): Promise<DocumentData | undefined> {
    return (await getDoc(doc(db, path))).data();
  }

  async function list(path: string): Promise<DocumentData[]> {
    return (await getDocs(collection(db, path))).docs.map((snapshot) => snapshot.data());
  }

  /** A login, proven unless told otherwise, with its profile. */
  async function createAccount(
    login?: Partial<Omit<TestUser, 'id'>>,
    preferences?: Partial<Preferences>,
  ): Promise<TestUser> {
    const account = await createLogin(login);
    const { id, email, name: displayName } = account;
    const profile = { id, email, displayName, createdAt: Date.now() };
    await write({
      [`${paths.users}/${id}`]: { ...profile, ...DEFAULT_PREFERENCES, ...preferences },
    });
    return account;
  }

  function link(wearer: TestUser, carer: TestUser, state: CareLink['state'] = 'accepted') {
    const careLink: CareLink = {
      id: randomUUID(),
      wearerId: wearer.id,
      wearerName: wearer.name,
      wearerEmail: wearer.email,
      carerEmail: carer.email,
      ...(state === 'pending' ? {} : { carerId: carer.id, carerName: carer.name }),
      state,
      createdAt: Date.now(),
    };
    return write({ [`${paths.careLinks}/${careLinkKey(wearer.id, carer.email)}`]: careLink });
  }

  /** Walks the whole database for documents with any of `words` in their path or fields. */
  async function pathsMentioning(...words: string[]): Promise<string[]> {
    const root = `projects/${projectId}/databases/(default)/documents`;
    const results = await post<{ document?: { name: string } }[]>(
      `${urlOf(EMULATORS.firestore)}/v1/${root}:runQuery`,
      { structuredQuery: { from: [{ allDescendants: true }] } },
    );
    return results
      .flatMap(({ document }) => document ?? [])
      .filter((document) => words.some((word) => JSON.stringify(document).includes(word)))
      .map(({ name }) => name.replace(`${root}/`, ''));
  }

  return { write, read, list, createAccount, link, pathsMentioning };
}

/** For the project that the functions run in. Test files share it, so it is never cleared. */
export const admin = createAdmin(PROJECT_ID);
