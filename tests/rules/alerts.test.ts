import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, setDoc, updateDoc } from 'firebase/firestore/lite';

import { admin, firestoreOf, someone } from '@/tests/rules/project';
import { samplesOf } from '@/tests/rules/samples';

async function storedAlert(changes?: object) {
  const owner = someone();
  const { path, fields } = samplesOf(owner).rangeAlert;
  await admin.write({ [path]: { ...fields, ...changes } });
  return { ref: doc(firestoreOf(owner), path), fields };
}

test('a carer marks their alert about a wearer as read', async () => {
  const { ref } = await storedAlert({ aboutUserId: 'walter' });

  await assertSucceeds(updateDoc(ref, { read: true }));
});

test('nothing else changes along with the read mark', async () => {
  const { ref } = await storedAlert();

  await assertFails(updateDoc(ref, { read: true, text: 'All is well' }));
});

test('an unread alert can be sent again unchanged', async () => {
  const { ref, fields } = await storedAlert();

  await assertSucceeds(setDoc(ref, fields));
});

test('a read alert cannot become unread', async () => {
  const { ref, fields } = await storedAlert({ read: true });

  await assertFails(setDoc(ref, fields));
});
