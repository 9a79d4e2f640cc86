import { range } from 'es-toolkit/math/range';
import { disableNetwork } from 'firebase/firestore';

import { until } from '@/dev/phone/until';
import { giveAlerts, unreadOn } from '@/tests/support/family';
import { aCarerOf, aWearer, onServer, reconnect, type UserPhone } from '@/tests/support/phones';
import { eventually } from '@/tests/support/server/eventually';

let wearer: UserPhone;
let carer: UserPhone;

beforeEach(async () => {
  wearer = await aWearer();
  carer = await aCarerOf(wearer);
});

test('the background task notifies a carer whose listeners are asleep', async () => {
  carer.foreground.goToBackground();
  await disableNetwork(carer.run().clients.live);
  await giveAlerts(carer, wearer, [130]);

  await carer.run().services.background.runTask();

  expect(carer.notifier.shown()).toMatchObject([{ body: expect.stringContaining('130 bpm') }]);
});

test('an alert read offline is marked on the server later, even after a restart', async () => {
  await giveAlerts(carer, wearer, [130]);
  await until(carer.account().inbox.state, ({ unread }) => unread.length > 0);
  carer.network.goOffline();

  carer.account().inbox.markRead(unreadOn(carer));
  await carer.settle();
  await carer.restart();
  await reconnect(carer);

  expect(await onServer(carer, 'alerts')).toMatchObject([{ read: true }]);
});

test('the wearer’s own alert, read before it was uploaded, ends up read on the server', async () => {
  wearer.network.goOffline();
  wearer.bracelet.sendReading('hr', 130);
  await wearer.settle();

  wearer.account().inbox.markAllRead();
  await reconnect(wearer);

  expect(await onServer(wearer, 'alerts')).toMatchObject([{ read: true }]);
});

test('marking all read also reaches the alerts beyond the hundred that the bell counts', async () => {
  await giveAlerts(carer, wearer, range(111, 213));
  await until(carer.account().inbox.state, ({ unread }) => unread.length === 100);

  carer.account().inbox.markAllRead();

  const alerts = await eventually('all to be read', async () => {
    await carer.settle();
    const stored = await onServer(carer, 'alerts');
    return stored.every(({ read }) => read) && stored;
  });
  expect(alerts).toHaveLength(102);
});
