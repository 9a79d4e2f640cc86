// The two files are what the first release stored for one wearer. Every later release has to
// open them as they are: migrate the data in the app, and never edit them.
import { readFileSync } from 'node:fs';

import { until } from '@/dev/phone/until';
import { MINUTE_MS } from '@/domain/time/durations';
import { receiveAt, reopen, unsentCount, warningsOn } from '@/tests/services/sync/actions';
import { eachOnce, valuesOnScreen } from '@/tests/services/sync/holdings';
import { phoneOf, type UserPhone } from '@/tests/support/phones';
import { admin } from '@/tests/support/server/admin';
import { post } from '@/tests/support/server/emulatorApi';
import { EMULATORS, PROJECT_ID, urlOf } from '@/tests/support/server/emulators';
import { loginExists } from '@/tests/support/server/logins';
import { NOON } from '@/tests/support/server/records';

const WALTER = {
  id: 'walter1',
  name: 'Walter',
  email: 'walter1@example.com',
  password: 'correct horse',
  isProven: true,
};

/** Each line is a storage key or a document's path, and what it holds. */
function entriesIn(file: string): [string, object][] {
  const lines = readFileSync(require.resolve(file), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

beforeAll(async () => {
  const { id: localId, email, password } = WALTER;
  const logins = `${urlOf(EMULATORS.auth)}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
  if (!(await loginExists(email)))
    await post(logins, { localId, email, password, emailVerified: true });
  await admin.write(Object.fromEntries(entriesIn('./server.jsonl')));
});

async function anOfflinePhoneInFormat1() {
  const phone = await phoneOf(WALTER, { startAt: NOON + 10 * MINUTE_MS });
  phone.network.goOffline();
  await phone.kill();
  phone.disk.clear();
  for (const [key, value] of entriesIn('./phone.jsonl')) phone.disk.set(key, JSON.stringify(value));
  await reopen(phone);
  return phone;
}

async function expectWhatWasSynced(phone: UserPhone) {
  const { settings, inbox, sos } = phone.account();
  expect(settings.state.getState()).toMatchObject({
    user: { displayName: 'Walter' },
    thresholds: expect.arrayContaining([expect.objectContaining({ low: 45, high: 120 })]),
    schedule: { quietEnd: '08:00' },
    contacts: [{ name: 'Clara', phone: '+447700900123' }],
    isPairedAnywhere: true,
  });
  await until(inbox.state, ({ unread }) => unread.length > 0);
  expect(inbox.state.getState().unread).toMatchObject([{ value: 130 }]);
  expect(Object.values(sos.events.getState().items)).toMatchObject([{ state: 'cancelled' }]);
  expect(await valuesOnScreen(phone, 'sleep')).toEqual(eachOnce(80));
  expect(await valuesOnScreen(phone, 'steps')).toEqual(eachOnce(1200));
  expect(warningsOn(phone)).toEqual([]);
}

test('the server’s documents in format 1 open whole on a new phone', async () => {
  const phone = await phoneOf(WALTER);

  await expectWhatWasSynced(phone);
  expect(await valuesOnScreen(phone, 'hr')).toEqual(eachOnce(70, 130));
});

test('a phone’s storage in format 1 opens whole, with its unsent reading and deletion', async () => {
  const phone = await anOfflinePhoneInFormat1();

  await expectWhatWasSynced(phone);
  expect(await valuesOnScreen(phone, 'hr')).toEqual(eachOnce(130));
  expect(await valuesOnScreen(phone, 'bp')).toEqual(eachOnce(120));
  expect(phone.bracelet.isConnected()).toBe(true);
});

test('frames that were stored or deleted in format 1 are recognised when they come again', async () => {
  const phone = await anOfflinePhoneInFormat1();

  await receiveAt(phone, NOON + MINUTE_MS, 'hr', 60);
  await receiveAt(phone, NOON + 3 * MINUTE_MS, 'hr', 130);

  expect(await unsentCount(phone)).toBe(2);
});
