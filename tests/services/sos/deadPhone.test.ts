import { SECOND_MS } from '@/domain/time/durations';
import { timesTold } from '@/tests/services/sos/timesTold';
import { notificationOn } from '@/tests/support/family';
import { aCarerOf, aWearer } from '@/tests/support/phones';

// In a file of its own, because it sits through the server's real 30 s wait.
test('a carer is told exactly once when the app is killed during the countdown', async () => {
  const wearer = await aWearer();
  const carer = await aCarerOf(wearer);
  wearer.account().sos.startManually();
  await wearer.settle();

  await wearer.kill();
  await notificationOn(carer, /Walter needs help/);
  wearer.clock.jump(60 * SECOND_MS);
  await wearer.restart();

  expect(await timesTold(carer, wearer)).toBe(1);
}, 90_000);
