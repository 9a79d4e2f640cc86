import { defaultSchedule } from '@/domain/schedule';
import { DAY_MS, SECOND_MS } from '@/domain/time/durations';
import {
  deleteRow,
  receive,
  receiveAt,
  reopen,
  signInAgain,
  unsentCount,
  warningsOn,
} from '@/tests/services/sync/actions';
import { eachOnce, valuesOnScreen, valuesOnServer } from '@/tests/services/sync/holdings';
import { aWearer, onServer, reconnect, type UserPhone } from '@/tests/support/phones';
import { eventually } from '@/tests/support/server/eventually';
import { NOON } from '@/tests/support/server/records';

function setFull(phone: UserPhone, isFull: boolean) {
  phone.run().services.storage.setFull(isFull);
}

test('unsent readings and deletions go up when a wearer who signed out is back', async () => {
  const phone = await aWearer();
  await receive(phone, 'hr', 60, 70);
  await phone.settle();
  phone.network.goOffline();
  await receive(phone, 'hr', 80);
  await deleteRow(phone, 60);
  await phone.run().session.signOut();

  await signInAgain(phone);
  await phone.settle();

  expect(await valuesOnServer(phone, 'hr')).toEqual(eachOnce(70, 80));
  expect(await valuesOnScreen(phone, 'hr')).toEqual(eachOnce(70, 80));
});

describe('with storage full', () => {
  test('the wearer is told, until there is room again', async () => {
    const phone = await aWearer();
    phone.network.goOffline();

    setFull(phone, true);
    await receive(phone, 'hr', 70);
    expect(warningsOn(phone)).toEqual(['storageFull']);

    setFull(phone, false);
    await receive(phone, 'hr', 80);
    expect(warningsOn(phone)).toEqual([]);
  });

  test('an alert still rings and goes out, with its reading', async () => {
    const phone = await aWearer();
    setFull(phone, true);

    await receive(phone, 'hr', 130);
    await phone.settle();

    expect(phone.notifier.shown()).toMatchObject([{ body: expect.stringContaining('130') }]);
    expect(await onServer(phone, 'alerts')).toMatchObject([{ value: 130 }]);
    expect(await valuesOnServer(phone, 'hr')).toEqual(eachOnce(130));
  });

  test('nothing taken offline is lost once there is room', async () => {
    const phone = await aWearer();
    phone.network.goOffline();
    setFull(phone, true);
    await receive(phone, 'hr', 70, 130);

    setFull(phone, false);
    await phone.clock.advance(10 * SECOND_MS);
    await reopen(phone);
    await reconnect(phone);

    expect(await valuesOnServer(phone, 'hr')).toEqual(eachOnce(70, 130));
    expect(await onServer(phone, 'alerts')).toHaveLength(1);
  });
});

describe('an unreadable stored value', () => {
  /** Offline, with readings from yesterday and today, an alert and a schedule still to send. */
  async function aWearerWithEverythingQueued() {
    const phone = await aWearer();
    phone.network.goOffline();
    await receiveAt(phone, NOON - DAY_MS, 'hr', 70);
    await receive(phone, 'hr', 130);
    const schedule = { ...defaultSchedule(phone.user.id), enabled: false, quietEnd: '08:00' };
    await phone.account().settings.saveSchedule(schedule);
    return phone;
  }

  const everything = { heartRates: [70, 130], alertCount: 1, quietEnd: '08:00' };

  test.each<[name: string, lost: object]>([
    ['day/2026-06-09', { heartRates: [130] }],
    ['day/2026-06-10', { heartRates: [70] }],
    ['alerts', { alertCount: 0 }],
    ['schedules', { quietEnd: '07:00' }],
    ...[
      'days',
      'latest',
      'profile',
      'devices',
      'thresholds',
      'sosContacts',
      'sosEvents',
      'caughtUp',
      'historyThrough',
      'lastRunAt',
      'batteryWarned',
      'notified',
      'readMarks',
      'setAsideSeen',
    ].map((name): [string, object] => [name, {}]),
  ])('at %s is set aside and reported, and takes nothing else with it', async (name, lost) => {
    const phone = await aWearerWithEverythingQueued();
    await phone.kill();
    phone.disk.set(`account/${phone.user.id}/${name}`, '{"format":1,"val');

    await reopen(phone);
    await reconnect(phone);
    await eventually('the upload', async () => (await unsentCount(phone)) === 0);

    const setAside = [...phone.disk].filter(([key]) => key.includes('/setAside/'));
    expect(setAside).toEqual([[expect.stringContaining(name), '{"format":1,"val']]);
    expect(warningsOn(phone)).toEqual(['setAside']);
    expect(phone.bracelet.isConnected()).toBe(true);
    expect({
      heartRates: (await valuesOnServer(phone, 'hr')).counted,
      alertCount: (await onServer(phone, 'alerts')).length,
      quietEnd: (await onServer(phone, 'schedules'))[0]?.quietEnd,
    }).toEqual({ ...everything, ...lost });
  });

  test.each(['phone/id', 'phone/login'])('at %s loses no reading', async (key) => {
    const phone = await aWearerWithEverythingQueued();
    await phone.kill();
    phone.disk.set(key, '{"format":1,"val');

    await reopen(phone);
    await reconnect(phone);

    expect(await valuesOnServer(phone, 'hr')).toEqual(eachOnce(70, 130));
  });
});
