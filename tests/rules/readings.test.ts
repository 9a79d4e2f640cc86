import { assertFails } from '@firebase/rules-unit-testing';
import { filterAsync } from 'es-toolkit/array/filterAsync';
import { doc, type Firestore, setDoc, writeBatch } from 'firebase/firestore/lite';

import { isDaily, METRIC_FACTS, METRICS } from '@/domain/metrics';
import { paths } from '@/domain/paths';
import { type Reading, type Row, tombstoneOf } from '@/domain/readings/reading';
import { withFormat } from '@/domain/serverFormat';
import { summaryChange } from '@/services/backend/summaryChange';
import { canCreate } from '@/tests/rules/ownerWrites';
import { admin, firestoreOf, isAllowed, someone } from '@/tests/rules/project';
import { OWNER, rolesAllowed } from '@/tests/rules/roles';
import type { TestUser } from '@/tests/support/server/logins';
import { aReading, NOON } from '@/tests/support/server/records';

const DAY = '2026-06-10';
let wearer: TestUser;

beforeEach(() => {
  wearer = someone();
});

async function replace(db: Firestore, stored: Row, replacement: object) {
  const path = `${paths.readings(stored.userId)}/${stored.id}`;
  await admin.write({ [path]: stored });
  await setDoc(doc(db, path), withFormat(replacement));
}

function canReplace(stored: Row, replacement: object) {
  return isAllowed(replace(firestoreOf(wearer), stored, replacement));
}

describe('values', () => {
  test.each(METRICS)('%s is taken only within its valid range', async (metric) => {
    const { unit, valid } = METRIC_FACTS[metric];
    const tooHigh = valid.max < Number.MAX_SAFE_INTEGER ? [valid.max + 0.5] : [];
    const values = [valid.min - 0.5, valid.min, valid.max, ...tooHigh];

    const taken = await filterAsync(values, (value) =>
      canCreate('reading', { metric, unit, value, value2: 80 }),
    );

    expect(taken).toEqual([valid.min, valid.max]);
  });

  test('blood pressure needs a valid second number', async () => {
    const taken = await filterAsync([undefined, 39, 40, 150, 151], (value2) =>
      canCreate('reading', { metric: 'bp', value: 120, value2 }),
    );

    expect(taken).toEqual([40, 150]);
  });
});

describe('replacing', () => {
  test.each(METRICS)(
    'a later %s replaces a stored one only if the metric is daily',
    async (metric) => {
      const value = METRIC_FACTS[metric].valid.min;
      const stored = aReading(wearer.id, { metric, value, value2: 80 });

      expect(await canReplace(stored, { ...stored, takenAt: NOON + 1 })).toBe(isDaily(metric));
    },
  );

  test.each([
    ['taken at the same time', { takenAt: NOON }],
    ['taken earlier', { takenAt: NOON - 1 }],
    ['of another day', { day: '2026-06-11' }],
    ['of another metric', { metric: 'kcal' }],
    ['with an invalid value', { value: -1 }],
  ])('a day’s steps are not replaced by a reading %s', async (_how, change) => {
    const stored = aReading(wearer.id, { metric: 'steps' });

    expect(await canReplace(stored, { ...stored, takenAt: NOON + 1, ...change })).toBe(false);
  });
});

describe('tombstones', () => {
  test('only the owner replaces a reading with its tombstone', async () => {
    const allowed = await rolesAllowed((db, { id }) => {
      const stored = aReading(id);
      return replace(db, stored, tombstoneOf(stored));
    });

    expect(allowed).toEqual(OWNER);
  });

  test.each([
    ['keeps the value', { value: 72 }],
    ['names another day', { day: '2026-06-11' }],
    ['names another reading', { id: 'other' }],
    ['is not marked deleted', { deleted: false }],
  ])('a tombstone that %s is refused', async (_how, change) => {
    const stored = aReading(wearer.id);

    expect(await canReplace(stored, { ...tombstoneOf(stored), ...change })).toBe(false);
  });

  test('a deleted reading does not come back, even as a later daily one', async () => {
    const steps = aReading(wearer.id, { metric: 'steps' });

    expect(await canReplace(tombstoneOf(steps), { ...steps, takenAt: NOON + 1 })).toBe(false);
  });

  test('a reading is not deleted twice', async () => {
    const tombstone = tombstoneOf(aReading(wearer.id));

    expect(await canReplace(tombstone, tombstone)).toBe(false);
  });
});

describe('batches', () => {
  function upload(readings: Reading[]) {
    const db = firestoreOf(wearer);
    const batch = writeBatch(db);
    for (const reading of readings) {
      batch.set(doc(db, paths.readings(wearer.id), reading.id), withFormat(reading));
    }
    batch.set(doc(db, paths.days(wearer.id), DAY), summaryChange(DAY, readings, 1), {
      merge: true,
    });
    return batch.commit();
  }

  async function heartRateTally() {
    return (await admin.read(`${paths.days(wearer.id)}/${DAY}`))?.tallies.hr.values;
  }

  test('a full batch is taken, even with the extra look-up for an unproven owner', async () => {
    wearer = someone({ isProven: false });

    await upload(Array.from({ length: 240 }, () => aReading(wearer.id)));

    expect(await heartRateTally()).toEqual({ 72: 240 });
  });

  test('a batch that repeats a stored reading is refused whole', async () => {
    const first = aReading(wearer.id);
    await upload([first]);

    await assertFails(upload([first, aReading(wearer.id)]));

    expect(await heartRateTally()).toEqual({ 72: 1 });
  });
});
