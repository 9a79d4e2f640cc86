import { BRACELET } from '@/dev/bracelet/bracelet';
import { createGenericDevice } from '@/dev/bracelet/device';
import { createStandardDevice, createUnsupportedDevice } from '@/dev/bracelet/otherDevices';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { aWearer, onServer } from '@/tests/support/phones';
import { aNewUser, onPhone } from '@/tests/support/readings/wearer';

describe('pairing', () => {
  test('saves a Device record with the firmware and battery', async () => {
    const wearer = await aWearer();

    const { bleId, name, firmware, batteryPercent } = BRACELET;
    expect(await onServer(wearer, 'devices')).toMatchObject([
      { userId: wearer.user.id, bleId, name, firmware, battery: batteryPercent },
    ]);
  });

  test('records the firmware as unknown if the device has none to read', async () => {
    const user = await aNewUser();

    await user.pair(
      createGenericDevice({ bleId: 'cuff', name: 'Cuff', characteristics: ['bloodPressure'] }),
    );

    expect(await onServer(user, 'devices')).toMatchObject([{ firmware: 'unknown' }]);
  });

  test('refuses an unsupported device, and goes back to the bracelet', async () => {
    const wearer = await aWearer();

    await expect(wearer.pair(createUnsupportedDevice())).rejects.toThrow('not supported');

    await wearer.clock.advance(0);
    expect(wearer.bracelet.isConnected()).toBe(true);
  });

  test('another device ends the data from the first', async () => {
    const wearer = await aWearer();
    await wearer.pair(createStandardDevice(wearer.clock));

    wearer.bracelet.sendReading('rr', 15);

    expect(await onPhone(wearer, 'rr')).toEqual([]);
  });
});

describe('the phone hears the bracelet again', () => {
  test('after it has been out of range', async () => {
    const wearer = await aWearer();
    wearer.bracelet.goOutOfRange();
    await wearer.clock.advance(30 * MINUTE_MS);

    wearer.bracelet.comeIntoRange();
    wearer.bracelet.sendReading('hr', 72);

    expect(await onPhone(wearer, 'hr')).toHaveLength(1);
  });

  test('after Bluetooth has been off', async () => {
    const wearer = await aWearer();
    wearer.run().services.radio.setBluetooth('off');
    await wearer.clock.advance(MINUTE_MS);

    wearer.run().services.radio.setBluetooth('on');
    wearer.bracelet.sendReading('hr', 72);

    expect(await onPhone(wearer, 'hr')).toHaveLength(1);
  });

  test('after a restart without a network', async () => {
    const wearer = await aWearer();
    wearer.network.goOffline();

    await wearer.restart();
    wearer.bracelet.sendReading('hr', 72);

    expect(await onPhone(wearer, 'hr')).toHaveLength(1);
  });
});

test('a device that keeps hanging up at once is not redialled without a pause', async () => {
  const { bracelet, clock } = await aWearer();
  let linkCount = 0;
  bracelet.onConnectionChange((isConnected) => {
    if (isConnected) linkCount += 1;
    if (isConnected && linkCount < 100) queueMicrotask(bracelet.dropLink);
  });

  bracelet.dropLink();
  await clock.advance(10 * SECOND_MS);

  expect(linkCount).toBeLessThan(10);
});

describe('the app asks to stay awake', () => {
  test('while a bracelet is paired', async () => {
    const wearer = await aWearer();

    wearer.foreground.goToBackground();

    expect(wearer.run().services.background.isKeptAwake()).toBe(true);
  });

  test('no longer once it is unpaired', async () => {
    const wearer = await aWearer();

    await wearer.account().settings.removeDevice();
    await wearer.clock.advance(0);

    expect(wearer.run().services.background.isKeptAwake()).toBe(false);
  });

  test('when it is first opened after a background launch', async () => {
    const wearer = await aWearer();
    wearer.foreground.goToBackground();
    await wearer.restart();

    wearer.foreground.comeToFront();

    expect(wearer.run().services.background.isKeptAwake()).toBe(true);
  });
});

describe('a low battery', () => {
  test.each([
    ['is announced on reaching 20 %', [21, 20], [20]],
    ['that wavers is announced once', [20, 21, 20, 19], [20]],
    ['is announced again after a charge', [20, 100, 18], [20, 18]],
  ])('%s', async (_title, levels, announced) => {
    const { bracelet, notifier } = await aWearer();

    levels.forEach(bracelet.sendBattery);

    expect(notifier.history.map(({ body }) => body)).toEqual(
      announced.map((percent) => `Your bracelet is down to ${percent} %. Charge it soon.`),
    );
  });

  test('is not announced again after a restart', async () => {
    const wearer = await aWearer();
    wearer.bracelet.sendBattery(15);
    await wearer.settle();

    await wearer.restart();

    expect(wearer.notifier.history).toHaveLength(1);
  });
});
