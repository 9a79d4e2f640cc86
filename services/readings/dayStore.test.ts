import { createManualClock } from '@/dev/standIns/manualClock';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { summaryOnScreen, withAdded, withUploaded } from '@/domain/readings/storedDay';
import { openDayStore } from '@/services/readings/dayStore';
import { createLocalStore } from '@/services/storage/localStore';
import { aReading, NOON } from '@/tests/support/server/records';

const reading = aReading('walter', { value: 70 });
const { day } = reading;

async function aStoreWithQueuedReading() {
  const storage = createMemoryStorage();
  const clock = createManualClock(NOON, 'UTC');
  const open = () => openDayStore(createLocalStore({ storage, clock }, 'walter'));
  const days = await open();
  await days.change(day, (stored) => withAdded(stored, [reading]));
  return { storage, days, reopen: open };
}

test('a synced day’s summary is known without reading its rows', async () => {
  const { storage, days, reopen } = await aStoreWithQueuedReading();
  await days.change(day, (stored) =>
    withUploaded(stored, { sent: stored.queue, rows: [reading], summary: summaryOnScreen(stored) }),
  );
  const getItem = jest.spyOn(storage, 'getItem');

  const summary = await (await reopen()).summary(day);

  expect(summary.tallies.hr?.values).toEqual({ 70: 1 });
  expect(getItem.mock.calls).toEqual([['walter/days']]);
});

test('a queue that the index has missed is found when its day is read', async () => {
  const { storage, reopen } = await aStoreWithQueuedReading();
  storage.contents.set('walter/days', '{"format":1,"value":{}}');
  const days = await reopen();

  await days.read(day);

  expect(days.queuedDays()).toEqual([day]);
});
