import { range } from 'es-toolkit/math/range';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import {
  aWearerOnPorts,
  deleteRow,
  firstOnServer,
  receive,
  receiveAt,
  reopen,
  unsentCount,
  warningsOn,
} from '@/tests/services/sync/actions';
import {
  eachOnce,
  heldOnScreen,
  publishedBy,
  valuesOnScreen,
  valuesOnServer,
} from '@/tests/services/sync/holdings';
import { aFaultyRoute } from '@/tests/support/faultyRoute';
import { aWearer, onServer, reconnect, type UserPhone } from '@/tests/support/phones';
import { eventually } from '@/tests/support/server/eventually';
import { aReading, NOON } from '@/tests/support/server/records';

describe('offline', () => {
  test('readings are shown at once and outlast a restart', async () => {
    const phone = await aWearer();
    phone.network.goOffline();

    await receive(phone, 'hr', 70, 80);
    await reopen(phone);

    expect(await valuesOnScreen(phone, 'hr')).toEqual(eachOnce(70, 80));
    expect(await onServer(phone, 'readings')).toEqual([]);
  });

  test('readings go up by themselves when the network returns', async () => {
    const phone = await aWearer();
    phone.network.goOffline();
    await receive(phone, 'hr', 70, 70, 130);

    phone.network.goOnline();
    await eventually('the upload', async () => (await unsentCount(phone)) === 0);

    expect(await valuesOnServer(phone, 'hr')).toEqual(eachOnce(70, 70, 130));
    expect(await onServer(phone, 'days')).toMatchObject([
      { day: '2026-06-10', tallies: { hr: { values: { 70: 2, 130: 1 }, outOfRange: 1 } } },
    ]);
  });

  test('the time of a sync is noted on the reading, the device and what carers follow', async () => {
    const phone = await aWearer();
    phone.network.goOffline();
    await receiveAt(phone, NOON, 'hr', 70);
    await phone.clock.advance(HOUR_MS);

    await reconnect(phone);
    await phone.settle();

    const syncedAt = NOON + HOUR_MS;
    expect(await onServer(phone, 'readings')).toMatchObject([{ takenAt: NOON, syncedAt }]);
    expect((await heldOnScreen(phone)).readings).toMatchObject([{ syncedAt }]);
    expect(await onServer(phone, 'devices')).toMatchObject([{ lastSyncAt: syncedAt }]);
    expect(await publishedBy(phone)).toMatchObject({ lastSyncAt: syncedAt });
  });
});

test('a backlog that timed out goes up in small batches, for a slow line', async () => {
  const { proxy } = await aFaultyRoute();
  const phone = await aWearerOnPorts({ readingsPort: proxy.port });
  phone.network.goOffline();
  await receive(phone, 'hr', ...range(60, 100));
  proxy.goSilent();
  phone.network.goOnline();
  await proxy.nextLoss();
  proxy.recover();

  await phone.clock.advance(15 * SECOND_MS);
  await phone.settle();

  expect(await onServer(phone, 'readings')).toHaveLength(40);
  expect(await onServer(phone, 'days')).toMatchObject([{ revision: 2 }]);
});

describe('a lost acknowledgement', () => {
  async function aWearerUnawareOfUpload(value: number) {
    const { proxy, server } = await aFaultyRoute();
    const phone = await aWearer({ server });
    proxy.loseReplies();
    await receive(phone, 'hr', value);
    await firstOnServer(phone, 'readings');
    phone.network.goOffline();
    proxy.recover();
    proxy.hangUp();
    await phone.clock.advance(15 * SECOND_MS);
    return phone;
  }

  test('counts nothing twice, and loses nothing that is sent along with the repeat', async () => {
    const phone = await aWearerUnawareOfUpload(70);

    await receive(phone, 'hr', 80);
    await reconnect(phone);

    expect(await valuesOnServer(phone, 'hr')).toEqual(eachOnce(70, 80));
    expect(await valuesOnScreen(phone, 'hr')).toEqual(eachOnce(70, 80));
  });

  test('does not keep the reading from being deleted', async () => {
    const phone = await aWearerUnawareOfUpload(70);

    await deleteRow(phone, 70);
    await reconnect(phone);

    expect(await valuesOnServer(phone, 'hr')).toEqual(eachOnce());
  });
});

describe('a connection that goes silent', () => {
  test('is given up after 15 s, and the upload is tried again 2 s later', async () => {
    const { proxy, phone } = await aWearerWithStuckUpload();
    proxy.recover();

    await phone.clock.advance(17 * SECOND_MS);

    expect(await firstOnServer(phone, 'readings')).toMatchObject({
      syncedAt: NOON + 17 * SECOND_MS,
    });
  });

  test('is left twice as long after a second failure', async () => {
    const { proxy, phone } = await aWearerWithStuckUpload();
    await Promise.all([proxy.nextLoss(), phone.clock.advance(17 * SECOND_MS)]);
    proxy.recover();

    await phone.clock.advance(25 * SECOND_MS);

    expect(await firstOnServer(phone, 'readings')).toMatchObject({
      syncedAt: NOON + (15 + 2 + 15 + 4) * SECOND_MS,
    });
  });

  test('holds up no alert behind the readings that are stuck on it', async () => {
    const { phone } = await aWearerWithStuckUpload();

    await receiveAt(phone, NOON + SECOND_MS, 'hr', 130);

    expect(await firstOnServer(phone, 'alerts')).toMatchObject({ value: 130 });
    expect(await onServer(phone, 'readings')).toEqual([]);
  });

  async function aWearerWithStuckUpload() {
    const { proxy } = await aFaultyRoute();
    const phone = await aWearerOnPorts({ readingsPort: proxy.port });
    proxy.goSilent();
    await Promise.all([proxy.nextLoss(), receiveAt(phone, NOON, 'hr', 70)]);
    return { proxy, phone };
  }
});

describe('a reading that the rules refuse', () => {
  async function aWearerWithRefusedReading() {
    const phone = await aWearer();
    phone.network.goOffline();
    await receive(phone, 'hr', 70, 71);
    const refused = aReading(phone.user.id, { value: 999, takenAt: NOON + 10 * MINUTE_MS });
    await phone.account().readings.add([refused]);
    await receive(phone, 'hr', 72);
    await reconnect(phone);
    return phone;
  }

  test('blocks none of the others', async () => {
    const phone = await aWearerWithRefusedReading();

    expect(await valuesOnServer(phone, 'hr')).toEqual(eachOnce(70, 71, 72));
    expect(await valuesOnScreen(phone, 'hr')).toEqual(eachOnce(70, 71, 72));
  });

  test('is set aside, and the wearer is told', async () => {
    const phone = await aWearerWithRefusedReading();

    const setAside = [...phone.disk].filter(([key]) => key.includes('/setAside/'));
    expect(setAside).toEqual([[expect.any(String), expect.stringContaining('"value":999')]]);
    expect(warningsOn(phone)).toEqual(['setAside']);
  });
});

describe('old days', () => {
  async function shownOfflineAfter(phone: UserPhone, dayCount: number) {
    phone.clock.jump(dayCount * DAY_MS);
    await receive(phone, 'spo2', 97);
    await reconnect(phone);
    await phone.settle();
    phone.network.goOffline();
    return valuesOnScreen(phone, 'hr');
  }

  test('keep their synced rows for eight days, and after that their summary', async () => {
    const phone = await aWearer();
    await receive(phone, 'hr', 70);
    await phone.settle();

    expect(await shownOfflineAfter(phone, 8)).toEqual(eachOnce(70));
    expect(await shownOfflineAfter(phone, 1)).toEqual({ ...eachOnce(70), rows: [] });
  });

  test('keep unsent readings however long the outage', async () => {
    const phone = await aWearer();
    phone.network.goOffline();
    await receive(phone, 'hr', 70);

    await shownOfflineAfter(phone, 30);

    expect(await valuesOnServer(phone, 'hr')).toEqual(eachOnce(70));
  });
});
