import type { EventEmitter } from 'node:events';

// As much of React Native as the radio touches, for `jest.mock('react-native')`.

export const Platform = { OS: 'android', Version: 34 };

export const NativeModules = { BlePlx: {} as { events: EventEmitter } };

export class NativeEventEmitter {
  addListener(name: string, listener: (value: unknown) => void) {
    const { events } = NativeModules.BlePlx;
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  }
}

export const permissions = { granted: [] as string[], doesUserAgree: true };

export const PermissionsAndroid = {
  check: async (name: string) => permissions.granted.includes(name),
  async requestMultiple(names: string[]) {
    if (permissions.doesUserAgree) permissions.granted.push(...names);
  },
};
