import { keyBy } from 'es-toolkit/array/keyBy';

import { amendSummary } from '@/domain/readings/daySummary';
import { type Reading, type Row, tombstoneOf } from '@/domain/readings/reading';
import { holdsAllReadings, readingsOnScreen } from '@/domain/readings/readingsOnScreen';
import { emptyDay, withAdded, withDeleted } from '@/domain/readings/storedDay';
import { aReading, NOON } from '@/tests/support/server/records';

const earlier = aReading('walter', { value: 70, syncedAt: NOON });
const later = aReading('walter', { value: 80, takenAt: NOON + 10, syncedAt: NOON + 10 });
const steps = aReading('walter', { metric: 'steps', value: 100 });

function aDay({ rows = [], counted = [] }: { rows?: Row[]; counted?: Reading[] }) {
  const day = emptyDay('2026-06-10');
  const summary = amendSummary(day.summary, counted, []);
  return { ...day, summary, rows: keyBy(rows, ({ id }) => id) };
}

describe('the rows on screen', () => {
  test('are the metric’s synced and queued readings, newest first', () => {
    const day = withAdded(aDay({ rows: [earlier] }), [later, steps]);

    expect(readingsOnScreen([day], 'hr')).toEqual([later, earlier]);
  });

  test('show a queued reading once although the server has it already', () => {
    const day = withAdded(aDay({}), [earlier]);

    expect(readingsOnScreen([day], 'hr', { readings: [earlier], at: NOON })).toEqual([earlier]);
  });

  test('keep a reading that went up after the server was asked', () => {
    const day = aDay({ rows: [earlier, later] });
    const fetched = { readings: [earlier], at: NOON + 5 };

    expect(readingsOnScreen([day], 'hr', fetched)).toEqual([later, earlier]);
  });

  test('leave out a synced reading that the server no longer has', () => {
    const day = aDay({ rows: [earlier, later] });
    const fetched = { readings: [earlier], at: NOON + 15 };

    expect(readingsOnScreen([day], 'hr', fetched)).toEqual([earlier]);
  });

  test('leave out deleted readings, whether or not the deletion has gone up', () => {
    const day = withDeleted(aDay({ rows: [tombstoneOf(earlier)] }), later);

    expect(readingsOnScreen([day], 'hr', { readings: [later, earlier], at: NOON })).toEqual([]);
  });

  test('show the newer copy of a counter, wherever it is', () => {
    const newer = { ...steps, value: 150, takenAt: NOON + 10 };
    const shown = (queued: Reading, fetched: Reading) =>
      readingsOnScreen([withAdded(aDay({}), [queued])], 'steps', { readings: [fetched], at: NOON });

    expect(shown(newer, steps)).toEqual([newer]);
    expect(shown(steps, newer)).toEqual([newer]);
  });
});

describe('the phone holds all of a day’s readings', () => {
  test('when its rows add up to the summary', () => {
    expect(holdsAllReadings(aDay({ rows: [earlier], counted: [earlier, steps] }), 'hr')).toBe(true);
  });

  test('unless the summary counts one more', () => {
    const day = aDay({ rows: [earlier], counted: [earlier, later] });

    expect(holdsAllReadings(day, 'hr')).toBe(false);
  });

  test('unless another phone has confirmed the same count later', () => {
    const confirmed = { ...steps, takenAt: NOON + 10 };

    expect(holdsAllReadings(aDay({ rows: [steps], counted: [steps] }), 'steps')).toBe(true);
    expect(holdsAllReadings(aDay({ rows: [steps], counted: [confirmed] }), 'steps')).toBe(false);
  });
});
