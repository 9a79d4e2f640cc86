import type { SimulatedDevice } from '@/dev/bracelet/device';
import { createFlag } from '@/dev/standIns/flag';
import type { Characteristic } from '@/domain/bracelet/gatt';
import type { Link } from '@/services/ports/radio';

/** What Bluetooth's smallest MTU leaves for data. */
export const PACKET_BYTES = 20;

interface Subscription {
  characteristic: Characteristic;
  onPacket: (bytes: Uint8Array) => void;
}

export function openLink(device: SimulatedDevice): Link {
  const open = createFlag(true);
  const subscriptions: Subscription[] = [];
  const closed = new Promise<void>((resolve) => open.onChange(() => resolve()));

  function assertUsable(characteristic: Characteristic): void {
    if (!open.get()) throw new Error(`Device ${device.bleId} is not connected`);
    if (!device.characteristics.includes(characteristic)) {
      throw new Error(`Characteristic ${characteristic} not found`);
    }
  }

  device.accept({
    notify(characteristic, bytes) {
      if (!open.get()) return;
      subscriptions
        .filter((subscription) => subscription.characteristic === characteristic)
        .forEach(({ onPacket }) => onPacket(bytes));
    },
    drop: () => open.set(false),
    onClose: open.onChange,
  });

  return {
    characteristics: device.characteristics,
    maxWriteBytes: PACKET_BYTES,
    async read(characteristic) {
      assertUsable(characteristic);
      return device.read(characteristic);
    },
    async write(characteristic, bytes) {
      assertUsable(characteristic);
      if (bytes.length > PACKET_BYTES) throw new Error(`${bytes.length} bytes do not fit a write`);
      device.write(characteristic, bytes);
    },
    subscribe: (characteristic, onPacket) => void subscriptions.push({ characteristic, onPacket }),
    closed,
    close: async () => open.set(false),
  };
}
