import { defaultSchedule } from '@/domain/schedule';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { onServer } from '@/tests/support/phones';
import { aScheduledWearer, requestTimes } from '@/tests/support/readings/wearer';

test('the first run is an hour after pairing, and the next an hour later', async () => {
  const wearer = await aScheduledWearer();

  await wearer.clock.advance(2 * HOUR_MS);

  expect(requestTimes(wearer)).toEqual(['13:00', '14:00']);
});

test('a run saves just the chosen metrics, as scheduled', async () => {
  const wearer = await aScheduledWearer();
  const { settings } = wearer.account();
  await settings.saveSchedule({ ...defaultSchedule(wearer.user.id), metrics: ['spo2'] });

  await wearer.clock.advance(HOUR_MS);
  await wearer.settle();

  expect(await onServer(wearer, 'readings')).toMatchObject([
    { metric: 'spo2', source: 'scheduled' },
  ]);
});

test('runs missed while the app was suspended are not made up', async () => {
  const wearer = await aScheduledWearer();

  wearer.clock.jump(3.5 * HOUR_MS);
  await wearer.clock.advance(HOUR_MS);

  expect(requestTimes(wearer)).toEqual(['15:30', '16:30']);
});

test('a restart neither repeats nor delays a run', async () => {
  const wearer = await aScheduledWearer();
  wearer.network.goOffline();
  await wearer.clock.advance(90 * MINUTE_MS);

  await wearer.restart();
  await wearer.clock.advance(30 * MINUTE_MS);

  expect(requestTimes(wearer)).toEqual(['13:00', '14:00']);
});

test('a clock set back to before pairing still gives one run an hour', async () => {
  const wearer = await aScheduledWearer();
  wearer.clock.jump(-3 * HOUR_MS);

  wearer.bracelet.sendBattery(80);
  await wearer.clock.advance(HOUR_MS);

  expect(requestTimes(wearer)).toEqual(['09:00', '10:00']);
});

test('one quiet notification lists each value, unit and status, and what was missing', async () => {
  const wearer = await aScheduledWearer();
  wearer.bracelet.answerWith('hr', 130);
  wearer.bracelet.withhold('spo2', 'uv');

  await wearer.clock.advance(HOUR_MS + MINUTE_MS);

  const quiet = wearer.notifier.history.filter(({ channel }) => channel === 'quiet');
  expect(quiet.map(({ body }) => body.split('\n'))).toEqual([
    [
      'Heart rate: 130 bpm, high',
      'Breathing: 15 per min, normal',
      'Blood pressure: 120/80 mmHg (estimate, not a diagnosis), normal',
      'No reading for blood oxygen, UV exposure.',
    ],
  ]);
});

describe('with the bracelet out of range', () => {
  async function aWearerOutOfRange() {
    const wearer = await aScheduledWearer();
    wearer.network.goOffline();
    wearer.bracelet.goOutOfRange();
    return wearer;
  }

  test('there is one Alert in six hours, even across a restart', async () => {
    const wearer = await aWearerOutOfRange();
    await wearer.clock.advance(2 * HOUR_MS);

    await wearer.restart();
    await wearer.clock.advance(5 * HOUR_MS);

    expect(wearer.account().inbox.state.getState().own).toMatchObject([{ kind: 'scheduleFail' }]);
  });

  test('there is another Alert after six hours', async () => {
    const wearer = await aWearerOutOfRange();

    await wearer.clock.advance(8 * HOUR_MS);

    expect(wearer.account().inbox.state.getState().own).toHaveLength(2);
  });

  test('the missed run is made as soon as the bracelet is back', async () => {
    const wearer = await aWearerOutOfRange();
    await wearer.clock.advance(83 * MINUTE_MS);

    wearer.bracelet.comeIntoRange();
    await wearer.clock.advance(0);

    expect(requestTimes(wearer)).toEqual(['13:23']);
  });

  test('a run that was suspended while it waited does not go ahead in quiet hours', async () => {
    const wearer = await aWearerOutOfRange();
    await wearer.clock.advance(HOUR_MS);
    wearer.clock.jump(10 * HOUR_MS);

    wearer.bracelet.comeIntoRange();
    await wearer.clock.advance(0);

    expect(requestTimes(wearer)).toEqual([]);
  });
});
