import { createGenericDevice, type GenericDevice } from '@/dev/bracelet/device';
import { repeat } from '@/dev/bracelet/repeat';
import { SECOND_MS } from '@/domain/time/durations';
import type { Unsubscribe } from '@/services/async/signal';
import type { Clock } from '@/services/ports/clock';

const SKIN_CONTACT_FLAGS = 0b110;
const NO_FLAGS = 0;

export interface StandardDevice extends GenericDevice {
  /** Sets the whole numbers that it streams. */
  setVitals(heartRateBpm: number, spo2Percent: number): void;
}

/** A chest strap with an oximeter, which speaks only the Bluetooth SIG's services. */
export function createStandardDevice(clock: Clock): StandardDevice {
  const device = createGenericDevice({
    bleId: 'simulated-strap',
    name: 'Pulse Strap',
    rssi: -71,
    characteristics: ['heartRate', 'oximeterStream', 'battery', 'firmware'],
  });
  let vitals = { heartRateBpm: 68, spo2Percent: 98 };
  let stopStreaming: Unsubscribe | undefined;

  function sendVitals(): void {
    const { heartRateBpm, spo2Percent } = vitals;
    device.notify('heartRate', Uint8Array.of(SKIN_CONTACT_FLAGS, heartRateBpm));
    // As an SFLOAT, a whole number below 256 is that byte and then a zero.
    device.notify('oximeterStream', Uint8Array.of(NO_FLAGS, spo2Percent, 0, heartRateBpm, 0));
  }

  device.setValue('firmware', new TextEncoder().encode('1.0.7'));
  device.setValue('battery', Uint8Array.of(64));
  device.onConnectionChange((isConnected) => {
    stopStreaming?.();
    if (isConnected) stopStreaming = repeat(clock, SECOND_MS, sendVitals);
  });

  return {
    ...device,
    setVitals(heartRateBpm, spo2Percent) {
      vitals = { heartRateBpm, spo2Percent };
    },
  };
}

export function createUnsupportedDevice(): GenericDevice {
  const device = createGenericDevice({
    bleId: 'simulated-speaker',
    name: 'Kitchen Speaker',
    rssi: -84,
    characteristics: ['battery'],
  });
  device.setValue('battery', Uint8Array.of(40));
  return device;
}
