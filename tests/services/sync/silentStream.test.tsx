// Runs on Firestore's React Native build. Under Node a new stream would reuse the dead connection.
import { SECOND_MS } from '@/domain/time/durations';
import { aFaultyRoute, receive } from '@/tests/services/sync/steps';
import { aWearer, onServer } from '@/tests/support/phones';
import { eventually } from '@/tests/support/server/eventually';

test('an alert that is lost on a silent connection goes out again on a new one', async () => {
  const { proxy, server } = await aFaultyRoute();
  const phone = await aWearer({ server });
  await phone.settle();
  proxy.goSilent();
  // With an upload already stuck, the alert is the only thing that the second reading sends.
  await Promise.all([proxy.nextLoss(), receive(phone, 'hr', 70)]);
  phone.bracelet.sendReading('spo2', 85);
  await proxy.nextLoss();
  proxy.recover();

  await phone.clock.advance(15 * SECOND_MS);

  await eventually('the alert', async () => (await onServer(phone, 'alerts')).length > 0);
  expect(await onServer(phone, 'alerts')).toMatchObject([{ metric: 'spo2', value: 85 }]);
});
