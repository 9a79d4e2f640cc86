import { once } from 'es-toolkit/function/once';
import { BleError, BleErrorCode, type BleManager, type Device } from 'react-native-ble-plx';

import { SECOND_MS } from '@/domain/time/durations';
import { reportError } from '@/platform/reportError';
import { createSignal } from '@/services/async/signal';
import type { ConnectOptions, Link } from '@/services/ports/radio';

const CONNECTION_OPTIONS = {
  briefly: { timeout: 15 * SECOND_MS },
  // Only Android reads this. With no timeout, iOS waits for as long as it takes.
  untilInRange: { autoConnect: true },
};

const CONNECTION_GONE = [
  BleErrorCode.BluetoothPoweredOff,
  BleErrorCode.BluetoothResetting,
  BleErrorCode.DeviceDisconnected,
  BleErrorCode.DeviceNotConnected,
  BleErrorCode.OperationCancelled,
];

/** One attempt to connect and, if it succeeds, the connection until it ends. */
export interface Connection extends Pick<Link, 'close' | 'closed'> {
  /** May stay pending for good once the attempt is closed. */
  device: Promise<Device>;
}

export function reportUnlessGone(error: unknown): void {
  const isGone = error instanceof BleError && CONNECTION_GONE.includes(error.errorCode);
  if (!isGone) reportError(error);
}

async function disconnect(manager: BleManager, bleId: string): Promise<void> {
  // On Android, connecting starts with this same question, so the cancel cannot overtake it.
  const isConnected = await manager.isDeviceConnected(bleId);
  const cancelled = manager.cancelDeviceConnection(bleId).catch(reportUnlessGone);
  // iOS may never confirm the end of an attempt that it restored.
  if (isConnected) await cancelled;
}

/** On iOS this takes over a connection that the system restored, without dropping it. */
export function openConnection(
  manager: BleManager,
  bleId: string,
  wait: ConnectOptions['wait'],
): Connection {
  const ended = createSignal();
  const closed = new Promise<void>((resolve) => ended.on(resolve));

  // The library disconnects by device, so closing twice could end a newer connection.
  const close = once(async () => {
    await disconnect(manager, bleId).catch(reportUnlessGone);
    ended.emit();
  });

  async function connect(): Promise<Device> {
    const device = await manager.connectToDevice(bleId, CONNECTION_OPTIONS[wait]);
    // Listens only from here, because an earlier attempt's end is reported the same way.
    const subscription = manager.onDeviceDisconnected(bleId, () => void close());
    void closed.then(() => subscription.remove());
    return device;
  }

  return { device: connect(), closed, close };
}
