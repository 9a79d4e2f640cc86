import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { onServer } from '@/tests/support/phones';
import { aScheduledWearer, requestTimes } from '@/tests/support/readings/wearer';

async function aClosedApp(closedForMs: number) {
  const wearer = await aScheduledWearer();
  wearer.foreground.goToBackground();
  await wearer.kill();
  wearer.clock.jump(closedForMs);
  return { ...wearer, runTask: () => wearer.run().services.background.runTask() };
}

test('with no screen mounted, a due measurement reaches Firestore before the task ends', async () => {
  const wearer = await aClosedApp(HOUR_MS);
  wearer.bracelet.setMeasureDelay(5 * SECOND_MS);
  await wearer.restart();

  await Promise.all([wearer.runTask(), wearer.clock.advance(5 * SECOND_MS)]);
  await wearer.kill();

  expect(await onServer(wearer, 'readings')).toContainEqual(
    expect.objectContaining({ metric: 'hr', value: 72, source: 'scheduled' }),
  );
});

test('with no measurement due, the task still uploads what the bracelet kept', async () => {
  const wearer = await aClosedApp(20 * MINUTE_MS);
  wearer.bracelet.sendReading('hr', 64);
  wearer.bracelet.goOutOfRange();
  await wearer.restart();

  // Connecting takes longer than all else that the task has to do.
  const task = wearer.runTask();
  await wearer.account().wake();
  await wearer.run().services.push.catchUp(wearer.user.id);
  await wearer.clock.advance(5 * SECOND_MS);
  wearer.bracelet.comeIntoRange();
  await task;

  expect(await onServer(wearer, 'readings')).toMatchObject([{ value: 64 }]);
});

test('a task that launched the app closes its connection', async () => {
  const wearer = await aClosedApp(HOUR_MS);
  await wearer.restart();

  await wearer.runTask();

  expect(wearer.bracelet.isConnected()).toBe(false);
});

test('opening the app after such a task connects again', async () => {
  const wearer = await aClosedApp(HOUR_MS);
  await wearer.restart();
  await wearer.runTask();

  wearer.foreground.comeToFront();
  await wearer.clock.advance(0);

  expect(wearer.bracelet.isConnected()).toBe(true);
});

test('a task in an app that stays awake leaves the connection open', async () => {
  const wearer = await aScheduledWearer();
  wearer.foreground.goToBackground();

  await wearer.run().services.background.runTask();

  expect(wearer.bracelet.isConnected()).toBe(true);
});

test('the task, a resume and the timer at once make one measurement', async () => {
  const wearer = await aScheduledWearer();
  wearer.bracelet.setMeasureDelay(5 * SECOND_MS);
  wearer.foreground.goToBackground();
  wearer.clock.jump(HOUR_MS);

  const task = wearer.run().services.background.runTask();
  wearer.foreground.comeToFront();
  await Promise.all([task, wearer.clock.advance(5 * SECOND_MS)]);

  expect(requestTimes(wearer)).toEqual(['13:00']);
});

test('a task that has to let go of the bracelet asks once for the app to be opened', async () => {
  const wearer = await aClosedApp(MINUTE_MS);
  await wearer.restart();

  await wearer.runTask();
  await wearer.runTask();

  expect(wearer.notifier.history).toMatchObject([{ title: 'Please open Wristward' }]);
});
