import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import {
  aSecondPhone,
  deleteRow,
  receive,
  receiveAt,
  settleAll,
} from '@/tests/services/sync/actions';
import {
  eachOnce,
  publishedBy,
  valuesOnScreen,
  valuesOnServer,
} from '@/tests/services/sync/holdings';
import { aWearer, phoneOf, reconnect } from '@/tests/support/phones';
import { NOON } from '@/tests/support/server/records';

async function twoPhonesAfter(...heartRates: number[]) {
  const first = await aWearer();
  await receive(first, 'hr', ...heartRates);
  await first.settle();
  return { first, second: await aSecondPhone(first) };
}

test('frames that reach both phones are stored and counted once', async () => {
  const first = await aWearer();
  const second = await aSecondPhone(first);

  await Promise.all([receive(first, 'hr', 70, 80), receive(second, 'hr', 70, 80, 90)]);
  await settleAll(first, second);

  expect(await valuesOnServer(first, 'hr')).toEqual(eachOnce(70, 80, 90));
  expect(await valuesOnScreen(first, 'hr')).toEqual(eachOnce(70, 80, 90));
  expect(await valuesOnScreen(second, 'hr')).toEqual(eachOnce(70, 80, 90));
});

test('a backlog of several batches, partly sent by the other phone, is stored once', async () => {
  const heartRates = Array.from({ length: 490 }, (_, minute) => 60 + (minute % 40));
  const first = await aWearer();
  const second = await aSecondPhone(first);
  await receive(first, 'hr', ...heartRates.slice(0, 5));
  await first.settle();
  second.network.goOffline();
  await receive(second, 'hr', ...heartRates);

  await reconnect(second);

  expect(await valuesOnServer(first, 'hr')).toEqual(eachOnce(...heartRates));
});

test('a reading deleted on one phone is not brought back by the other’s backlog', async () => {
  const first = await aWearer();
  const second = await aSecondPhone(first);
  second.network.goOffline();
  await Promise.all([receive(first, 'hr', 70, 80), receive(second, 'hr', 70, 80)]);

  await deleteRow(first, 80);
  await first.settle();
  await reconnect(second);

  expect(await valuesOnServer(first, 'hr')).toEqual(eachOnce(70));
  expect(await valuesOnScreen(second, 'hr')).toEqual(eachOnce(70));
});

test('a reading deleted on both phones is taken off the summary once', async () => {
  const { first, second } = await twoPhonesAfter(70, 80);
  first.network.goOffline();
  await deleteRow(first, 80);

  await deleteRow(second, 80);
  await second.settle();
  await reconnect(first);

  expect(await valuesOnServer(first, 'hr')).toEqual(eachOnce(70));
});

test('a deletion on the other phone, once seen, holds offline too', async () => {
  const { first, second } = await twoPhonesAfter(70, 80);
  await deleteRow(second, 80);
  await settleAll(first, second);
  expect(await valuesOnScreen(first, 'hr')).toEqual(eachOnce(70));

  first.network.goOffline();

  expect(await valuesOnScreen(first, 'hr')).toEqual(eachOnce(70));
});

test('a deletion on the other phone is noticed although an equal value has taken its place', async () => {
  const { first, second } = await twoPhonesAfter(70, 80);
  await deleteRow(second, 70);
  await receiveAt(second, NOON + 3 * MINUTE_MS, 'hr', 70);
  await second.settle();

  await receiveAt(first, NOON + 4 * MINUTE_MS, 'hr', 90);
  await first.settle();

  expect(await valuesOnScreen(first, 'hr')).toEqual(eachOnce(80, 70, 90));
});

test('a new phone carries on a counter that had restarted', async () => {
  const first = await aWearer();
  await receive(first, 'steps', 1000, 200);
  await first.settle();

  const second = await aSecondPhone(first);
  await receive(second, 'steps', 250);
  await second.settle();

  expect(await valuesOnServer(second, 'steps')).toEqual(eachOnce(1250));
});

test('an older count that goes up late does not replace a newer one', async () => {
  const first = await aWearer();
  first.network.goOffline();
  await receive(first, 'steps', 1000);
  const second = await aSecondPhone(first);
  await receive(second, 'steps', 1500);
  await second.settle();

  await reconnect(first);

  expect(await valuesOnServer(first, 'steps')).toEqual(eachOnce(1500));
  expect(await valuesOnScreen(first, 'steps')).toEqual(eachOnce(1500));
});

test('deleting on a phone without the bracelet leaves what carers know of the wearer', async () => {
  const wearer = await aWearer();
  await receive(wearer, 'hr', 70);
  await wearer.settle();
  const abroad = await phoneOf(wearer.user, { startAt: NOON + HOUR_MS, zone: 'Asia/Tokyo' });

  await deleteRow(abroad, 70);
  await abroad.settle();

  expect(await publishedBy(wearer)).toMatchObject({
    battery: 81,
    lastSyncAt: NOON + MINUTE_MS,
    utcOffsetMin: 60,
  });
});
