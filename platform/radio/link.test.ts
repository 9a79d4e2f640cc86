import { setImmediate as settle } from 'node:timers/promises';

import { BLE_ID } from '@/tests/platform/fakeBleModule';
import { radioOnPhone } from '@/tests/platform/radioOnPhone';

jest.mock('react-native', () => jest.requireActual('@/tests/platform/fakeReactNative'));

const UNREACHABLE = { reason: 'deviceUnreachable' };
const errorLog = jest.spyOn(console, 'error').mockImplementation();

beforeEach(() => errorLog.mockClear());

describe.each(['ios', 'android'])('on %s', (os) => {
  async function setUp() {
    const { radio, phone } = radioOnPhone(os);
    await radio.requestAccess();
    const caller = new AbortController();
    const connect = (signal = caller.signal) =>
      radio.connect(BLE_ID, { wait: 'untilInRange', signal });
    return { phone, caller, connect };
  }

  test('a link lists the characteristics that the device has', async () => {
    const { connect } = await setUp();

    expect((await connect()).characteristics).toEqual(['commands', 'frames', 'battery']);
  });

  test('connecting waits for the device to come into range', async () => {
    const { phone, connect } = await setUp();
    phone.isInRange = false;

    const connecting = connect();
    await settle();
    phone.comeIntoRange();

    await expect(connecting).resolves.toHaveProperty('characteristics');
  });

  test('connecting fails while Bluetooth is off', async () => {
    const { phone, connect } = await setUp();
    phone.changeState('PoweredOff');

    await expect(connect()).rejects.toMatchObject(UNREACHABLE);
  });

  test('an attempt that is called off stops waiting for the device', async () => {
    const { phone, caller, connect } = await setUp();
    phone.isInRange = false;
    const connecting = connect();
    await settle();

    caller.abort();

    await expect(connecting).rejects.toMatchObject(UNREACHABLE);
    expect(phone.isConnecting()).toBe(false);
  });

  test('an attempt that is called off at once never connects', async () => {
    const { phone, caller, connect } = await setUp();

    const connecting = connect();
    caller.abort();

    await expect(connecting).rejects.toMatchObject(UNREACHABLE);
    expect(phone.isConnected).toBe(false);
  });

  test('the end of a called-off attempt does not close the next link', async () => {
    const { phone, caller, connect } = await setUp();
    phone.isInRange = false;
    const calledOff = connect();
    await settle();

    caller.abort();
    phone.isInRange = true;
    await Promise.allSettled([calledOff, connect(new AbortController().signal)]);
    await settle();

    expect(phone.isConnected).toBe(true);
  });

  test('calling off has no effect on a link already made', async () => {
    const { phone, caller, connect } = await setUp();
    await connect();

    caller.abort();
    await settle();

    expect(phone.isConnected).toBe(true);
  });

  test('a failed discovery leaves no connection behind', async () => {
    const { phone, connect } = await setUp();
    phone.canDiscover = false;

    await expect(connect()).rejects.toMatchObject(UNREACHABLE);
    expect(phone.isConnected).toBe(false);
  });

  test('connecting again closes the earlier link', async () => {
    const { connect } = await setUp();
    const earlier = await connect();

    await connect();

    await expect(earlier.closed).resolves.toBeUndefined();
  });

  test('closing an old link leaves the newer one connected', async () => {
    const { phone, connect } = await setUp();
    const old = await connect();
    await connect();

    await old.close();

    expect(phone.isConnected).toBe(true);
  });

  test('a link closes when the device goes out of range', async () => {
    const { phone, connect } = await setUp();
    const link = await connect();

    phone.disconnect();

    await expect(link.closed).resolves.toBeUndefined();
  });

  test('going out of range is not logged as a fault', async () => {
    const { phone, connect } = await setUp();
    (await connect()).subscribe('frames', jest.fn());

    phone.disconnect();
    await settle();

    expect(errorLog).not.toHaveBeenCalled();
  });

  test('a link that can no longer hear the device is closed', async () => {
    const { phone, connect } = await setUp();
    (await connect()).subscribe('frames', jest.fn());

    phone.failMonitor('frames');
    await settle();

    expect(phone.isConnected).toBe(false);
  });

  test('a battery level that cannot be watched leaves the link open', async () => {
    const { phone, connect } = await setUp();

    (await connect()).subscribe('battery', jest.fn());
    await settle();

    expect(phone.isConnected).toBe(true);
  });

  test.each([
    [185, 182],
    [517, 244],
    ['refused', 20],
  ] as const)('when the MTU is %s, a write carries %i bytes', async (mtu, maxWriteBytes) => {
    const { phone, connect } = await setUp();
    phone.mtu = mtu;

    expect(await connect()).toMatchObject({ maxWriteBytes });
  });

  test('a packet arrives as bytes', async () => {
    const { phone, connect } = await setUp();
    const onPacket = jest.fn();
    (await connect()).subscribe('frames', onPacket);

    phone.notify('frames', 'AP8=');

    expect(onPacket).toHaveBeenCalledWith(Uint8Array.of(0, 255));
  });

  test('a read gives bytes', async () => {
    const { connect } = await setUp();

    expect(await (await connect()).read('battery')).toEqual(Uint8Array.of(81));
  });

  test('a write reaches the library as base64', async () => {
    const { phone, connect } = await setUp();

    await (await connect()).write('commands', Uint8Array.of(0, 255));

    expect(phone.written).toEqual(['AP8=']);
  });
});

test('a connection that iOS restored is taken over without dropping it', async () => {
  const { radio, phone } = radioOnPhone('ios');
  const onDisconnection = jest.fn();
  phone.events.on('disconnection', onDisconnection);
  phone.isConnected = true;

  await radio.connect(BLE_ID, { wait: 'untilInRange', signal: new AbortController().signal });

  expect(onDisconnection).not.toHaveBeenCalled();
});
