import { addEventListener } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import { createNetwork } from '@/platform/network';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function setUp({ os = 'ios', isInFront = true } = {}) {
  Object.assign(Platform, { OS: os });
  const network = createNetwork({ isInFront: () => isInFront, onChange: jest.fn() });
  const [listener] = (addEventListener as jest.Mock).mock.lastCall;
  return { network, report: (isConnected: boolean | null) => listener({ isConnected }) };
}

test('a phone that does not know yet counts as online', () => {
  const { network, report } = setUp();

  report(null);

  expect(network.isOnline()).toBe(true);
});

test('listeners hear only of real changes', () => {
  const { network, report } = setUp();
  const listener = jest.fn();
  network.onChange(listener);

  [true, false, false, true].forEach(report);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('an iPhone in front is believed when it says that it is offline', () => {
  const { network, report } = setUp({ isInFront: true });

  report(false);

  expect(network.isOnline()).toBe(false);
});

test('an iPhone in the background tries the server, whatever it last heard', () => {
  const { network, report } = setUp({ isInFront: false });

  report(false);

  expect(network.isOnline()).toBe(true);
});

test('an Android phone is believed in the background too', () => {
  const { network, report } = setUp({ os: 'android', isInFront: false });

  report(false);

  expect(network.isOnline()).toBe(false);
});
