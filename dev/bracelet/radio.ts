import type { SimulatedDevice } from '@/dev/bracelet/device';
import { openLink } from '@/dev/bracelet/link';
import { repeat } from '@/dev/bracelet/repeat';
import { SECOND_MS } from '@/domain/time/durations';
import { createSignal, stopAll, type Unsubscribe } from '@/services/async/signal';
import type { Clock } from '@/services/ports/clock';
import type {
  Advertisement,
  ConnectOptions,
  Radio,
  RadioState,
  ScanFailure,
} from '@/services/ports/radio';

const BRIEF_WAIT_MS = 15 * SECOND_MS;
const ADVERTISING_INTERVAL_MS = SECOND_MS;

export type Bluetooth = 'on' | 'off' | 'unsupported';
export type Permission = 'granted' | 'denied';

export interface SimulatedRadio extends Radio {
  add(device: SimulatedDevice): void;
  hosts(bleId: string): boolean;
  setBluetooth(bluetooth: Bluetooth): void;
  /** As on Android, no listener hears of it. */
  setPermission(permission: Permission): void;
  setLocationOn(isOn: boolean): void;
}

export function createSimulatedRadio(clock: Clock, nearby: SimulatedDevice[]): SimulatedRadio {
  const devices: SimulatedDevice[] = [];
  const stateChanges = createSignal();
  const rangeChanges = createSignal();
  const outages = createSignal();
  let bluetooth: Bluetooth = 'on';
  let permission: Permission = 'granted';
  let isLocationOn = true;

  function state(): RadioState {
    if (permission !== 'granted') return 'denied';
    return bluetooth === 'on' ? 'ready' : bluetooth;
  }

  function add(device: SimulatedDevice): void {
    devices.push(device);
    outages.on(device.dropLink);
    device.onRangeChange(() => rangeChanges.emit());
    rangeChanges.emit();
  }

  function inRange(): SimulatedDevice[] {
    return state() === 'ready' ? devices.filter((device) => device.isInRange()) : [];
  }

  function scan(
    onFound: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe {
    const rounds = createSignal<number>();
    const stop = stopAll(rounds.on(listen), repeat(clock, ADVERTISING_INTERVAL_MS, rounds.emit));
    function listen(round: number): void {
      if (state() !== 'ready' || !isLocationOn) {
        stop();
        onFailure(isLocationOn ? 'failed' : 'locationOff');
        return;
      }
      for (const { bleId, name, rssi, serviceUuids } of inRange()) {
        onFound({ bleId, name, serviceUuids, rssi: rssi - (round % 3) });
      }
    }
    queueMicrotask(() => rounds.emit(0));
    return stop;
  }

  function reach(bleId: string, { wait, signal }: ConnectOptions): Promise<SimulatedDevice> {
    const waits: Unsubscribe[] = [];
    return new Promise<SimulatedDevice>((resolve, reject) => {
      function check(): void {
        const device = inRange().find((each) => each.bleId === bleId);
        if (signal.aborted) reject(new Error('Operation was cancelled'));
        else if (state() !== 'ready') reject(new Error(`Bluetooth is ${state()}`));
        else if (device) resolve(device);
      }
      signal.addEventListener('abort', check);
      waits.push(() => signal.removeEventListener('abort', check));
      waits.push(rangeChanges.on(check), outages.on(check));
      if (wait === 'briefly') {
        waits.push(clock.after(BRIEF_WAIT_MS, () => reject(new Error('Operation timed out'))));
      }
      check();
    }).finally(stopAll(...waits));
  }

  nearby.forEach(add);

  return {
    add,
    hosts: (bleId) => devices.some((device) => device.bleId === bleId),
    scan,
    state: async () => state(),
    onStateChange: stateChanges.on,
    requestAccess: async () => state(),
    async connect(bleId, options) {
      const device = await reach(bleId, options);
      const wasInterrupted = options.signal.aborted || !inRange().includes(device);
      if (wasInterrupted) throw new Error(`Device ${bleId} was disconnected`);
      return openLink(device);
    },
    setBluetooth(next) {
      bluetooth = next;
      if (state() !== 'ready') outages.emit();
      stateChanges.emit();
    },
    setPermission(next) {
      permission = next;
      if (state() !== 'ready') outages.emit();
    },
    setLocationOn(isOn) {
      isLocationOn = isOn;
    },
  };
}
