import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { timesTold } from '@/tests/services/sos/timesTold';
import { ANN, callForHelp, notificationOn } from '@/tests/support/family';
import { aFaultyRoute } from '@/tests/support/faultyRoute';
import { aCarerOf, aWearer, onServer, phoneOf } from '@/tests/support/phones';
import { admin } from '@/tests/support/server/admin';

async function aFamily(options?: Parameters<typeof aWearer>[0]) {
  const wearer = await aWearer(options);
  await wearer.account().settings.saveContact(ANN);
  return { wearer, carer: await aCarerOf(wearer) };
}

describe('a carer is told exactly once', () => {
  test.each([
    ['the composer never returns', 'sent', 'neverReturns'],
    ['the composer throws', 'failed', 'throws'],
    ['SMS is unavailable', 'failed', 'unavailable'],
  ] as const)('when %s, and the event is %s', async (_when, state, behaviour) => {
    const { wearer, carer } = await aFamily();
    wearer.sms.setBehaviour(behaviour);

    await callForHelp(wearer);

    expect(await timesTold(carer, wearer)).toBe(1);
    expect(await onServer(wearer, 'sosEvents')).toMatchObject([{ state }]);
  });

  test('when there are no contacts, and the event is failed', async () => {
    const wearer = await aWearer();
    const carer = await aCarerOf(wearer);

    await callForHelp(wearer);

    expect(await timesTold(carer, wearer)).toBe(1);
    expect(await onServer(wearer, 'sosEvents')).toMatchObject([{ state: 'failed' }]);
  });

  test('when no bracelet is paired', async () => {
    const wearer = await phoneOf(await admin.createAccount());
    const carer = await aCarerOf(wearer);

    await callForHelp(wearer);

    expect(await timesTold(carer, wearer)).toBe(1);
  });

  test('when the app is in the background, and is opened only afterwards', async () => {
    const { wearer, carer } = await aFamily();
    wearer.foreground.goToBackground();

    wearer.bracelet.pressSos();
    await wearer.clock.advance(10 * SECOND_MS);
    await notificationOn(carer, /pressed SOS on their bracelet/);
    wearer.foreground.comeToFront();
    await wearer.settle();

    expect(await timesTold(carer, wearer)).toBe(1);
  });

  test('when the app is killed during an offline countdown, and started again', async () => {
    const { wearer, carer } = await aFamily();
    wearer.network.goOffline();
    wearer.account().sos.startManually();
    await wearer.clock.advance(3 * SECOND_MS);

    await wearer.kill();
    wearer.clock.jump(MINUTE_MS);
    wearer.network.goOnline();
    await wearer.restart();

    expect(await timesTold(carer, wearer)).toBe(1);
  });

  test('when the phone reconnects after three hours, with how late it is', async () => {
    const { wearer, carer } = await aFamily({ startAt: Date.now() - 3 * HOUR_MS });
    wearer.network.goOffline();
    await callForHelp(wearer);

    wearer.clock.jump(3 * HOUR_MS);
    await wearer.settle();
    wearer.network.goOnline();

    expect(await timesTold(carer, wearer)).toBe(1);
    expect(carer.notifier.history[0]?.body).toMatch(/arrived 3 h.* late/);
  });

  test('when the phone’s storage is full', async () => {
    const { wearer, carer } = await aFamily();
    wearer.run().services.storage.setFull(true);

    await callForHelp(wearer);

    expect(await timesTold(carer, wearer)).toBe(1);
  });

  test('of a press that the bracelet stored, with its time', async () => {
    const { wearer, carer } = await aFamily();
    await wearer.kill();
    wearer.clock.jump(5 * MINUTE_MS);
    wearer.bracelet.keep({ type: 'sos' });

    wearer.clock.jump(HOUR_MS);
    await wearer.restart();

    expect(await timesTold(carer, wearer)).toBe(1);
    expect(carer.notifier.history[0]?.body).toContain('bracelet at 12:05 on 10 Jun');
  });
});

test('while sign-in is being restored the composer opens, and the carer is told afterwards', async () => {
  const { proxy, server } = await aFaultyRoute('authPort');
  const { wearer, carer } = await aFamily({ server });
  proxy.goSilent();
  await wearer.restart();

  await callForHelp(wearer);

  expect(wearer.sms.opened).toMatchObject([{ phones: [ANN.phone] }]);
  proxy.recover();
  proxy.hangUp();
  expect(await timesTold(carer, wearer)).toBe(1);
});

test('a cancelled countdown tells nobody', async () => {
  const { wearer, carer } = await aFamily();
  wearer.bracelet.pressSos();
  await wearer.settle();

  await wearer.account().sos.cancel();
  await wearer.settle();

  await callForHelp(wearer);
  await notificationOn(carer, /pressed SOS on their phone/);
  expect(await onServer(carer, 'alerts')).toHaveLength(1);
});

test('a cancellation after the carer was told reaches her too', async () => {
  const { wearer, carer } = await aFamily();
  wearer.foreground.goToBackground();
  await callForHelp(wearer);
  await notificationOn(carer, /Walter needs help/);

  await wearer.notifier.press('sos', 'cancel');

  expect(await notificationOn(carer, /Walter cancelled/)).toMatchObject({ title: 'SOS update' });
});
