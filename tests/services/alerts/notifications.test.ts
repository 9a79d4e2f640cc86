import { until } from '@/dev/phone/until';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { notificationOn, textOnDisk, unreadOn } from '@/tests/support/family';
import { aCarerOf, aWearer, reconnect, type UserPhone } from '@/tests/support/phones';
import { admin } from '@/tests/support/server/admin';

function bodiesShownOn(phone: UserPhone) {
  return phone.notifier.history.map(({ body }) => body);
}

describe('an offline wearer', () => {
  let wearer: UserPhone;

  beforeEach(async () => {
    wearer = await aWearer();
    wearer.network.goOffline();
    wearer.bracelet.sendReading('hr', 130);
    await wearer.settle();
  });

  test('is notified of his own out-of-range reading', () => {
    expect(wearer.notifier.shown()).toMatchObject([
      { channel: 'alerts', body: 'High heart rate: 130 bpm' },
    ]);
  });

  test('is not notified again when the Alert comes back from the server', async () => {
    await reconnect(wearer);

    await wearer.run().services.background.runTask();

    expect(wearer.notifier.history).toHaveLength(1);
  });

  test('has the next Alert suppressed for 15 minutes, across a restart', async () => {
    await wearer.restart();

    for (const bpm of [131, 132, 133]) {
      wearer.clock.jump(5 * MINUTE_MS);
      wearer.bracelet.sendReading('hr', bpm);
      await wearer.settle();
    }

    expect(unreadOn(wearer)).toMatchObject([{ value: 133 }, { value: 130 }]);
  });
});

describe('a carer', () => {
  let wearer: UserPhone;
  let carer: UserPhone;

  beforeEach(async () => {
    wearer = await aWearer({ startAt: Date.now() });
    carer = await aCarerOf(wearer);
  });

  function hearOfHighHeartRate() {
    wearer.bracelet.sendReading('hr', 130);
    return notificationOn(carer, /130 bpm/);
  }

  test('is notified of an Alert once, also across a restart', async () => {
    await hearOfHighHeartRate();

    await carer.restart();
    wearer.bracelet.sendReading('spo2', 85);
    await notificationOn(carer, /85 %/);

    expect(carer.notifier.history).toMatchObject([
      { channel: 'alerts', body: 'High heart rate for Walter: 130 bpm' },
      { channel: 'alerts', body: 'Low blood oxygen for Walter: 85 %' },
    ]);
  });

  test('whose phone hears of an Alert hours later is told its age', async () => {
    carer.clock.jump(3 * HOUR_MS);

    const { body } = await hearOfHighHeartRate();

    expect(body).toBe('High heart rate for Walter: 130 bpm, 3 h ago');
  });

  test('loses the notification on reading its Alert', async () => {
    await hearOfHighHeartRate();

    carer.account().inbox.markAllRead();

    expect(carer.notifier.shown()).toEqual([]);
  });

  test('who presses a notification read elsewhere does not thereby open the next', async () => {
    const notification = await hearOfHighHeartRate();
    carer.account().inbox.markAllRead();
    await carer.notifier.show(notification);
    await carer.notifier.press(notification.id, 'open');

    await wearer.settle();
    wearer.clock.jump(15 * MINUTE_MS);
    wearer.bracelet.sendReading('hr', 140);
    await notificationOn(carer, /140 bpm/);

    expect(carer.account().notifications.pressed.getState()).toBeUndefined();
  });

  test('who is revoked loses the wearer’s alerts and notifications', async () => {
    await hearOfHighHeartRate();

    await admin.link(wearer.user, carer.user, 'revoked');
    await until(carer.account().following, ({ links }) => links?.length === 0);
    await carer.settle();

    expect(unreadOn(carer)).toEqual([]);
    expect(carer.notifier.shown()).toEqual([]);
  });

  test('who is revoked while her app is closed loses the notifications when it starts', async () => {
    await hearOfHighHeartRate();
    await carer.kill();

    await wearer.run().services.backend.call('revokeCarer', { email: carer.user.email });
    await carer.restart();
    await until(carer.account().following, ({ links }) => links !== undefined);
    await carer.settle();

    expect(carer.notifier.shown()).toEqual([]);
  });

  test('has nothing of the wearer on her disk', async () => {
    await hearOfHighHeartRate();
    await until(carer.account().following, ({ latest }) => !!latest[wearer.user.id]?.readings.hr);
    await carer.settle();

    expect(textOnDisk(carer)).toContain('Clara');
    expect(textOnDisk(carer)).not.toMatch(new RegExp(`Walter|bpm|${wearer.user.id}`));
  });

  test('who also wears a bracelet is notified about each of them', async () => {
    await carer.pair();

    carer.bracelet.sendReading('hr', 140);
    await hearOfHighHeartRate();

    expect(carer.notifier.shown()).toHaveLength(2);
    expect(bodiesShownOn(carer)).toEqual([
      'High heart rate: 140 bpm',
      'High heart rate for Walter: 130 bpm',
    ]);
  });
});

test('an Alert uploaded an hour late reaches the carer without a sound', async () => {
  const wearer = await aWearer({ startAt: Date.now() - HOUR_MS });
  const carer = await aCarerOf(wearer, { startAt: Date.now() });

  wearer.bracelet.sendReading('hr', 130);

  expect(await notificationOn(carer, /130 bpm, taken at/)).toMatchObject({ channel: 'quiet' });
});
