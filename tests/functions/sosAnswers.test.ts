import type { CallableInput } from '@/domain/callables';
import { paths } from '@/domain/paths';
import { MINUTE_MS } from '@/domain/time/durations';
import { recordSosAnswer } from '@/functions/src/alerts/sosAnswers';
import { outcomeOf } from '@/tests/functions/attempts';
import { raiseSos } from '@/tests/functions/sendSos';
import { addCarer, admin, aFamily, alertsOf, clock, server } from '@/tests/functions/testServer';
import type { TestUser } from '@/tests/support/server/logins';
import { NOON } from '@/tests/support/server/records';

let wearer: TestUser;
let carer: TestUser;
let sos: CallableInput<'answerSos'>;

const answerAs = (who: TestUser) => outcomeOf(recordSosAnswer(server, who, sos));

async function updatesOf(account: TestUser) {
  return (await alertsOf(account)).filter(({ kind }) => kind === 'sosUpdate');
}

beforeEach(async () => {
  ({ wearer, carer } = await aFamily());
  sos = await raiseSos(wearer);
});

test('each carer who answers joins the receipt’s responders', async () => {
  const second = await addCarer(wearer, 'Dan');

  await answerAs(carer);
  await answerAs(second);

  expect(await admin.list(paths.sosReceipts(wearer.id))).toMatchObject([
    { responders: { [carer.id]: 'Clara', [second.id]: 'Dan' } },
  ]);
});

test('the wearer is told who is on it', async () => {
  await answerAs(carer);

  expect(await updatesOf(wearer)).toMatchObject([
    { sosEventId: sos.sosEventId, text: 'Clara has seen your SOS and is on it.' },
  ]);
});

test('the other carers are told, but not the one who answered', async () => {
  const other = await addCarer(wearer, 'Dan');

  await answerAs(carer);

  expect(await updatesOf(other)).toMatchObject([
    { text: 'Clara has seen the SOS from Walter and is on it.' },
  ]);
  expect(await updatesOf(carer)).toEqual([]);
});

test('answering again changes nothing', async () => {
  await answerAs(carer);
  clock.now += MINUTE_MS;

  await answerAs(carer);

  expect(await updatesOf(wearer)).toMatchObject([{ createdAt: NOON }]);
});

test.each(['pending', 'revoked'] as const)('a %s carer cannot answer', async (state) => {
  await admin.link(wearer, carer, state);

  expect(await answerAs(carer)).toBe('notFollowing');
});

test('an unproven token cannot answer', async () => {
  expect(await answerAs({ ...carer, isProven: false })).toBe('addressUnproven');
});

test('an SOS that carers were never told of cannot be answered', async () => {
  sos = { ...sos, sosEventId: 'unknown' };

  expect(await answerAs(carer)).toBe('refused');
});
