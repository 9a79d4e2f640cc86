import { MINUTE_MS } from '@/domain/time/durations';
import { cutShort, deleteRow, receive, reopen } from '@/tests/services/sync/actions';
import { eachOnce, valuesOnScreen, valuesOnServer } from '@/tests/services/sync/holdings';
import { aWearer, onServer, reconnect, type UserPhone } from '@/tests/support/phones';

type Step = (phone: UserPhone) => Promise<void>;

/** A heart rate of 60 and 500 steps are on the server already. */
async function aWearerGoneOffline() {
  const phone = await aWearer();
  phone.bracelet.sendReading('hr', 60);
  phone.bracelet.sendReading('steps', 500);
  await phone.settle();
  phone.network.goOffline();
  return phone;
}

/** A reopened phone for each storage write of `act` before which the app can be killed. */
async function* killedDuring(act: Step, prepare?: Step) {
  for (let writeCount = 0; ; writeCount += 1) {
    const phone = await aWearerGoneOffline();
    await prepare?.(phone);
    if (!(await cutShort(phone, writeCount, () => act(phone)))) {
      expect(writeCount).toBeGreaterThan(1);
      return;
    }
    await reopen(phone);
    yield phone;
  }
}

test('a save that is cut short leaves one reading and one alert once history has come', async () => {
  async function saveHighReading(phone: UserPhone) {
    const frame = { type: 'reading', metric: 'hr', value: 130 } as const;
    await phone.clock.advance(MINUTE_MS);
    phone.bracelet.keep(frame);
    phone.bracelet.send(frame);
    await phone.settle();
  }

  for await (const phone of killedDuring(saveHighReading)) {
    await phone.settle();
    expect(await valuesOnScreen(phone, 'hr')).toEqual(eachOnce(60, 130));

    await reconnect(phone);
    expect(await valuesOnServer(phone, 'hr')).toEqual(eachOnce(60, 130));
    expect(await onServer(phone, 'alerts')).toHaveLength(1);
  }
});

test('a deletion that is cut short happens wholly or not at all', async () => {
  for await (const phone of killedDuring((phone) => deleteRow(phone, 500))) {
    const shown = await valuesOnScreen(phone, 'steps');
    await reconnect(phone);

    const stored = [await valuesOnServer(phone, 'steps'), await valuesOnServer(phone, 'distance')];
    expect([
      [eachOnce(500), eachOnce(500), eachOnce(0.375)],
      [eachOnce(), eachOnce(), eachOnce()],
    ]).toContainEqual([shown, ...stored]);
  }
});

test('a sync that is cut short is finished after the restart, and counts nothing twice', async () => {
  async function addAndDelete(phone: UserPhone) {
    await receive(phone, 'hr', 70);
    await deleteRow(phone, 60);
  }

  for await (const phone of killedDuring(reconnect, addAndDelete)) {
    await phone.settle();

    expect(await valuesOnServer(phone, 'hr')).toEqual(eachOnce(70));
    expect(await valuesOnScreen(phone, 'hr')).toEqual(eachOnce(70));
  }
});

test('a sign-out that is cut short loses nothing unsent', async () => {
  const signOut: Step = (phone) => phone.run().session.signOut();

  for await (const phone of killedDuring(signOut, (phone) => receive(phone, 'hr', 130))) {
    await phone.settle();

    expect(await valuesOnServer(phone, 'hr')).toEqual(eachOnce(60, 130));
    expect(await onServer(phone, 'alerts')).toHaveLength(1);
  }
});
