import { amendSummary, emptySummary } from '@/domain/readings/daySummary';
import { type Reading, tombstoneOf } from '@/domain/readings/reading';
import {
  emptyDay,
  rowIn,
  type StoredDay,
  summaryOnScreen,
  withAdded,
  withDeleted,
  withoutSyncedReadings,
  withRefreshed,
  withUploaded,
} from '@/domain/readings/storedDay';
import { aReading, NOON } from '@/tests/support/server/records';

const DAY = '2026-06-10';
const seventy = aReading('walter', { value: 70 });
const eighty = aReading('walter', { value: 80 });

function summaryOf(readings: Reading[], revision = 1) {
  return { ...amendSummary(emptySummary(DAY), readings, []), revision };
}

function uploadOf({ queue }: StoredDay) {
  const rows = Object.values(queue.adds);
  return { sent: queue, rows, summary: summaryOf(rows) };
}

function queued(...readings: Reading[]) {
  return withAdded(emptyDay(DAY), readings);
}

function synced(...readings: Reading[]) {
  return withUploaded(queued(...readings), uploadOf(queued(...readings)));
}

function counts(day: StoredDay) {
  return summaryOnScreen(day).tallies.hr?.values;
}

test('a reading counts once before and after its upload', () => {
  expect(counts(queued(seventy))).toEqual({ 70: 1 });
  expect(counts(synced(seventy))).toEqual({ 70: 1 });
});

test('a reading saved during an upload stays queued', () => {
  const day = withUploaded(queued(seventy, eighty), uploadOf(queued(seventy)));

  expect(Object.values(day.queue.adds)).toEqual([eighty]);
});

test('a counter that moves on during its upload goes again', () => {
  const steps = aReading('walter', { metric: 'steps', value: 100 });
  const moreSteps = { ...steps, value: 150, takenAt: NOON + 1 };

  const day = withUploaded(queued(moreSteps), uploadOf(queued(steps)));

  expect(Object.values(day.queue.adds)).toEqual([moreSteps]);
});

test('a reading deleted during its upload stays deleted', () => {
  const day = withUploaded(withDeleted(queued(seventy), seventy), uploadOf(queued(seventy)));

  expect(rowIn(day, seventy.id)).toEqual(tombstoneOf(seventy));
  expect(counts(day)).toEqual({ 70: 0 });
});

test('deleting a reading that is known to be deleted takes nothing more off', () => {
  const day = withRefreshed(synced(seventy), summaryOf([], 2), [tombstoneOf(seventy)]);

  expect(withDeleted(day, seventy)).toBe(day);
});

test('a copy that a phone in another zone filed on another day is not kept on this one', () => {
  const upload = { ...uploadOf(queued(seventy)), rows: [{ ...seventy, day: '2026-06-11' }] };

  expect(withUploaded(queued(seventy), upload).rows).toEqual({});
});

test('a newer summary replaces the stored one', () => {
  const refreshed = withRefreshed(synced(seventy), summaryOf([seventy, eighty], 2), []);

  expect(counts(refreshed)).toEqual({ 70: 1, 80: 1 });
});

test('an older summary is ignored', () => {
  const refreshed = withRefreshed(synced(seventy), summaryOf([seventy, eighty], 2), []);

  expect(withRefreshed(refreshed, summaryOf([seventy], 1), [])).toBe(refreshed);
});

test('a day with a queue ignores a summary that may count it already', () => {
  expect(counts(withRefreshed(queued(seventy), summaryOf([seventy]), []))).toEqual({ 70: 1 });
});

test('dropping synced readings keeps the summary and the tombstones', () => {
  const summary = summaryOf([seventy], 2);
  const day = withRefreshed(synced(seventy, eighty), summary, [tombstoneOf(eighty)]);

  const emptied = withoutSyncedReadings(day);

  expect(Object.values(emptied.rows)).toEqual([tombstoneOf(eighty)]);
  expect(emptied.summary).toEqual(summary);
});
