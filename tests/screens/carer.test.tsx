import { fireEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import { disableNetwork } from 'firebase/firestore';
import { FlatList } from 'react-native';

import { defaultSchedule } from '@/domain/schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { giveAlerts, notificationOn } from '@/tests/support/family';
import { aCarerOf, aWearer, type UserPhone } from '@/tests/support/phones';
import { admin } from '@/tests/support/server/admin';
import { eventually } from '@/tests/support/server/eventually';
import { showApp } from '@/tests/support/showApp';

describe('WeCare', () => {
  test('a declined invitation goes away', async () => {
    const wearer = await aWearer();
    const carer = await aCarerOf(wearer);
    await admin.link(wearer.user, carer.user, 'pending');
    const app = showApp(carer);

    await app.press('Decline');

    expect(await app.findByText('You follow nobody yet')).toBeOnTheScreen();
  });

  test('a half-typed invitation outlasts a look at the other section', async () => {
    const app = showApp(await aWearer());
    await app.press('WeCare', 'tab');
    await app.press('My carers', 'radio');
    await app.type('Their email', 'clara@');

    await app.press('People I follow', 'radio');
    await app.press('My carers', 'radio');

    expect(await app.findByDisplayValue('clara@')).toBeOnTheScreen();
  });

  test('a carer can stop following', async () => {
    const app = showApp(await aCarerOf(await aWearer()));
    await app.press('Walter');

    await app.press('Stop following');
    await app.press('Yes, stop following');

    expect(await app.findByText('You follow nobody yet')).toBeOnTheScreen();
  });

  describe('on the wearer’s screens a carer', () => {
    async function walterOpened() {
      const wearer = await aWearer();
      wearer.bracelet.sendReading('hr', 72);
      await wearer.settle();
      const app = showApp(await aCarerOf(wearer));
      await app.press('Walter');
      await app.findByLabelText(/^Heart rate: 72/);
      return app;
    }

    test('has no Measure now or SOS', async () => {
      const app = await walterOpened();

      expect(app.queryByText(/^(Measure now|SOS)$/)).toBeNull();
    });

    test('cannot delete a reading', async () => {
      const app = await walterOpened();

      await app.press(/^Heart rate: 72/);

      await app.findByText('12:00 on 10 Jun');
      expect(app.queryByLabelText(/^Delete/)).toBeNull();
    });

    test('can read a report, but not save it as a file', async () => {
      const app = await walterOpened();

      await app.press('See reports');

      await app.findByLabelText('Average: 72');
      expect(app.queryByText('Share report')).toBeNull();
    });
  });

  test('a carer in Los Angeles sees the wearer’s London days and times', async () => {
    const wearer = await aWearer({ startAt: Date.parse('2026-06-09T23:30+01:00') });
    wearer.bracelet.sendReading('hr', 60);
    await wearer.settle();
    wearer.clock.jump(HOUR_MS);
    wearer.bracelet.sendReading('hr', 80);
    const app = showApp(await aCarerOf(wearer, { zone: 'America/Los_Angeles' }));
    await app.press('Walter');

    await app.press(/^Heart rate: 80/);
    expect(await app.findByLabelText('Average: 80')).toBeOnTheScreen();
    expect(await app.findByText('00:30 on 10 Jun')).toBeOnTheScreen();

    await app.press('Previous period');
    expect(await app.findByLabelText('Average: 60')).toBeOnTheScreen();
  });
});

describe('90 minutes after the last reading on a 30-minute schedule', () => {
  let wearer: UserPhone;

  beforeEach(async () => {
    wearer = await aWearer();
    const schedule = defaultSchedule(wearer.user.id);
    await wearer.account().settings.saveSchedule({ ...schedule, intervalMin: 30 });
    wearer.bracelet.withhold(...schedule.metrics);
    wearer.bracelet.sendReading('hr', 72);
    await wearer.settle();
  });

  test('the carer sees "Gone quiet", though the sync time is fresh', async () => {
    const carer = await aCarerOf(wearer);
    const app = showApp(carer);
    await app.findByText('Normal');

    wearer.clock.jump(90 * MINUTE_MS);
    wearer.bracelet.sendBattery(60);
    await wearer.settle();
    carer.clock.jump(90 * MINUTE_MS);
    await carer.settle();

    expect(await app.findByText('Gone quiet')).toBeOnTheScreen();
    expect(await app.findByText('Was normal')).toBeOnTheScreen();
    expect(await app.findByText('Last synced just now')).toBeOnTheScreen();
  });

  test('with the server down, the carer is told so and still sees "Gone quiet"', async () => {
    const carer = await aCarerOf(wearer);
    const app = showApp(carer);
    await app.findByText('Normal');

    // The phone still says that it is online.
    await disableNetwork(carer.run().clients.live);
    carer.clock.jump(90 * MINUTE_MS);
    await carer.clock.advance(0);

    expect(await app.findByText(/Wristward cannot be reached/)).toBeOnTheScreen();
    expect(await app.findByText('Gone quiet')).toBeOnTheScreen();
  });
});

describe('Notifications', () => {
  let wearer: UserPhone;
  let carer: UserPhone;

  beforeEach(async () => {
    wearer = await aWearer();
    carer = await aCarerOf(wearer);
  });

  test('tapping an alert opens its metric on the day of the reading', async () => {
    wearer.bracelet.sendReading('hr', 130);
    carer.clock.jump(2 * DAY_MS);
    const app = showApp(carer);
    await app.press('Notifications, 1 unread');

    await app.press(/^Unread: High heart rate for Walter/);

    expect(await app.findByLabelText('Average: 130')).toBeOnTheScreen();
  });

  test('a notification that launches the app opens what it is about', async () => {
    wearer.bracelet.sendReading('hr', 130);
    const { id } = await notificationOn(carer, /130 bpm/);
    await carer.restart();

    await carer.notifier.press(id, 'open');

    expect(await showApp(carer).findByLabelText('Average: 130')).toBeOnTheScreen();
  });

  test('an opened alert shows as read, and leaves the bell’s count', async () => {
    await giveAlerts(carer, wearer, [130, 140]);
    const app = showApp(carer);
    await app.press('Notifications, 2 unread');

    await app.press(/^Unread: .*140 bpm/);
    await app.findByLabelText('Previous period');
    await app.press('Back');

    expect(await app.findByLabelText(/^Read: .*140 bpm/)).toBeOnTheScreen();
    await app.press('Back');
    expect(await app.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test('Mark all read works with no network', async () => {
    await giveAlerts(carer, wearer, [130, 140]);
    const app = showApp(carer);
    await app.findByLabelText('Notifications, 2 unread');
    carer.network.goOffline();
    await app.press('Notifications, 2 unread');

    await app.press('Mark all read');

    expect(await app.findAllByLabelText(/^Read:/)).toHaveLength(2);
  });

  test('opened with no network, the list still holds the alerts that the bell counts', async () => {
    await giveAlerts(carer, wearer, [130]);
    const app = showApp(carer);
    await app.findByLabelText('Notifications, 1 unread');
    carer.network.goOffline();

    await app.press('Notifications, 1 unread');

    expect(await app.findByLabelText(/^Unread: .*130 bpm/)).toBeOnTheScreen();
  });

  test('the list holds the newest 30, and gains the older ones at its end', async () => {
    await giveAlerts(carer, wearer, range(111, 143));
    const app = showApp(carer);
    await app.press('Notifications, 32 unread');
    const newest = await app.findByLabelText(/142 bpm/);
    // Without a layout the list draws only its first rows, so this counts what it was given.
    const rows = () => app.UNSAFE_getByType(FlatList).props.data;
    expect(rows()).toHaveLength(30);

    fireEvent(newest, 'endReached');

    await eventually('the next page', async () => rows().length > 30);
    expect(rows()).toHaveLength(32);
  });
});
