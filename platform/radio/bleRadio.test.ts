import { setImmediate as settle } from 'node:timers/promises';

import { radioOnPhone } from '@/tests/platform/radioOnPhone';

jest.mock('react-native', () => jest.requireActual('@/tests/platform/fakeReactNative'));

describe('access', () => {
  test('Android 12 is asked for nearby devices, not for location', async () => {
    const { radio, permissions } = radioOnPhone('android', 31);

    await radio.requestAccess();

    expect(permissions.granted).toEqual([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ]);
  });

  test('Android 11 is asked for location', async () => {
    const { radio, permissions } = radioOnPhone('android', 30);

    await radio.requestAccess();

    expect(permissions.granted).toEqual(['android.permission.ACCESS_FINE_LOCATION']);
  });

  test('a refusal on Android is denied, though its radio says that it is on', async () => {
    const { radio, permissions } = radioOnPhone('android');
    permissions.doesUserAgree = false;

    expect(await radio.requestAccess()).toBe('denied');
  });

  test('Bluetooth is left alone until first used, so that iOS does not prompt a carer', () => {
    const { phone } = radioOnPhone('ios');

    expect(phone.hasClient).toBe(false);
  });

  test.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'denied'],
  ])('when the iOS prompt ends in %s, access is %s', async (answer, expected) => {
    const { radio, phone } = radioOnPhone('ios');
    phone.state = 'Unknown';

    const access = radio.requestAccess();
    await settle();
    phone.changeState(answer);

    expect(await access).toBe(expected);
  });
});

describe('scanning', () => {
  const found = { id: 'a', name: 'Old name', localName: 'Band', rssi: -60, serviceUUIDs: null };

  test('a device is reported by the name that it advertises', () => {
    const { radio, phone } = radioOnPhone('ios');
    const onFound = jest.fn();
    radio.scan(onFound, jest.fn());

    phone.events.emit('scan', [null, found]);

    expect(onFound).toHaveBeenCalledWith({ bleId: 'a', name: 'Band', rssi: -60, serviceUuids: [] });
  });

  test('location being off is told apart from other failures', () => {
    const { radio, phone } = radioOnPhone('android', 30);
    const onFailure = jest.fn();
    radio.scan(jest.fn(), onFailure);

    phone.events.emit('scan', [JSON.stringify({ errorCode: 601 }), null]);

    expect(onFailure).toHaveBeenCalledWith('locationOff');
  });

  test('stopping an earlier scan leaves the newer one running', () => {
    const { radio, phone } = radioOnPhone('ios');
    const onFound = jest.fn();
    const stopEarlier = radio.scan(jest.fn(), jest.fn());
    radio.scan(onFound, jest.fn());

    stopEarlier();
    phone.events.emit('scan', [null, found]);

    expect(onFound).toHaveBeenCalledTimes(1);
  });
});
