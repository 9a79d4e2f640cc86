import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { MINUTE_MS } from '@/domain/time/durations';
import { fanOutSos } from '@/functions/src/alerts/sos';
import { clock, server } from '@/tests/functions/testServer';
import { timesTold } from '@/tests/services/sos/timesTold';
import { notificationOn, sosEventsOn } from '@/tests/support/family';
import { aCarerOf, aWearer } from '@/tests/support/phones';
import { PROJECT_ID } from '@/tests/support/server/emulators';

const db = getFirestore(initializeApp({ projectId: PROJECT_ID }));

afterAll(() => db.terminate());

test('a carer is told exactly once when the app is killed during the countdown', async () => {
  const wearer = await aWearer();
  const carer = await aCarerOf(wearer);
  wearer.account().sos.startManually();
  await wearer.settle();

  await wearer.kill();
  // The trigger's own logic, on a clock whose 30 s wait takes no time.
  clock.now = Date.now();
  for (const { id } of sosEventsOn(wearer)) await fanOutSos({ ...server, db }, wearer.user.id, id);
  await notificationOn(carer, /Walter needs help/);
  wearer.clock.jump(MINUTE_MS);
  await wearer.restart();

  expect(await timesTold(carer, wearer)).toBe(1);
});
