import { careLinkKey } from '@/domain/account/careLink';
import { paths } from '@/domain/paths';
import { DAY_MS } from '@/domain/time/durations';
import { revoke } from '@/functions/src/carers/endLink';
import { accept, invite } from '@/functions/src/carers/invitations';
import { outcomeOf, repeat } from '@/tests/functions/attempts';
import { addCarer, admin, clock, server } from '@/tests/functions/testServer';
import { type TestUser, createLogin, freshEmail } from '@/tests/support/server/logins';
import { mailTo, refuseMailTo } from '@/tests/support/server/mailbox';

let wearer: TestUser;
let carer: TestUser;

const inviting = (email = freshEmail()) => outcomeOf(invite(server, wearer, { email }));
const acceptingAs = (who: TestUser) => outcomeOf(accept(server, who, { wearerId: wearer.id }));
const storedLink = () => admin.read(`${paths.careLinks}/${careLinkKey(wearer.id, carer.email)}`);

async function inviteAndRevoke() {
  await invite(server, wearer, carer);
  await revoke(server, wearer, carer);
}

beforeEach(async () => {
  wearer = await admin.createAccount();
  carer = await admin.createAccount({ name: 'Clara' });
});

describe('inviting', () => {
  test('leaves a pending link that does not reveal the address’s account', async () => {
    await inviting(carer.email);

    expect(await storedLink()).toMatchObject({ state: 'pending', wearerName: 'Walter' });
    expect(await storedLink()).not.toHaveProperty('carerId');
  });

  test('mails an address that has no account yet', async () => {
    const email = freshEmail();

    await inviting(email);

    expect(await mailTo(email)).toMatchObject([
      { text: expect.stringContaining(`Walter (${wearer.email})`) },
    ]);
  });

  test('names a wearer with no profile yet by their address', async () => {
    wearer = await createLogin();

    await inviting(carer.email);

    expect(await storedLink()).toMatchObject({ wearerName: wearer.email });
  });

  test('keeps a name that looks like markup or a header as text', async () => {
    wearer = await admin.createAccount({ name: '<b>W</b>\r\nBcc: x@example.com' });

    await inviting(carer.email);

    expect(await mailTo(carer.email)).toMatchObject([
      { subject: '<b>W</b> Bcc: x@example.com invited you to follow them on Wristward' },
    ]);
  });

  test('needs the wearer’s own address to be proven', async () => {
    wearer = { ...wearer, isProven: false };

    expect(await inviting()).toBe('addressUnproven');
  });

  test('refuses the wearer’s own address', async () => {
    expect(await inviting(wearer.email)).toBe('inviteSelf');
  });

  test.each([
    ['pending', 'alreadyInvited'],
    ['accepted', 'alreadyCarer'],
    ['revoked', 'done'],
  ] as const)('someone whose link is %s answers %s', async (state, outcome) => {
    await admin.link(wearer, carer, state);

    expect(await inviting(carer.email)).toBe(outcome);
  });

  test('stops at 10 carers, pending and accepted together', async () => {
    await addCarer(wearer);
    await repeat(8, inviting);

    expect([await inviting(), await inviting()]).toEqual(['done', 'tooManyCarers']);
  });

  test('stops at 20 invitations until a day has passed', async () => {
    await repeat(20, inviteAndRevoke);
    expect(await inviting()).toBe('tooManyInvitations');

    clock.now += DAY_MS;
    expect(await inviting()).toBe('done');
  });

  test('leaves no link when the mail fails', async () => {
    await refuseMailTo(carer.email);

    expect(await inviting(carer.email)).toBe('mailDown');
    expect(await storedLink()).toBeUndefined();
  });

  test('does not count failed mail among the day’s invitations', async () => {
    await refuseMailTo(carer.email);
    await repeat(20, () => inviting(carer.email));

    expect(await inviting()).toBe('done');
  });
});

describe('accepting', () => {
  beforeEach(() => admin.link(wearer, carer, 'pending'));

  test('makes the invited account the carer', async () => {
    await acceptingAs(carer);

    expect(await storedLink()).toMatchObject({
      state: 'accepted',
      carerId: carer.id,
      carerName: 'Clara',
    });
  });

  test('can be repeated', async () => {
    await acceptingAs(carer);

    expect(await acceptingAs(carer)).toBe('done');
  });

  test('needs a proven address', async () => {
    expect(await acceptingAs({ ...carer, isProven: false })).toBe('addressUnproven');
  });

  test('is refused to someone who was not invited', async () => {
    expect(await acceptingAs(await admin.createAccount())).toBe('invitationGone');
  });

  test('is refused once the invitation is revoked', async () => {
    await revoke(server, wearer, carer);

    expect(await acceptingAs(carer)).toBe('invitationGone');
  });
});
