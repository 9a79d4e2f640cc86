import {
  collection,
  collectionGroup,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore/lite';

import { NOBODY, OWNER, OWNER_AND_CARER, rolesAllowed } from '@/tests/rules/roles';
import { type SampleName, samplesOf } from '@/tests/rules/samples';

type Case = [what: string, sample: SampleName, constraints: QueryConstraint[]];

const inJune = [where('day', '>=', '2026-06-01'), where('day', '<=', '2026-06-30')];
const ofHeartRate = where('metric', '==', 'hr');
const newest = [orderBy('createdAt', 'desc'), limit(100)];

function whoLists(name: SampleName, constraints: QueryConstraint[]) {
  return rolesAllowed((db, wearer) =>
    getDocs(query(collection(db, samplesOf(wearer)[name].collection), ...constraints)),
  );
}

test.each<Case>([
  ['devices', 'device', []],
  ['schedules', 'schedule', []],
  ['SOS contacts', 'contact', []],
  ['the newest alerts', 'rangeAlert', newest],
  ['unread alerts', 'rangeAlert', [where('read', '==', false), ...newest]],
  ['alerts about one person', 'rangeAlert', [where('aboutUserId', '==', 'walter'), ...newest]],
])('only the owner lists %s', async (_what, name, constraints) => {
  expect(await whoLists(name, constraints)).toEqual(OWNER);
});

test.each<Case>([
  ['limits', 'threshold', []],
  ['a month of summaries', 'summary', inJune],
  [
    'a page of readings',
    'reading',
    [ofHeartRate, ...inJune, orderBy('day', 'desc'), orderBy('takenAt', 'desc'), limit(50)],
  ],
  ['the newest reading', 'reading', [ofHeartRate, orderBy('takenAt', 'desc'), limit(1)]],
  ['readings by id', 'reading', [where(documentId(), 'in', ['one', 'two'])]],
  ['SOS events', 'sosEvent', newest],
  ['SOS receipts', 'receipt', []],
])('only the owner and accepted carers list %s', async (_what, name, constraints) => {
  expect(await whoLists(name, constraints)).toEqual(OWNER_AND_CARER);
});

test.each<SampleName>(['profile', 'latest'])('nobody lists everyone’s %s', async (name) => {
  expect(await whoLists(name, [])).toEqual(NOBODY);
});

test('nobody lists readings across wearers', async () => {
  expect(await rolesAllowed((db) => getDocs(collectionGroup(db, 'readings')))).toEqual(NOBODY);
});
