import { uniq } from 'es-toolkit/array/uniq';

import { createFlag } from '@/dev/standIns/flag';
import { type Characteristic, GATT } from '@/domain/bracelet/gatt';
import { createSignal, type Unsubscribe } from '@/services/async/signal';
import type { Advertisement } from '@/services/ports/radio';

/** A link, as the device sees it. */
export interface Connection {
  /** The packet is lost if the phone has not subscribed. */
  notify(characteristic: Characteristic, bytes: Uint8Array): void;
  drop(): void;
  onClose(listener: () => void): void;
}

/** What the simulated radio needs from a device. */
export interface SimulatedDevice extends Advertisement {
  characteristics: Characteristic[];
  isInRange(): boolean;
  onRangeChange(listener: (isInRange: boolean) => void): Unsubscribe;
  /** Drops the connection that it had. */
  accept(connection: Connection): void;
  read(characteristic: Characteristic): Uint8Array;
  write(characteristic: Characteristic, bytes: Uint8Array): void;
  dropLink(): void;
}

export interface Write {
  characteristic: Characteristic;
  bytes: Uint8Array;
}

export interface GenericDevice extends SimulatedDevice {
  /** Sets what a read gives. */
  setValue(characteristic: Characteristic, bytes: Uint8Array): void;
  /** Sets the value and sends it as one packet. */
  notify(characteristic: Characteristic, bytes: Uint8Array): void;
  goOutOfRange(): void;
  comeIntoRange(): void;
  isConnected(): boolean;
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
  onWrite(listener: (write: Write) => void): Unsubscribe;
}

export interface DeviceFacts {
  bleId: string;
  name: string | undefined;
  characteristics: Characteristic[];
  rssi?: number;
  /** By default it advertises the services of all its characteristics. */
  serviceUuids?: string[];
}

/** A device with no behaviour of its own, which sends whatever bytes it is given. */
export function createGenericDevice(facts: DeviceFacts): GenericDevice {
  const values = new Map<Characteristic, Uint8Array>();
  const writes = createSignal<Write>();
  const inRange = createFlag(true);
  const connected = createFlag(false);
  let connection: Connection | undefined;

  return {
    rssi: -60,
    serviceUuids: uniq(facts.characteristics.map((name) => GATT[name].service)),
    ...facts,
    isInRange: inRange.get,
    onRangeChange: inRange.onChange,
    isConnected: connected.get,
    onConnectionChange: connected.onChange,
    onWrite: writes.on,
    accept(next) {
      connection?.drop();
      connection = next;
      next.onClose(() => connected.set(false));
      connected.set(true);
    },
    read: (characteristic) => values.get(characteristic) ?? new Uint8Array(),
    write: (characteristic, bytes) => writes.emit({ characteristic, bytes }),
    setValue: (characteristic, bytes) => void values.set(characteristic, bytes),
    notify(characteristic, bytes) {
      values.set(characteristic, bytes);
      connection?.notify(characteristic, bytes);
    },
    dropLink: () => connection?.drop(),
    goOutOfRange() {
      inRange.set(false);
      connection?.drop();
    },
    comeIntoRange: () => inRange.set(true),
  };
}
