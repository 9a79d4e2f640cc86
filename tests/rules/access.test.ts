import { deleteDoc, doc, getDoc, setDoc, updateDoc, type Firestore } from 'firebase/firestore/lite';

import { serverPaths } from '@/functions/src/serverPaths';
import { admin } from '@/tests/rules/project';
import { NOBODY, OWNER, OWNER_AND_CARER, rolesAllowed } from '@/tests/rules/roles';
import { type SampleName, samplesOf } from '@/tests/rules/samples';
import type { TestUser } from '@/tests/support/server/logins';

async function stored(db: Firestore, wearer: TestUser, name: SampleName) {
  const { path, fields } = samplesOf(wearer)[name];
  await admin.write({ [path]: fields });
  return doc(db, path);
}

const PRIVATE: SampleName[] = ['profile', 'device', 'schedule', 'contact', 'rangeAlert'];
const SHARED: SampleName[] = ['latest', 'threshold', 'reading', 'summary', 'sosEvent', 'receipt'];
const DELETABLE: SampleName[] = ['device', 'contact'];
const ALL = [...PRIVATE, ...SHARED];

describe('getting', () => {
  const whoGets = (name: SampleName) =>
    rolesAllowed(async (db, wearer) => getDoc(await stored(db, wearer, name)));

  test.each(PRIVATE)('only the owner gets a %s', async (name) => {
    expect(await whoGets(name)).toEqual(OWNER);
  });

  test.each(SHARED)('only the owner and accepted carers get a %s', async (name) => {
    expect(await whoGets(name)).toEqual(OWNER_AND_CARER);
  });

  test.each(ALL)('whoever may get a %s may learn that it is missing', async (name) => {
    const allowed = await rolesAllowed((db, wearer) =>
      getDoc(doc(db, samplesOf(wearer)[name].path)),
    );

    expect(allowed).toEqual(SHARED.includes(name) ? OWNER_AND_CARER : OWNER);
  });
});

describe('creating', () => {
  const whoCreates = (name: SampleName) =>
    rolesAllowed((db, wearer) => {
      const { path, fields } = samplesOf(wearer)[name];
      return setDoc(doc(db, path), fields);
    });

  test.each(ALL.filter((name) => name !== 'receipt'))(
    'only the owner creates a %s',
    async (name) => {
      expect(await whoCreates(name)).toEqual(OWNER);
    },
  );

  test('nobody creates a receipt', async () => {
    expect(await whoCreates('receipt')).toEqual(NOBODY);
  });
});

describe('changing', () => {
  const whoChanges = (name: SampleName, change: object) =>
    rolesAllowed(async (db, wearer) => updateDoc(await stored(db, wearer, name), change));

  test.each<[SampleName, object]>([
    ['profile', { units: 'miles' }],
    ['latest', { battery: 40 }],
    ['device', { battery: 40 }],
    ['schedule', { enabled: false }],
    ['contact', { name: 'Clara' }],
    ['threshold', { high: 120 }],
    ['summary', { revision: 2 }],
    ['rangeAlert', { read: true }],
    ['sosEvent', { state: 'cancelled' }],
  ])('only the owner changes a %s', async (name, change) => {
    expect(await whoChanges(name, change)).toEqual(OWNER);
  });

  test('nobody changes a receipt', async () => {
    expect(await whoChanges('receipt', { carerCount: 2 })).toEqual(NOBODY);
  });
});

describe('deleting', () => {
  const whoDeletes = (name: SampleName) =>
    rolesAllowed(async (db, wearer) => deleteDoc(await stored(db, wearer, name)));

  test.each(DELETABLE)('only the owner deletes a %s', async (name) => {
    expect(await whoDeletes(name)).toEqual(OWNER);
  });

  test.each(ALL.filter((name) => !DELETABLE.includes(name)))(
    'nobody deletes a %s',
    async (name) => {
      expect(await whoDeletes(name)).toEqual(NOBODY);
    },
  );
});

describe.each([
  serverPaths.deletedAccounts,
  serverPaths.reclaimedAccounts,
  serverPaths.signInCodes,
  serverPaths.mailQueue,
  serverPaths.jobs,
  serverPaths.fanOuts('{uid}'),
  serverPaths.rateLimits('users/{uid}'),
  'users/{uid}/plans',
])('%s', (collection) => {
  const ref = (db: Firestore, { id }: TestUser) => doc(db, collection.replace('{uid}', id), id);

  test('nobody reads it', async () => {
    expect(await rolesAllowed((db, wearer) => getDoc(ref(db, wearer)))).toEqual(NOBODY);
  });

  test('nobody writes it', async () => {
    expect(await rolesAllowed((db, wearer) => setDoc(ref(db, wearer), { format: 1 }))).toEqual(
      NOBODY,
    );
  });
});
