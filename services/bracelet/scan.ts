import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore } from 'zustand/vanilla';

import { advertisesHealthService } from '@/domain/bracelet/gatt';
import { SECOND_MS } from '@/domain/time/durations';
import { stopAll, type Unsubscribe } from '@/services/async/signal';
import type { Store } from '@/services/async/store';
import type { Advertisement, RadioState, ScanFailure } from '@/services/ports/radio';
import type { Services } from '@/services/ports/services';

const SCAN_LIMIT_MS = 30 * SECOND_MS;

export interface NearbyDevice {
  bleId: string;
  name: string | undefined;
  signal: 'strong' | 'fair' | 'weak';
  /** Whether it advertises a health service. Some bracelets do not. */
  isBracelet: boolean;
}

export type ScanObstacle = Exclude<RadioState, 'ready'> | ScanFailure;

export interface ScanState {
  phase: 'scanning' | 'finished' | ScanObstacle;
  /** In the order found, so that no row moves under a finger. */
  devices: NearbyDevice[];
}

export interface Scan {
  state: Store<ScanState>;
  /** Asks for permission and scans for 30 s. Carries on by itself once an obstacle is removed. */
  start(): void;
  stop(): void;
}

function signalOf(rssi: number): NearbyDevice['signal'] {
  if (rssi >= -65) return 'strong';
  return rssi >= -80 ? 'fair' : 'weak';
}

export function createScan({ radio, clock, foreground, reportError }: Services): Scan {
  const state = createStore<ScanState>(() => ({ phase: 'scanning', devices: [] }));
  let stopCurrent: Unsubscribe | undefined;
  let isWanted = false;

  // One device's advertisements differ: only some carry its name or services.
  function onFound({ bleId, name, rssi, serviceUuids }: Advertisement): void {
    const { devices } = state.getState();
    const known = devices.find((device) => device.bleId === bleId);
    const found: NearbyDevice = {
      bleId,
      name: name ?? known?.name,
      signal: signalOf(rssi),
      isBracelet: known?.isBracelet || advertisesHealthService(serviceUuids),
    };
    if ((!found.isBracelet && !found.name) || isEqual(found, known)) return;
    const updated = devices.map((device) => (device === known ? found : device));
    state.setState({ devices: known ? updated : [...devices, found] });
  }

  function enter(phase: ScanState['phase'], begin?: () => Unsubscribe): void {
    stopCurrent?.();
    state.setState({ phase });
    stopCurrent = begin?.();
  }

  function lookAgain(): void {
    radio.state().then(proceed).catch(reportError);
  }

  function waitOut(obstacle: ScanObstacle): void {
    enter(obstacle, () => stopAll(radio.onStateChange(lookAgain), foreground.onChange(lookAgain)));
  }

  function proceed(radioState: RadioState): void {
    if (!isWanted) return;
    if (radioState !== 'ready') return waitOut(radioState);
    enter('scanning', () =>
      stopAll(
        clock.after(SCAN_LIMIT_MS, stop),
        radio.onStateChange(lookAgain),
        radio.scan(onFound, waitOut),
      ),
    );
  }

  function stop(): void {
    isWanted = false;
    enter('finished');
  }

  return {
    state,
    stop,
    start() {
      isWanted = true;
      enter('scanning');
      state.setState({ devices: [] });
      radio.requestAccess().then(proceed, () => waitOut('failed'));
    },
  };
}
