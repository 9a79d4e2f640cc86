import { careLinkKey } from '@/domain/account/careLink';
import { paths } from '@/domain/paths';
import { fanOutOutOfRange } from '@/functions/src/alerts/outOfRange';
import { leave, revoke } from '@/functions/src/carers/endLink';
import { outcomeOf } from '@/tests/functions/attempts';
import { admin, aFamily, alertsOf, inboxOf, server } from '@/tests/functions/testServer';
import type { TestUser } from '@/tests/support/server/logins';
import { anAlert } from '@/tests/support/server/records';

let wearer: TestUser;
let carer: TestUser;

const storedLink = () => admin.read(`${paths.careLinks}/${careLinkKey(wearer.id, carer.email)}`);

beforeEach(async () => {
  ({ wearer, carer } = await aFamily());
});

describe.each([
  ['the wearer revokes', () => revoke(server, wearer, { email: carer.email })],
  ['the carer leaves', () => leave(server, carer, { wearerId: wearer.id })],
])('when %s', (_how, endLink) => {
  test('the link is revoked', async () => {
    await endLink();

    expect(await storedLink()).toMatchObject({ state: 'revoked' });
  });

  test('the carer loses the alerts about that wearer and no others', async () => {
    const other = await admin.createAccount();
    await admin.link(other, carer);
    await fanOutOutOfRange(server, anAlert(wearer.id));
    await fanOutOutOfRange(server, anAlert(other.id));

    await endLink();

    expect(await alertsOf(carer)).toMatchObject([{ aboutUserId: other.id }]);
  });

  test('mail that was still queued is not sent', async () => {
    await fanOutOutOfRange(server, anAlert(wearer.id));

    await endLink();

    expect(await inboxOf(carer)).toEqual([]);
  });

  test('a fan-out at the same moment leaves no alert behind', async () => {
    await Promise.all([fanOutOutOfRange(server, anAlert(wearer.id)), endLink()]);

    expect(await alertsOf(carer)).toEqual([]);
  });

  test('a link that never was is not created', async () => {
    carer = await admin.createAccount();

    await endLink();

    expect(await storedLink()).toBeUndefined();
  });
});

test('someone who only registered the address cannot decline for its owner', async () => {
  const declining = leave(server, { ...carer, isProven: false }, { wearerId: wearer.id });

  expect(await outcomeOf(declining)).toBe('addressUnproven');
});
