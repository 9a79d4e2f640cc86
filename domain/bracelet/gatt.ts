// The UART layout is our own. A maker's protocol would replace this file and `frames.ts`.

function standard(shortId: string): string {
  return `0000${shortId}-0000-1000-8000-00805f9b34fb`;
}

const UART_SERVICE = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';

export const GATT = {
  commands: { service: UART_SERVICE, uuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e' },
  frames: { service: UART_SERVICE, uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e' },
  heartRate: { service: standard('180d'), uuid: standard('2a37') },
  bloodPressure: { service: standard('1810'), uuid: standard('2a35') },
  oximeterSpot: { service: standard('1822'), uuid: standard('2a5e') },
  oximeterStream: { service: standard('1822'), uuid: standard('2a5f') },
  uv: { service: standard('181a'), uuid: standard('2a76') },
  battery: { service: standard('180f'), uuid: standard('2a19') },
  firmware: { service: standard('180a'), uuid: standard('2a26') },
};
export type Characteristic = keyof typeof GATT;

export const CHARACTERISTICS = Object.keys(GATT) as Characteristic[];

// Headphones and keyboards have a battery and firmware too.
const HEALTH_CHARACTERISTICS = CHARACTERISTICS.filter(
  (characteristic) => characteristic !== 'battery' && characteristic !== 'firmware',
);

export function advertisesHealthService(serviceUuids: string[]): boolean {
  return HEALTH_CHARACTERISTICS.some((name) => serviceUuids.includes(GATT[name].service));
}

export function isSupportedDevice(characteristics: Characteristic[]): boolean {
  return HEALTH_CHARACTERISTICS.some((name) => characteristics.includes(name));
}
