import { until } from '@/dev/phone/until';
import { paths } from '@/domain/paths';
import { ANN, textOnDisk, unreadOn } from '@/tests/support/family';
import { aWearer, onServer, phoneOf, type UserPhone } from '@/tests/support/phones';
import { admin } from '@/tests/support/server/admin';
import { eventually } from '@/tests/support/server/eventually';
import { loginExists } from '@/tests/support/server/logins';

let wearer: UserPhone;

beforeEach(async () => {
  wearer = await aWearer();
  await wearer.account().settings.saveContact(ANN);
  wearer.bracelet.sendReading('spo2', 97);
  await wearer.settle();
});

async function measureHighOffline() {
  wearer.network.goOffline();
  wearer.bracelet.sendReading('hr', 130);
  await wearer.settle();
}

async function valuesOnServer() {
  return (await onServer(wearer, 'readings')).map(({ value }) => value).sort((a, b) => a - b);
}

describe('signing out', () => {
  test('leaves nothing of the account on the phone once all is uploaded', async () => {
    await wearer.run().session.signOut();

    expect(textOnDisk(wearer)).not.toContain(wearer.user.id);
  });

  test('lets go of the bracelet', async () => {
    await wearer.run().session.signOut();
    await wearer.clock.advance(0);

    expect(wearer.bracelet.isConnected()).toBe(false);
  });

  test('while sign-in is still being restored does not open the account again', async () => {
    await wearer.restart();

    await wearer.run().session.signOut();
    await wearer.run().session.account();

    expect(wearer.notifier.history).toEqual([]);
    expect(textOnDisk(wearer)).not.toContain(wearer.user.id);
  });
});

describe('after signing out with a high reading unsent', () => {
  beforeEach(async () => {
    await measureHighOffline();
    await wearer.run().session.signOut();
    wearer.network.goOnline();
  });

  test('the phone keeps only what is unsent', () => {
    expect(textOnDisk(wearer)).toContain('130 bpm');
    expect(textOnDisk(wearer)).not.toMatch(/"spo2"|"Ann"|"Walter"/);
  });

  test('its notification is gone', () => {
    expect(wearer.notifier.shown()).toEqual([]);
  });

  test('the same account’s return uploads it', async () => {
    await wearer.signIn(wearer.user);
    await wearer.settle();

    expect(await valuesOnServer()).toEqual([97, 130]);
    expect(await onServer(wearer, 'alerts')).toHaveLength(1);
  });

  test('a second account sees nothing of the first’s', async () => {
    await wearer.signIn(await admin.createAccount({ name: 'Wanda' }));

    const { readings, settings } = wearer.account();
    expect(readings.latest.getState().readings).toEqual({});
    expect(readings.daysWithReadings()).toEqual([]);
    expect(settings.state.getState()).toMatchObject({ contacts: [], device: undefined });
    expect(unreadOn(wearer)).toEqual([]);
  });

  test('a second account uploads nothing of the first’s', async () => {
    const wanda = await admin.createAccount({ name: 'Wanda' });

    await wearer.signIn(wanda);
    await wearer.settle();

    expect(await admin.list(paths.readings(wanda.id))).toEqual([]);
    expect(await admin.list(paths.alerts(wanda.id))).toEqual([]);
    expect(await valuesOnServer()).toEqual([97]);
  });
});

describe('after an involuntary sign-out', () => {
  beforeEach(async () => {
    await measureHighOffline();
    const { services, session } = wearer.run();
    await services.backend.auth.signOut();
    await until(session.state, ({ status }) => status === 'signedOut');
    await session.account();
    wearer.network.goOnline();
  });

  test('nothing is lost', async () => {
    await wearer.restart();
    await wearer.signIn(wearer.user);
    await wearer.settle();

    expect(await valuesOnServer()).toEqual([97, 130]);
    expect(await onServer(wearer, 'alerts')).toHaveLength(1);
  });

  test('a notification says so until the wearer signs in again', async () => {
    expect(wearer.notifier.shown()).toMatchObject([{ title: 'You were signed out' }]);

    await wearer.signIn(wearer.user);

    expect(wearer.notifier.shown()).toEqual([]);
  });
});

describe('deleting the account', () => {
  test('clears it from the phone', async () => {
    await wearer.run().session.deleteAccount();
    await wearer.restart();

    expect(textOnDisk(wearer)).not.toContain(wearer.user.id);
  });

  test('fails offline, and leaves the wearer signed in with his data', async () => {
    wearer.network.goOffline();

    await expect(wearer.run().session.deleteAccount()).rejects.toThrow('cannot be reached');

    expect(wearer.account().settings.state.getState().contacts).toMatchObject([ANN]);
  });

  test('leaves a second phone able to write nothing', async () => {
    await (await phoneOf(wearer.user)).run().session.deleteAccount();
    await eventually('the deletion', async () => !(await loginExists(wearer.user.email)));

    wearer.bracelet.sendReading('hr', 130);
    wearer.account().sos.startManually();
    await wearer.account().settings.saveProfile({ units: 'miles' });
    await wearer.settle();

    expect(await onServer(wearer, 'readings')).toEqual([]);
    expect(await onServer(wearer, 'alerts')).toEqual([]);
    expect(await onServer(wearer, 'sosEvents')).toEqual([]);
    expect(await admin.read(`${paths.users}/${wearer.user.id}`)).toBeUndefined();
  });
});
