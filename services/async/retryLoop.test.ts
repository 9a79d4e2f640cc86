import { createManualClock } from '@/dev/standIns/manualClock';
import { Failure } from '@/domain/failure';
import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';
import { createRetryLoop } from '@/services/async/retryLoop';
import { pause } from '@/services/async/timers';

/** Its passes fail until the test says otherwise. */
function aLoop() {
  const clock = createManualClock(0, 'UTC');
  const reportError = jest.fn();
  const startSeconds: number[] = [];
  const work = jest.fn<Promise<void>, []>().mockRejectedValue(new Failure('unreachable'));
  const loop = createRetryLoop({ clock, reportError }, () => {
    startSeconds.push(clock.now() / SECOND_MS);
    return work();
  });
  return { ...loop, clock, reportError, startSeconds, work };
}

test('the wait after a failure doubles from 2 s up to 5 minutes', async () => {
  const { run, clock, startSeconds } = aLoop();

  await run();
  await clock.advance(1200 * SECOND_MS);

  expect(startSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test('a success ends the retries, and the next failure waits 2 s again', async () => {
  const { run, clock, startSeconds, work } = aLoop();
  await run();
  work.mockResolvedValueOnce();
  await clock.advance(100 * SECOND_MS);

  await run();
  await clock.advance(2 * SECOND_MS);

  expect(startSeconds).toEqual([0, 2, 100, 102]);
});

test('a run during the wait starts at once, in place of the retry', async () => {
  const { run, clock, startSeconds } = aLoop();
  await run();
  await clock.advance(SECOND_MS);

  await run();
  await clock.advance(4 * SECOND_MS);

  expect(startSeconds).toEqual([0, 1, 5]);
});

test('runs asked for during a pass share one pass after it', async () => {
  const { run, clock, startSeconds, work } = aLoop();
  work.mockImplementation(() => pause(clock, 10 * SECOND_MS));

  await Promise.all([run(), run(), run(), clock.advance(HOUR_MS)]);

  expect(startSeconds).toEqual([0, 10]);
});

test('a stopped loop neither retries nor runs', async () => {
  const { run, stop, clock, startSeconds } = aLoop();
  await run();

  stop();
  await clock.advance(HOUR_MS);
  await run();

  expect(startSeconds).toEqual([0]);
});

test('only an unexpected error is reported', async () => {
  const { run, reportError, work } = aLoop();
  const bug = new TypeError('undefined is not a function');
  await run();

  work.mockRejectedValueOnce(bug);
  await run();

  expect(reportError.mock.calls).toEqual([[bug]]);
});
