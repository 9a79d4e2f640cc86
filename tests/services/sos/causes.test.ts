import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { ANN, callForHelp, sosEventsOn, unreadOn } from '@/tests/support/family';
import { aWearer, type UserPhone } from '@/tests/support/phones';
import { NOON } from '@/tests/support/server/records';

let wearer: UserPhone;

beforeEach(async () => {
  wearer = await aWearer();
  wearer.network.goOffline();
  await wearer.account().settings.saveContact(ANN);
});

async function sendHeartRate(bpm: number) {
  wearer.bracelet.sendReading('hr', bpm);
  await wearer.settle();
}

test('a manual SOS texts the latest heart rate with its age', async () => {
  await sendHeartRate(72);
  wearer.clock.jump(30 * MINUTE_MS);

  await callForHelp(wearer);

  expect(wearer.sms.opened[0]?.message).toContain('heart rate 72 bpm, 30 min ago');
});

describe('a press on the bracelet', () => {
  test('starts the countdown even if the bracelet’s clock was reset', async () => {
    wearer.bracelet.send({ type: 'sos', ts: 300 });
    await wearer.clock.advance(10 * SECOND_MS);

    expect(sosEventsOn(wearer)).toMatchObject([
      { cause: 'bracelet', createdAt: NOON, state: 'sent' },
    ]);
  });

  test('that was cancelled raises nothing when history repeats it after a restart', async () => {
    wearer.bracelet.pressSos();
    await wearer.clock.advance(3 * SECOND_MS);
    await wearer.account().sos.cancel();
    await wearer.restart();

    wearer.bracelet.send({ type: 'sos', ts: NOON / SECOND_MS, stored: true });
    await wearer.clock.advance(10 * SECOND_MS);

    expect(sosEventsOn(wearer)).toMatchObject([{ state: 'cancelled' }]);
    expect(wearer.sms.opened).toEqual([]);
  });

  describe('that the phone missed', () => {
    beforeEach(async () => {
      wearer.clock.jump(HOUR_MS);
      wearer.bracelet.send({ type: 'sos', ts: NOON / SECOND_MS, stored: true });
      await wearer.settle();
    });

    test('is failed at once, with no countdown', () => {
      expect(sosEventsOn(wearer)).toMatchObject([{ state: 'failed', createdAt: NOON }]);
      expect(wearer.haptics.felt).toEqual([]);
    });

    test('is told to the wearer with its time', () => {
      expect(wearer.notifier.shown()).toMatchObject([
        { channel: 'sos', body: expect.stringContaining('at 12:00 on 10 Jun') },
      ]);
    });
  });
});

test('an out-of-range reading starts no SOS by default', async () => {
  await sendHeartRate(130);

  expect(unreadOn(wearer)).toHaveLength(1);
  expect(sosEventsOn(wearer)).toEqual([]);
});

describe('with SOS for out-of-range readings on', () => {
  beforeEach(async () => {
    const { state, saveThresholds } = wearer.account().settings;
    const { thresholds } = state.getState();
    await saveThresholds(thresholds.map((threshold) => ({ ...threshold, triggersSos: true })));
  });

  test('the text names the reading that started the countdown, not a later one', async () => {
    await sendHeartRate(130);
    await wearer.clock.advance(5 * SECOND_MS);

    await sendHeartRate(80);
    await wearer.clock.advance(5 * SECOND_MS);

    expect(wearer.sms.opened[0]?.message).toContain('Reading: heart rate 130 bpm.');
  });

  test('a suppressed reading starts no second countdown', async () => {
    await sendHeartRate(130);
    await wearer.account().sos.cancel();
    wearer.clock.jump(5 * MINUTE_MS);

    await sendHeartRate(135);

    expect(sosEventsOn(wearer)).toMatchObject([{ state: 'cancelled' }]);
  });

  test('a heart rate of zero changes nothing', async () => {
    await sendHeartRate(70);
    wearer.clock.jump(MINUTE_MS);

    await sendHeartRate(0);

    const { readings } = wearer.account().readings.latest.getState();
    expect(readings.hr).toMatchObject({ value: 70, takenAt: NOON });
    expect(unreadOn(wearer)).toEqual([]);
    expect(sosEventsOn(wearer)).toEqual([]);
  });

  describe('a high reading stored at 09:00', () => {
    beforeEach(async () => {
      const ts = (NOON - 3 * HOUR_MS) / SECOND_MS;
      wearer.bracelet.send({ type: 'reading', metric: 'hr', value: 130, ts, stored: true });
      await wearer.settle();
    });

    test('gives a silent Alert that names its time, and no countdown', () => {
      expect(wearer.notifier.history).toMatchObject([
        { channel: 'quiet', body: 'High heart rate: 130 bpm, taken at 09:00 on 10 Jun' },
      ]);
      expect(sosEventsOn(wearer)).toEqual([]);
    });

    test('does not keep a live one from sounding and starting the countdown', async () => {
      wearer.clock.jump(MINUTE_MS);

      await sendHeartRate(135);

      expect(wearer.notifier.history).toMatchObject([{ channel: 'quiet' }, { channel: 'alerts' }]);
      expect(sosEventsOn(wearer)).toMatchObject([{ cause: 'threshold', state: 'countdown' }]);
    });
  });
});
