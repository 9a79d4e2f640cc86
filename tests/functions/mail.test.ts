import { noop } from 'es-toolkit/function/noop';

import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { createSmtpMailer } from '@/functions/src/mail/mailer';
import { sendQueuedMail } from '@/functions/src/mail/mailQueue';
import { outcomeOf } from '@/tests/functions/attempts';
import { raiseSos } from '@/tests/functions/sendSos';
import { addCarer, aFamily, clock, mailIdsQueuedFor, server } from '@/tests/functions/testServer';
import { SMTP } from '@/tests/support/server/emulators';
import { eventually } from '@/tests/support/server/eventually';
import { type TestUser, freshEmail } from '@/tests/support/server/logins';
import { acceptMailTo, mailTo, refuseMailTo } from '@/tests/support/server/mailbox';

describe('an SOS mailed to two carers', () => {
  let clara: TestUser;
  let dan: TestUser;
  let mailIds: string[];

  function runTriggers(mailer = server.mailer) {
    return Promise.all(mailIds.map((id) => outcomeOf(sendQueuedMail({ ...server, mailer }, id))));
  }

  async function received() {
    return { clara: (await mailTo(clara.email)).length, dan: (await mailTo(dan.email)).length };
  }

  beforeEach(async () => {
    const { wearer, carer } = await aFamily();
    clara = carer;
    dan = await addCarer(wearer, 'Dan');
    await raiseSos(wearer);
    mailIds = [...(await mailIdsQueuedFor(clara)), ...(await mailIdsQueuedFor(dan))];
  });

  test('reaches one although the other’s mail fails', async () => {
    await refuseMailTo(clara.email);

    expect(await runTriggers()).toEqual(['mailDown', 'done']);
    expect(await received()).toEqual({ clara: 0, dan: 1 });
  });

  test('is tried again only for the carer it did not reach', async () => {
    await refuseMailTo(clara.email);
    await runTriggers();
    await acceptMailTo(clara.email);

    await runTriggers();

    expect(await received()).toEqual({ clara: 1, dan: 1 });
  });

  test('is given up after six hours', async () => {
    await refuseMailTo(clara.email);
    await runTriggers();
    clock.now += 6 * HOUR_MS;

    expect(await runTriggers()).toEqual(['done', 'done']);
    expect(await mailIdsQueuedFor(clara)).toEqual([]);
  });

  describe('while an earlier run hangs in sending', () => {
    beforeEach(async () => {
      const send = jest.fn(() => new Promise<void>(noop));
      void runTriggers({ send });
      await eventually('both sends to begin', async () => send.mock.calls.length === 2);
    });

    test('is not sent a second time', async () => {
      await expect(runTriggers()).rejects.toThrow('Another run is sending this mail.');
    });

    test('is sent once that run must have died', async () => {
      clock.now += MINUTE_MS;

      await runTriggers();

      expect(await received()).toEqual({ clara: 1, dan: 1 });
    });
  });
});

test('a mailer with a password refuses a server that offers no TLS', async () => {
  const login = { user: 'wristward', pass: 'secret' };
  const mailer = createSmtpMailer({ ...SMTP, sender: freshEmail(), login });

  const sending = mailer.send({ to: freshEmail(), subject: 'Hello', text: 'Hello' });

  await expect(sending).rejects.toMatchObject({ reason: 'mailDown', cause: { code: 'ETLS' } });
});
