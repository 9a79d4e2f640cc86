import { EventEmitter } from 'node:events';

import { type Characteristic, GATT } from '@/domain/bracelet/gatt';

export const BLE_ID = 'AA:BB:CC:DD:EE:FF';

const ERROR_CODES = {
  cancelled: 2,
  mtuRefused: 206,
  notConnected: 205,
  discoveryFailed: 300,
  cannotNotify: 403,
};

const OFFERED = [
  { name: 'commands', isWritableWithResponse: true },
  { name: 'frames', isNotifiable: true },
  { name: 'battery' },
] satisfies { name: Characteristic; [flag: string]: unknown }[];

const CHARACTERISTICS = OFFERED.map((offered) => ({
  ...offered,
  id: offered.name,
  uuid: GATT[offered.name].uuid,
  serviceUUID: GATT[offered.name].service,
}));

function nativeError(name: keyof typeof ERROR_CODES) {
  return new Error(JSON.stringify({ errorCode: ERROR_CODES[name] }));
}

/** The native half of react-native-ble-plx, with one bracelet, under the library's own JavaScript. */
export function createFakeBleModule() {
  const events = new EventEmitter();
  const device = { id: BLE_ID, mtu: 23 };
  const monitors = new Map<string, { transactionId: string; fail: (error: Error) => void }>();
  let attempt: { succeed: () => void; fail: (error: Error) => void } | undefined;

  const phone = {
    events,
    state: 'PoweredOn',
    hasClient: false,
    isInRange: true,
    isConnected: false,
    canDiscover: true,
    mtu: 185 as number | 'refused',
    written: [] as string[],
    isConnecting: () => attempt !== undefined,
    changeState(state: string) {
      phone.state = state;
      events.emit('state', state);
    },
    comeIntoRange: () => attempt?.succeed(),
    disconnect() {
      attempt?.fail(nativeError('cancelled'));
      attempt = undefined;
      phone.isConnected = false;
      monitors.forEach(({ fail }) => fail(nativeError('cancelled')));
      // The event also follows an attempt that never connected.
      events.emit('disconnection', [null, device]);
    },
    notify(name: Characteristic, value: string) {
      events.emit('read', [null, { value }, monitors.get(name)?.transactionId]);
    },
    failMonitor: (name: Characteristic) => monitors.get(name)?.fail(nativeError('cannotNotify')),
  };

  const nativeModule = {
    DisconnectionEvent: 'disconnection',
    ReadEvent: 'read',
    RestoreStateEvent: 'restore',
    ScanEvent: 'scan',
    StateChangeEvent: 'state',
    createClient: () => (phone.hasClient = true),
    state: async () => phone.state,
    startDeviceScan: async () => null,
    stopDeviceScan: async () => null,
    isDeviceConnected: async () => phone.isConnected,
    connectToDevice: () =>
      new Promise((resolve, fail) => {
        function succeed() {
          attempt = undefined;
          phone.isConnected = true;
          resolve(device);
        }
        attempt = { succeed, fail };
        if (phone.isInRange) succeed();
      }),
    async cancelDeviceConnection() {
      if (!phone.isConnected && !attempt) throw nativeError('notConnected');
      phone.disconnect();
      return device;
    },
    async discoverAllServicesAndCharacteristicsForDevice() {
      if (!phone.canDiscover) throw nativeError('discoveryFailed');
      return device;
    },
    servicesForDevice: async () => [{ id: GATT.frames.service }, { id: GATT.battery.service }],
    characteristicsForService: async (id: string) =>
      CHARACTERISTICS.filter(({ serviceUUID }) => serviceUUID === id),
    async requestMTUForDevice() {
      if (phone.mtu === 'refused') throw nativeError('mtuRefused');
      return { ...device, mtu: phone.mtu };
    },
    readCharacteristic: async () => ({ value: btoa(String.fromCharCode(81)) }),
    async writeCharacteristic(_id: string, value: string) {
      phone.written.push(value);
      return { value };
    },
    monitorCharacteristic: (id: string, transactionId: string) =>
      new Promise((_resolve, fail) => {
        if (id === 'frames') monitors.set(id, { transactionId, fail });
        else fail(nativeError('cannotNotify'));
      }),
  };

  return { phone, nativeModule };
}
