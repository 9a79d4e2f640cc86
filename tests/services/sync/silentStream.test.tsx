// Runs on Firestore's React Native build. Under Node a new stream would reuse the dead connection.
import { SECOND_MS } from '@/domain/time/durations';
import { aWearerOnPorts, firstOnServer } from '@/tests/services/sync/actions';
import { aFaultyRoute } from '@/tests/support/faultyRoute';
import { onServer } from '@/tests/support/phones';

test('an alert that is lost on a silent connection goes out on a new one after 15 s', async () => {
  const { proxy } = await aFaultyRoute();
  const phone = await aWearerOnPorts({ streamsPort: proxy.port });
  await phone.settle();
  proxy.goSilent();
  phone.bracelet.sendReading('hr', 130);
  await Promise.all([proxy.nextLoss(), firstOnServer(phone, 'readings')]);
  proxy.recover();
  expect(await onServer(phone, 'alerts')).toEqual([]);

  await phone.clock.advance(15 * SECOND_MS);

  expect(await firstOnServer(phone, 'alerts')).toMatchObject({ value: 130 });
});

test('an SOS in the background goes out at once, though the connection has died', async () => {
  const { proxy } = await aFaultyRoute();
  const phone = await aWearerOnPorts({ streamsPort: proxy.port });
  phone.foreground.goToBackground();
  proxy.goSilent();
  phone.bracelet.sendBattery(50);
  await proxy.nextLoss();
  proxy.recover();

  phone.bracelet.pressSos();

  expect(await firstOnServer(phone, 'sosEvents')).toMatchObject({ cause: 'bracelet' });
  // The server would wait out a countdown left running, and hold up other tests' triggers.
  await phone.account().sos.cancel();
  await phone.settle();
});
