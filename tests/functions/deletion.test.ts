import { randomUUID } from 'node:crypto';

import { keyBy } from 'es-toolkit/array/keyBy';

import { paths } from '@/domain/paths';
import { requireAccount } from '@/functions/src/accounts/caller';
import { eraseAccount, markDeleted } from '@/functions/src/accounts/deletion';
import { mailCode, signInCodeRef } from '@/functions/src/accounts/signInCodes';
import { fanOutOutOfRange } from '@/functions/src/alerts/outOfRange';
import { recordSosAnswer } from '@/functions/src/alerts/sosAnswers';
import { leave } from '@/functions/src/carers/endLink';
import { invite } from '@/functions/src/carers/invitations';
import { serverPaths } from '@/functions/src/serverPaths';
import { outcomeOf, repeat } from '@/tests/functions/attempts';
import { raiseSos } from '@/tests/functions/sendSos';
import { addCarer, admin, aFamily, alertsOf, server } from '@/tests/functions/testServer';
import { samplesOf } from '@/tests/rules/samples';
import { type TestUser, freshEmail, loginExists } from '@/tests/support/server/logins';
import { anAlert, aReading } from '@/tests/support/server/records';

let account: TestUser;
let marker: string;

const traces = () => admin.pathsMentioning(account.id, account.email, account.name);

async function deleteAccount() {
  await markDeleted(server, account);
  await eraseAccount(server, account.id);
}

async function answerAnothersSos() {
  const family = await aFamily();
  await admin.link(family.wearer, account);
  const sos = await raiseSos(family.wearer);
  await recordSosAnswer(server, account, sos);
  return { ...family, sos };
}

beforeEach(async () => {
  account = await admin.createAccount({ name: randomUUID() });
  marker = `${serverPaths.deletedAccounts}/${account.id}`;
});

test('the marker holds nothing but its id', async () => {
  await markDeleted(server, account);

  expect(await admin.read(marker)).toEqual({ format: 1 });
});

test('the account can call no function from the moment it is marked', async () => {
  await markDeleted(server, account);

  expect(await outcomeOf(requireAccount(server, account))).toBe('refused');
});

test('the login is deleted', async () => {
  await deleteAccount();

  expect(await loginExists(account.email)).toBe(false);
});

describe('only the marker is left', () => {
  test('of a wearer’s own documents', async () => {
    const readings = Array.from({ length: 300 }, () => aReading(account.id));
    await admin.write(keyBy(readings, ({ id }) => `${paths.readings(account.id)}/${id}`));
    for (const { path, fields } of Object.values(samplesOf(account))) {
      await admin.write({ [path]: fields });
    }
    await admin.write({ [`${serverPaths.reclaimedAccounts}/${account.id}`]: {} });

    await deleteAccount();

    expect(await traces()).toEqual([marker]);
  });

  test.each(['pending', 'accepted', 'revoked'] as const)('of %s links both ways', async (state) => {
    const other = await admin.createAccount();
    await admin.link(account, other, state);
    await admin.link(other, account, state);

    await deleteAccount();

    expect(await traces()).toEqual([marker]);
  });

  test('of the alerts and mail about a wearer', async () => {
    await addCarer(account);
    await fanOutOutOfRange(server, anAlert(account.id));
    await recordSosAnswer(server, await addCarer(account), await raiseSos(account));

    await deleteAccount();

    expect(await traces()).toEqual([marker]);
  });

  test('of a carer who answered an SOS', async () => {
    await answerAnothersSos();

    await deleteAccount();

    expect(await traces()).toEqual([marker]);
  });

  test('of a carer who answered an SOS and later stopped following', async () => {
    const { wearer } = await answerAnothersSos();
    await leave(server, account, { wearerId: wearer.id });

    await deleteAccount();

    expect(await traces()).toEqual([marker]);
  });

  test('when the deletion runs twice', async () => {
    await repeat(2, deleteAccount);

    expect(await traces()).toEqual([marker]);
  });

  test('when a trigger and a call that were under way finish afterwards', async () => {
    await deleteAccount();

    await fanOutOutOfRange(server, anAlert(account.id));
    await outcomeOf(invite(server, account, { email: freshEmail() }));

    expect(await traces()).toEqual([marker]);
  });
});

test('a run that is cut short keeps the login, and the next one finishes', async () => {
  jest.spyOn(server.db, 'recursiveDelete').mockRejectedValueOnce(new Error('Timed out'));
  await expect(deleteAccount()).rejects.toThrow('Timed out');
  expect(await loginExists(account.email)).toBe(true);

  await eraseAccount(server, account.id);

  expect(await traces()).toEqual([marker]);
});

test('another carer’s answer to the same SOS is kept', async () => {
  const { wearer, carer, sos } = await answerAnothersSos();
  await recordSosAnswer(server, carer, sos);

  await deleteAccount();

  const [receipt] = await admin.list(paths.sosReceipts(wearer.id));
  expect(receipt?.responders).toEqual({ [carer.id]: 'Clara' });
  expect(await alertsOf(wearer)).toMatchObject([{ text: expect.stringContaining('Clara') }]);
});

test('the address’s code and its limit are deleted', async () => {
  await mailCode(server, account.email);

  await deleteAccount();

  expect(await admin.pathsMentioning(signInCodeRef(server.db, account.email).id)).toEqual([]);
});

test('registering another’s address and deleting it wins no more codes to guess at', async () => {
  account = await admin.createAccount({ isProven: false });
  await repeat(10, () => mailCode(server, account.email));

  await deleteAccount();

  expect(await outcomeOf(mailCode(server, account.email))).toBe('tooManyCodes');
});
