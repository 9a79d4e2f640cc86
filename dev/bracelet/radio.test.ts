import { createGenericDevice } from '@/dev/bracelet/device';
import { createSimulatedRadio } from '@/dev/bracelet/radio';
import { createManualClock } from '@/dev/standIns/manualClock';
import type { ConnectOptions } from '@/services/ports/radio';

function setUp() {
  const clock = createManualClock(0, 'UTC');
  const device = createGenericDevice({ bleId: 'a', name: 'A', characteristics: ['heartRate'] });
  const radio = createSimulatedRadio(clock, [device]);
  const attempt = new AbortController();
  const connect = (wait: ConnectOptions['wait'] = 'briefly') =>
    radio.connect('a', { wait, signal: attempt.signal });
  return { clock, device, radio, attempt, connect };
}

test('a scan reports a device again each second', async () => {
  const { clock, radio } = setUp();
  const onFound = jest.fn();

  radio.scan(onFound, jest.fn());
  await clock.advance(2000);

  expect(onFound).toHaveBeenCalledTimes(3);
});

test('a scan fails while location is off', async () => {
  const { radio } = setUp();
  radio.setLocationOn(false);

  const failure = new Promise((resolve) => radio.scan(jest.fn(), resolve));

  await expect(failure).resolves.toBe('locationOff');
});

test('a brief attempt gives up after 15 seconds', async () => {
  const { clock, device, connect } = setUp();
  device.goOutOfRange();

  const failedAt = connect('briefly').catch(() => clock.now());
  await clock.advance(60_000);

  await expect(failedAt).resolves.toBe(15_000);
});

test('a standing attempt connects when the device comes into range', async () => {
  const { clock, device, connect } = setUp();
  device.goOutOfRange();
  const connecting = connect('untilInRange');
  await clock.advance(60_000);

  device.comeIntoRange();
  await connecting;

  expect(device.isConnected()).toBe(true);
});

test('an attempt that is called off rejects', async () => {
  const { device, attempt, connect } = setUp();
  device.goOutOfRange();
  const connecting = connect('untilInRange');

  attempt.abort();

  await expect(connecting).rejects.toThrow('cancelled');
});

test('turning Bluetooth off closes the link', async () => {
  const { radio, connect } = setUp();
  const link = await connect();

  radio.setBluetooth('off');

  await expect(link.read('heartRate')).rejects.toThrow('not connected');
});

test('a second connection closes the first', async () => {
  const { connect } = setUp();
  const first = await connect();

  await connect();

  await expect(first.read('heartRate')).rejects.toThrow('not connected');
});

test('a write of more than 20 bytes is refused', async () => {
  const link = await setUp().connect();

  await expect(link.write('heartRate', new Uint8Array(21))).rejects.toThrow('do not fit');
});

test('a packet sent before the phone subscribes is lost', async () => {
  const { device, connect } = setUp();
  const link = await connect();
  const received: number[] = [];

  device.notify('heartRate', Uint8Array.of(1));
  link.subscribe('heartRate', (bytes) => received.push(...bytes));
  device.notify('heartRate', Uint8Array.of(2));

  expect(received).toEqual([2]);
});
