import { alertSchema } from '@/domain/alerts/alert';
import type { Reading } from '@/domain/readings/reading';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { fanOutOutOfRange } from '@/functions/src/alerts/outOfRange';
import {
  addCarer,
  admin,
  aFamily,
  alertsOf,
  clock,
  inboxOf,
  server,
} from '@/tests/functions/testServer';
import { type TestUser, createLogin } from '@/tests/support/server/logins';
import { anAlert, NOON } from '@/tests/support/server/records';

let wearer: TestUser;
let carer: TestUser;

function report(reading?: Partial<Reading>) {
  return fanOutOutOfRange(server, anAlert(wearer.id, { takenAt: clock.now, ...reading }));
}

beforeEach(async () => {
  ({ wearer, carer } = await aFamily());
});

test('each accepted carer gets an unread Alert, timed by the server', async () => {
  const carers = [carer, await addCarer(wearer)];
  clock.now += MINUTE_MS;

  await report({ takenAt: NOON });

  for (const told of carers) {
    expect(alertSchema.array().parse(await alertsOf(told))).toMatchObject([
      { userId: told.id, aboutUserId: wearer.id, read: false, createdAt: clock.now },
    ]);
  }
});

test.each(['pending', 'revoked'] as const)('a %s carer gets no Alert', async (state) => {
  await admin.link(wearer, carer, state);

  await report();

  expect(await alertsOf(carer)).toEqual([]);
});

test('the text is the server’s own, whatever the phone wrote', async () => {
  await fanOutOutOfRange(server, { ...anAlert(wearer.id), text: 'Send money' });

  expect(await alertsOf(carer)).toMatchObject([{ text: 'High heart rate for Walter: 130 bpm' }]);
});

test('a wearer with no profile yet is named by their address', async () => {
  wearer = await createLogin();
  await admin.link(wearer, carer);

  await report();

  expect(await alertsOf(carer)).toMatchObject([{ text: expect.stringContaining(wearer.email) }]);
});

test('an Alert about someone else is not passed on', async () => {
  await fanOutOutOfRange(server, { ...anAlert(wearer.id), aboutUserId: 'someone-else' });

  expect(await alertsOf(carer)).toEqual([]);
});

describe('suppression', () => {
  test('a trigger that runs twice leaves the first Alert as it was', async () => {
    const alert = anAlert(wearer.id);
    await fanOutOutOfRange(server, alert);
    clock.now += MINUTE_MS;

    await fanOutOutOfRange(server, alert);

    expect(await alertsOf(carer)).toMatchObject([{ createdAt: NOON }]);
  });

  test('two phones that report together give one Alert', async () => {
    await Promise.all([report(), report({ takenAt: NOON - MINUTE_MS })]);

    expect(await alertsOf(carer)).toHaveLength(1);
  });

  test.each([
    [5, 1],
    [-5, 1],
    [15, 2],
    [-15, 2],
  ])('a reading %d minutes from the first brings the Alerts to %d', async (minutes, count) => {
    await report();
    await report({ takenAt: NOON + minutes * MINUTE_MS });

    expect(await alertsOf(carer)).toHaveLength(count);
  });

  test('a suppressed reading does not extend the window', async () => {
    for (const minutes of [0, 10, 20]) await report({ takenAt: NOON + minutes * MINUTE_MS });

    expect(await alertsOf(carer)).toHaveLength(2);
  });

  test('another metric is not suppressed', async () => {
    await report();
    await report({ metric: 'spo2', value: 88, status: 'low' });

    expect(await alertsOf(carer)).toHaveLength(2);
  });
});

describe('a late reading', () => {
  beforeEach(() => report({ takenAt: NOON - 3 * HOUR_MS }));

  test('says when it was taken', async () => {
    expect(await alertsOf(carer)).toMatchObject([{ text: expect.stringContaining('at 09:00') }]);
  });

  test('sends no email', async () => {
    expect(await inboxOf(carer)).toEqual([]);
  });
});

describe('the email', () => {
  test('names the wearer but not the reading', async () => {
    await report();

    expect(await inboxOf(carer)).toMatchObject([
      {
        subject: 'Walter has a reading out of range',
        text: expect.not.stringMatching(/130|heart/),
      },
    ]);
  });

  test.each([
    [59, 1],
    [60, 2],
  ])('for an Alert %d minutes after the first brings the emails to %d', async (minutes, count) => {
    await report();
    clock.now += minutes * MINUTE_MS;

    await report();

    expect(await inboxOf(carer)).toHaveLength(count);
  });

  test('skips only the carer who turned it off', async () => {
    const optedOut = await admin.createAccount({}, { emailOutOfRange: false });
    await admin.link(wearer, optedOut);

    await report();

    expect(await inboxOf(optedOut)).toHaveLength(0);
    expect(await inboxOf(carer)).toHaveLength(1);
  });
});
