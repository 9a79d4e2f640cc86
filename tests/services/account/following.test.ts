import { until } from '@/dev/phone/until';
import { startProxy } from '@/dev/proxy';
import { aCarerOf, aWearer, TEST_SERVER } from '@/tests/support/phones';
import { admin } from '@/tests/support/server/admin';

test('a carer whose server goes down is cut off, and keeps the last readings', async () => {
  const wearer = await aWearer();
  wearer.bracelet.sendReading('hr', 72);
  await wearer.settle();
  const firestore = await startProxy({ targetPort: TEST_SERVER.firestorePort, roundTripMs: 0 });
  const server = { ...TEST_SERVER, firestorePort: firestore.port };
  const { following } = (await aCarerOf(wearer, { server })).account();

  await until(following, ({ latest }) => wearer.user.id in latest).finally(firestore.close);

  await until(following, ({ isCutOff }) => isCutOff);
  expect(following.getState().latest[wearer.user.id]?.readings.hr?.value).toBe(72);
});

test('a carer of two who is revoked by one keeps only the other’s readings', async () => {
  const [first, second] = await Promise.all([aWearer(), aWearer()]);
  const carer = await aCarerOf(first);
  await admin.link(second.user, carer.user);
  const { following } = carer.account();
  await until(following, ({ latest }) => Object.keys(latest).length === 2);

  await admin.link(first.user, carer.user, 'revoked');

  await until(following, ({ links }) => links?.length === 1);
  expect(Object.keys(following.getState().latest)).toEqual([second.user.id]);
});
