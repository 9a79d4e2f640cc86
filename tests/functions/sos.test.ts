import { paths } from '@/domain/paths';
import type { SosEvent } from '@/domain/sos/sosEvent';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { repeat } from '@/tests/functions/attempts';
import { raiseSos, sendSos } from '@/tests/functions/sendSos';
import {
  admin,
  aFamily,
  alertsOf,
  clock,
  inboxOf,
  mailIdsQueuedFor,
  server,
} from '@/tests/functions/testServer';
import type { TestUser } from '@/tests/support/server/logins';
import { anSosEvent, NOON } from '@/tests/support/server/records';

let wearer: TestUser;
let carer: TestUser;
let counting: SosEvent;
let raised: SosEvent;
let cancelled: SosEvent;

const receipts = () => admin.list(paths.sosReceipts(wearer.id));
const kindsTold = async () => (await alertsOf(carer)).map(({ kind }) => kind);
const newestText = async () => (await alertsOf(carer)).at(-1)?.text;

beforeEach(async () => {
  ({ wearer, carer } = await aFamily());
  counting = anSosEvent(wearer.id);
  raised = { ...counting, state: 'sent', raisedAt: counting.deadline };
  cancelled = { ...counting, state: 'cancelled' };
});

describe('a raised SOS', () => {
  test.each(['countdown', 'sent', 'failed'] as const)(
    'is told without waiting when its state is %s',
    async (state) => {
      const wait = jest.fn();

      await sendSos({ ...raised, state }, wait);

      expect(await alertsOf(carer)).toMatchObject([{ kind: 'sos', sosEventId: raised.id }]);
      expect(wait).not.toHaveBeenCalled();
    },
  );

  test.each([
    ['manual', 'They pressed SOS on their phone'],
    ['bracelet', 'They pressed SOS on their bracelet'],
    ['threshold', 'A reading outside their limits set off an SOS'],
  ] as const)('gives its %s cause and the wearer’s clock time', async (cause, words) => {
    await sendSos({ ...raised, cause });

    expect(await newestText()).toBe(`Walter needs help. ${words} at 12:00 on 10 Jun (UTC+01:00).`);
  });

  test('is emailed once, however often its trigger runs', async () => {
    await Promise.all([sendSos(raised), sendSos(raised)]);
    await sendSos(raised);

    expect(await inboxOf(carer)).toMatchObject([{ subject: 'SOS: Walter needs help' }]);
  });

  test('gets a receipt that counts the carers told', async () => {
    await sendSos(raised);

    expect(await receipts()).toEqual([
      { id: raised.id, toldAt: NOON, carerCount: 1, responders: {}, format: 1 },
    ]);
  });

  test('gets a receipt even with no carers', async () => {
    await admin.link(wearer, carer, 'revoked');

    await sendSos(raised);

    expect(await receipts()).toMatchObject([{ carerCount: 0 }]);
  });

  test('still makes an Alert after the hour’s 20 emails are spent', async () => {
    await repeat(21, () => raiseSos(wearer));

    expect(await alertsOf(carer)).toHaveLength(21);
    expect(await mailIdsQueuedFor(carer)).toHaveLength(20);
  });

  test('is not called late at exactly 2 minutes', async () => {
    clock.now = raised.deadline + 2 * MINUTE_MS;

    await sendSos(raised);

    expect(await newestText()).not.toContain('late');
  });
});

test('a missed SOS says how late it is', async () => {
  clock.now = counting.deadline + 95 * MINUTE_MS;

  await sendSos({ ...counting, state: 'failed' });

  expect(await newestText()).toContain('This SOS arrived 1 h 35 min late.');
});

describe('a countdown', () => {
  // Firestore notes an event's arrival by the real clock.
  beforeEach(() => {
    clock.now = Date.now();
  });

  test('whose phone falls silent is told 30 s after it arrived', async () => {
    await sendSos(counting);

    const stored = await server.db.collection(paths.sosEvents(wearer.id)).doc(counting.id).get();
    const arrivedAt = Number(stored.createTime?.toMillis());
    const [alert] = await alertsOf(carer);
    expect(Math.floor((alert?.createdAt - arrivedAt) / SECOND_MS)).toBe(30);
  });

  test('that reaches zero during the server’s wait is emailed once', async () => {
    await sendSos(counting, () => sendSos(raised));

    expect(await inboxOf(carer)).toHaveLength(1);
  });

  test('that is cancelled during the server’s wait tells nobody', async () => {
    await sendSos(counting, () => sendSos(cancelled));

    expect([await alertsOf(carer), await inboxOf(carer), await receipts()]).toEqual([[], [], []]);
  });

  test('that arrives already cancelled tells nobody', async () => {
    await sendSos({ ...raised, state: 'cancelled' });

    expect(await alertsOf(carer)).toEqual([]);
  });
});

describe('after carers were told', () => {
  beforeEach(() => sendSos(raised));

  test('they are told of a cancellation', async () => {
    await sendSos(cancelled);

    expect(await newestText()).toBe('Walter cancelled the SOS from 12:00 on 10 Jun (UTC+01:00).');
  });

  test('they are told that the wearer is OK', async () => {
    await sendSos({ ...raised, okAt: NOON });

    expect(await newestText()).toContain('Walter says they are OK');
  });

  test('they get one update, however often it is written', async () => {
    await sendSos({ ...raised, okAt: NOON });
    await sendSos({ ...cancelled, okAt: NOON });

    expect(await kindsTold()).toEqual(['sos', 'sosUpdate']);
    expect(await inboxOf(carer)).toHaveLength(2);
  });
});

test('an SOS and its "I’m OK" that arrive together are both told, in order', async () => {
  await sendSos({ ...raised, okAt: NOON });

  expect(await kindsTold()).toEqual(['sos', 'sosUpdate']);
});
