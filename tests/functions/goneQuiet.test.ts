import { paths } from '@/domain/paths';
import type { Latest } from '@/domain/readings/latest';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { alertOnSilences } from '@/functions/src/alerts/goneQuiet';
import { deleteMatches } from '@/functions/src/documents';
import { serverPaths } from '@/functions/src/serverPaths';
import { admin, aFamily, alertsOf, inboxOf, server } from '@/tests/functions/testServer';
import type { TestUser } from '@/tests/support/server/logins';
import { aReading, latestAfter, NOON } from '@/tests/support/server/records';

const QUIET_AFTER = NOON + 3 * HOUR_MS;

let wearer: TestUser;
let carer: TestUser;

function publish({ id }: TestUser, takenAt: number, changes?: Partial<Latest>) {
  const latest = { ...latestAfter(aReading(id, { takenAt })), ...changes };
  return admin.write({ [`${paths.latest}/${id}`]: latest });
}

function checkAt(now: number) {
  return alertOnSilences({ db: server.db, now: () => now });
}

beforeEach(async () => {
  await deleteMatches(server.db.collection(serverPaths.jobs));
  await deleteMatches(server.db.collection(paths.latest));
  ({ wearer, carer } = await aFamily());
});

describe('after a reading at noon', () => {
  beforeEach(() => publish(wearer, NOON));

  test('nobody is told before the silence is worrying', async () => {
    await checkAt(QUIET_AFTER - 1);

    expect(await alertsOf(carer)).toEqual([]);
  });

  test('carers are told when it is, with the time of the last reading', async () => {
    await checkAt(QUIET_AFTER);

    expect(await alertsOf(carer)).toMatchObject([
      { kind: 'goneQuiet', text: 'No readings from Walter since 12:00 on 10 Jun (UTC+01:00).' },
    ]);
  });

  test('carers get one email, however many runs see the silence', async () => {
    await checkAt(QUIET_AFTER);
    await checkAt(QUIET_AFTER + 1);

    expect(await inboxOf(carer)).toMatchObject([{ subject: 'Walter has gone quiet' }]);
  });

  test('a changed schedule does not make it a new silence', async () => {
    await checkAt(QUIET_AFTER);
    await publish(wearer, NOON, { quietAfter: QUIET_AFTER + HOUR_MS });

    await checkAt(QUIET_AFTER + HOUR_MS);

    expect(await alertsOf(carer)).toMatchObject([{ createdAt: QUIET_AFTER }]);
  });

  test('silence after a newer reading is told again', async () => {
    await checkAt(QUIET_AFTER);
    await publish(wearer, NOON + DAY_MS);

    await checkAt(QUIET_AFTER + DAY_MS);

    expect(await alertsOf(carer)).toHaveLength(2);
  });

  test('days of missed runs skip nobody', async () => {
    await checkAt(NOON);

    await checkAt(NOON + 3 * DAY_MS);

    expect(await alertsOf(carer)).toHaveLength(1);
  });

  test('another wearer’s impossible reading time does not fail the run', async () => {
    await publish(await admin.createAccount(), 1e20, { quietAfter: NOON, lastSyncAt: NOON });

    await checkAt(QUIET_AFTER);

    expect(await alertsOf(carer)).toHaveLength(1);
  });
});

test('a silence that is long overdue when the phone publishes it is told', async () => {
  const tomorrow = NOON + DAY_MS;
  await checkAt(tomorrow);
  await publish(wearer, NOON, { lastSyncAt: tomorrow });

  await checkAt(tomorrow + 1);

  expect(await alertsOf(carer)).toHaveLength(1);
});

test('a wearer who fell silent long before the last run is not looked at again', async () => {
  await checkAt(NOON + DAY_MS);
  await publish(wearer, NOON);

  await checkAt(NOON + DAY_MS + 1);

  expect(await alertsOf(carer)).toEqual([]);
});

test('a wearer with no reading yet has not gone quiet', async () => {
  await publish(wearer, NOON, { readings: {}, quietAfter: undefined });

  await checkAt(NOON + DAY_MS);

  expect(await alertsOf(carer)).toEqual([]);
});
