import { mapValues } from 'es-toolkit/object/mapValues';

import type { GenericDevice } from '@/dev/bracelet/device';
import type { SimulatedRadio } from '@/dev/bracelet/radio';
import { createFlag, type Flag } from '@/dev/standIns/flag';
import type { Network, SmsComposer } from '@/services/ports/phone';

export const FAULT_LABELS = {
  outOfRange: 'Out of range',
  bluetoothOff: 'Bluetooth off',
  permissionDenied: 'Deny Bluetooth permission',
  smsUnavailable: 'SMS unavailable',
  offline: 'Offline',
};
export type Fault = keyof typeof FAULT_LABELS;
export type Faults = Record<Fault, Flag>;

export const FAULTS = Object.keys(FAULT_LABELS) as Fault[];

/** The panel's switches, all off. */
export function createFaults(bracelet: GenericDevice, radio: SimulatedRadio): Faults {
  const faults = mapValues(FAULT_LABELS, () => createFlag(false));
  faults.outOfRange.onChange((isOn) => (isOn ? bracelet.goOutOfRange() : bracelet.comeIntoRange()));
  faults.bluetoothOff.onChange((isOn) => radio.setBluetooth(isOn ? 'off' : 'on'));
  faults.permissionDenied.onChange((isOn) => radio.setPermission(isOn ? 'denied' : 'granted'));
  return faults;
}

export function withOutage(network: Network, outage: Flag): Network {
  const isOnline = (): boolean => network.isOnline() && !outage.get();
  const online = createFlag(isOnline());
  network.onChange(() => online.set(isOnline()));
  outage.onChange(() => online.set(isOnline()));
  return { isOnline, onChange: online.onChange };
}

export function withSmsLoss(sms: SmsComposer, loss: Flag): SmsComposer {
  return {
    isAvailable: async () => !loss.get() && sms.isAvailable(),
    async open(phones, message) {
      if (loss.get()) throw new Error('The dev panel has made SMS unavailable.');
      await sms.open(phones, message);
    },
  };
}
