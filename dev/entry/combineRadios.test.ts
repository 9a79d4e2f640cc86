import { createGenericDevice } from '@/dev/bracelet/device';
import { createSimulatedRadio } from '@/dev/bracelet/radio';
import { combineRadios } from '@/dev/entry/combineRadios';
import { createManualClock } from '@/dev/standIns/manualClock';

function setUp() {
  const clock = createManualClock(0, 'UTC');
  const aDevice = (bleId: string) =>
    createGenericDevice({ bleId, name: bleId, characteristics: [] });
  const realDevice = aDevice('real');
  const real = createSimulatedRadio(clock, [realDevice]);
  const radio = combineRadios(createSimulatedRadio(clock, [aDevice('simulated')]), real);
  return { clock, radio, real, realDevice };
}

test('a scan lists simulated and real devices', async () => {
  const { clock, radio } = setUp();
  const found: string[] = [];

  radio.scan(({ bleId }) => found.push(bleId), jest.fn());
  await clock.advance(0);

  expect(found).toEqual(['simulated', 'real']);
});

test('a real device is reached through the real radio', async () => {
  const { radio, realDevice } = setUp();

  await radio.connect('real', { wait: 'briefly', signal: new AbortController().signal });

  expect(realDevice.isConnected()).toBe(true);
});

test("the phone's own Bluetooth switch counts", async () => {
  const { radio, real } = setUp();

  real.setBluetooth('off');

  await expect(radio.state()).resolves.toBe('off');
});

test('a phone without Bluetooth is still ready for simulated devices', async () => {
  const { radio, real } = setUp();

  real.setBluetooth('unsupported');

  await expect(radio.state()).resolves.toBe('ready');
});
