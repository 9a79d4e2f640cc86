import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore/lite';

import { careLinkKey } from '@/domain/account/careLink';
import { paths } from '@/domain/paths';
import { serverPaths } from '@/functions/src/serverPaths';
import { admin, firestoreOf, someone } from '@/tests/rules/project';
import { NOBODY, OWNER, rolesAllowed } from '@/tests/rules/roles';
import type { TestUser } from '@/tests/support/server/logins';

function openLinks(db: Firestore, field: string, value: string) {
  const isOpen = where('state', 'in', ['pending', 'accepted']);
  return getDocs(query(collection(db, paths.careLinks), where(field, '==', value), isOpen));
}

function linkBetween(db: Firestore, wearer: TestUser, carer = someone()) {
  return doc(db, paths.careLinks, careLinkKey(wearer.id, carer.email));
}

test('only the wearer lists all of the wearer’s links', async () => {
  expect(await rolesAllowed((db, wearer) => openLinks(db, 'wearerId', wearer.id))).toEqual(OWNER);
});

test('nobody makes themselves a carer', async () => {
  const allowed = await rolesAllowed((db, wearer, actor) => {
    const link = { wearerId: wearer.id, carerEmail: actor?.email, carerId: actor?.id };
    return setDoc(linkBetween(db, wearer, actor), { ...link, state: 'accepted' }, { merge: true });
  });

  expect(allowed).toEqual(NOBODY);
});

test('nobody deletes a link', async () => {
  const allowed = await rolesAllowed((db, wearer, actor) =>
    deleteDoc(linkBetween(db, wearer, actor)),
  );

  expect(allowed).toEqual(NOBODY);
});

describe('the invitations to an address', () => {
  let carer: TestUser;
  const listAs = (viewer?: TestUser) => openLinks(firestoreOf(viewer), 'carerEmail', carer.email);

  beforeEach(async () => {
    carer = someone();
    await admin.link(someone(), carer, 'pending');
  });

  test('are listed by whoever has proven it', async () => {
    expect((await listAs(carer)).size).toBe(1);
  });

  test('are hidden from someone who only registered it', async () => {
    await assertFails(listAs({ ...carer, isProven: false }));
  });

  test('are hidden from someone with another address', async () => {
    await assertFails(listAs(someone()));
  });

  test('are hidden from someone who is signed out', async () => {
    await assertFails(listAs(undefined));
  });

  test('are hidden from a deleted account', async () => {
    await admin.write({ [`${serverPaths.deletedAccounts}/${carer.id}`]: {} });

    await assertFails(listAs(carer));
  });
});
