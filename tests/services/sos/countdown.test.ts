import { until } from '@/dev/phone/until';
import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';
import { ANN, callForHelp, sosEventsOn } from '@/tests/support/family';
import { aWearer, onServer, phoneOf, type UserPhone } from '@/tests/support/phones';
import { eventually } from '@/tests/support/server/eventually';

let wearer: UserPhone;

beforeEach(async () => {
  wearer = await aWearer();
  await wearer.account().settings.saveContact(ANN);
});

describe('with no network', () => {
  beforeEach(() => wearer.network.goOffline());

  test('the countdown gives one haptic each second', async () => {
    const feltBySecond = [];
    wearer.account().sos.startManually();

    for (let second = 0; second <= 10; second += 1) {
      feltBySecond.push(wearer.haptics.felt.length);
      await wearer.clock.advance(SECOND_MS);
    }

    expect(feltBySecond).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 10]);
  });

  test('the composer stays shut until the full ten seconds have passed', async () => {
    wearer.account().sos.startManually();

    await wearer.clock.advance(10 * SECOND_MS - 1);

    expect(wearer.sms.opened).toEqual([]);
  });

  test('a second press joins the running countdown and does not put it back', async () => {
    wearer.account().sos.startManually();
    await wearer.clock.advance(6 * SECOND_MS);

    wearer.bracelet.pressSos();
    await wearer.clock.advance(4 * SECOND_MS);

    expect(sosEventsOn(wearer)).toMatchObject([{ cause: 'manual', state: 'sent' }]);
  });

  test('a restart carries the countdown on to its first deadline', async () => {
    wearer.account().sos.startManually();
    await wearer.clock.advance(6 * SECOND_MS);

    await wearer.restart();
    await wearer.clock.advance(4 * SECOND_MS);

    expect(wearer.sms.opened).toHaveLength(1);
  });

  test('a clock set back two hours does not hold the countdown up', async () => {
    wearer.account().sos.startManually();
    const setBack = wearer.clock.now() - 2 * HOUR_MS;

    // Only the time of day changes: a phone's timers run on regardless.
    jest.spyOn(wearer.clock, 'now').mockReturnValue(setBack);
    await wearer.clock.advance(10 * SECOND_MS);

    expect(wearer.sms.opened).toHaveLength(1);
  });

  describe('in the background', () => {
    beforeEach(() => {
      wearer.foreground.goToBackground();
      wearer.bracelet.pressSos();
    });

    test('the countdown posts an urgent notification with Cancel', () => {
      expect(wearer.notifier.shown()).toMatchObject([{ channel: 'sos', cancellable: true }]);
    });

    test('the notification’s Cancel ends the countdown', async () => {
      void wearer.notifier.press('sos', 'cancel');
      await wearer.clock.advance(10 * SECOND_MS);

      expect(sosEventsOn(wearer)).toMatchObject([{ state: 'cancelled' }]);
      expect(wearer.notifier.shown()).toEqual([]);
    });

    test('the composer opens once, when the app is next in front', async () => {
      await wearer.clock.advance(10 * SECOND_MS);

      wearer.foreground.comeToFront();
      await wearer.settle();

      expect(wearer.sms.opened).toMatchObject([{ phones: [ANN.phone] }]);
    });

    test('a press while the first text still waits is a new call for help', async () => {
      await wearer.clock.advance(12 * SECOND_MS);

      wearer.bracelet.pressSos();

      expect(sosEventsOn(wearer)).toMatchObject([{ state: 'failed' }, { state: 'countdown' }]);
    });

    test('the text still waits if the app is in front for only an instant', async () => {
      await wearer.clock.advance(10 * SECOND_MS);
      wearer.foreground.comeToFront();
      wearer.foreground.goToBackground();
      await wearer.settle();

      wearer.foreground.comeToFront();
      await wearer.settle();

      expect(wearer.sms.opened).toHaveLength(1);
    });
  });
});

test('a background task that hears a press lasts until the raised SOS is on the server', async () => {
  wearer.foreground.goToBackground();
  await wearer.restart();
  await wearer.settle();
  wearer.bracelet.pressSos();

  const endedByThePhone = wearer.run().services.background.runTask().then(wearer.kill);
  await eventually('the task to let go', async () => !wearer.bracelet.isConnected());
  await wearer.clock.advance(10 * SECOND_MS);
  await endedByThePhone;

  expect(await onServer(wearer, 'sosEvents')).toMatchObject([{ raisedAt: wearer.clock.now() }]);
});

test('a second phone does not run the first’s countdown', async () => {
  const second = await phoneOf(wearer.user);
  wearer.foreground.goToBackground();
  await callForHelp(wearer);
  await until(second.account().sos.events, () => sosEventsOn(second).length > 0);

  await second.account().wake();
  await second.clock.advance(10 * SECOND_MS);

  expect(second.haptics.felt).toEqual([]);
  expect(second.sms.opened).toEqual([]);
});
