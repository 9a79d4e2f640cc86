import { careLinkKey } from '@/domain/account/careLink';
import { paths } from '@/domain/paths';
import { outcomeOf } from '@/tests/functions/attempts';
import { clientOf, clientWith } from '@/tests/functions/client';
import { admin } from '@/tests/support/server/admin';
import { eventually } from '@/tests/support/server/eventually';
import {
  type TestUser,
  freshEmail,
  idTokenByCustomToken,
  loginExists,
} from '@/tests/support/server/logins';
import { newestCode, refuseMailTo, waitForMail } from '@/tests/support/server/mailbox';
import { anAlert, anSosEvent, aReading } from '@/tests/support/server/records';

// These go through the built functions in the emulator, so they check how each one is wired.

const signedOut = clientWith();
let wearer: TestUser;
let carer: TestUser;

const storedLink = () => admin.read(`${paths.careLinks}/${careLinkKey(wearer.id, carer.email)}`);

async function signInByCode(email: string) {
  await signedOut.call('requestCode', { email });
  const { token } = await signedOut.call('redeemCode', { email, code: await newestCode(email) });
  return clientWith(await idTokenByCustomToken(token));
}

async function storeReading({ id }: TestUser) {
  const path = `${paths.readings(id)}/one`;
  await admin.write({ [path]: aReading(id) });
  return path;
}

beforeEach(async () => {
  wearer = await admin.createAccount();
  carer = await admin.createAccount({ name: 'Clara', email: `carer.${freshEmail()}` });
});

test('an address invited with capitals and spaces gives one link, which its owner accepts', async () => {
  const typed = ` ${carer.email.replace('carer', 'Carer').replace('example', 'Example')} `;

  await (await clientOf(wearer)).call('inviteCarer', { email: typed });
  const links = (await admin.list(paths.careLinks)).filter((link) => link.wearerId === wearer.id);
  await (await clientOf(carer)).call('acceptInvitation', { wearerId: wearer.id });

  expect(links).toMatchObject([{ state: 'pending', carerEmail: carer.email }]);
  expect(await storedLink()).toMatchObject({ state: 'accepted' });
});

test('a revoked carer loses the readings at once', async () => {
  await admin.link(wearer, carer);
  const [carersPhone, reading] = [await clientOf(carer), await storeReading(wearer)];
  expect(await carersPhone.canRead(reading)).toBe(true);

  await (await clientOf(wearer)).call('revokeCarer', { email: carer.email });

  expect(await carersPhone.canRead(reading)).toBe(false);
});

test.each([
  ['declineInvitation', 'pending'],
  ['stopFollowing', 'accepted'],
] as const)('%s ends a link that is %s', async (name, state) => {
  await admin.link(wearer, carer, state);

  await (await clientOf(carer)).call(name, { wearerId: wearer.id });

  expect(await storedLink()).toMatchObject({ state: 'revoked' });
});

describe('the first registrant of another’s address', () => {
  let registrant: ReturnType<typeof clientWith>;

  beforeEach(async () => {
    carer = await admin.createAccount({ isProven: false });
    registrant = await clientOf(carer);
    await admin.link(wearer, carer, 'pending');
  });

  test('does not see the invitation that the real owner sees', async () => {
    expect(await registrant.canListLinksTo(carer.email)).toBe(false);
    expect(await (await signInByCode(carer.email)).canListLinksTo(carer.email)).toBe(true);
  });

  test('sees none of the readings that the real owner takes or follows', async () => {
    const owner = await signInByCode(carer.email);
    await owner.call('acceptInvitation', { wearerId: wearer.id });

    for (const reading of [await storeReading(carer), await storeReading(wearer)]) {
      expect(await owner.canRead(reading)).toBe(true);
      expect(await registrant.canRead(reading)).toBe(false);
    }
  });

  test('can call no function once the real owner has signed in', async () => {
    const revoking = () => outcomeOf(registrant.call('revokeCarer', { email: freshEmail() }));
    expect(await revoking()).toBe('done');

    await signInByCode(carer.email);

    expect(await revoking()).toBe('refused');
  });
});

test('a signed-out caller is refused', async () => {
  expect(await outcomeOf(signedOut.call('inviteCarer', { email: carer.email }))).toBe('refused');
});

test('bad input is refused with its cause', async () => {
  await expect(signedOut.call('requestCode', { email: 'walter' })).rejects.toThrow(
    'Enter an email address',
  );
});

test('a mail server that is down reaches the app as its own reason', async () => {
  await refuseMailTo(carer.email);

  expect(await outcomeOf(signedOut.call('requestCode', { email: carer.email }))).toBe('mailDown');
});

test('a wearer’s Alert reaches the carer as an Alert and an email', async () => {
  await admin.link(wearer, carer);
  const alert = anAlert(wearer.id, { takenAt: Date.now() });

  await admin.write({ [`${paths.alerts(wearer.id)}/${alert.id}`]: alert });

  await waitForMail(carer.email, /out of range/);
  expect(await admin.list(paths.alerts(carer.id))).toMatchObject([{ kind: 'outOfRange' }]);
});

test('a carer who is emailed an SOS can tell the wearer that they are on it', async () => {
  await admin.link(wearer, carer);
  const event = anSosEvent(wearer.id, { state: 'sent', raisedAt: Date.now() });
  await admin.write({ [`${paths.sosEvents(wearer.id)}/${event.id}`]: event });
  await waitForMail(carer.email, /needs help/);

  await (await clientOf(carer)).call('answerSos', { wearerId: wearer.id, sosEventId: event.id });

  expect(await admin.list(paths.alerts(wearer.id))).toMatchObject([{ kind: 'sosUpdate' }]);
});

test('a deletion finishes without the phone', async () => {
  const reading = await storeReading(wearer);

  await (await clientOf(wearer)).call('deleteAccount', {});

  await eventually('the login to go', async () => !(await loginExists(wearer.email)));
  expect(await admin.read(reading)).toBeUndefined();
});
