import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';
import { BleManager, State } from 'react-native-ble-plx';

import { Failure } from '@/domain/failure';
import { type Connection, openConnection } from '@/platform/radio/connection';
import { waitForLink } from '@/platform/radio/link';
import { hasBluetoothPermission, requestBluetoothPermission } from '@/platform/radio/permissions';
import { startScan } from '@/platform/radio/scan';
import type { Unsubscribe } from '@/services/async/signal';
import type { Radio, RadioState } from '@/services/ports/radio';

const RADIO_STATES: Record<Exclude<State, State.Unknown>, RadioState> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

function createManager(): BleManager {
  // iOS relaunches the app for its bracelet, whose connection the next `connect` takes over.
  return new BleManager({ restoreStateIdentifier: 'wristward', restoreStateFunction: noop });
}

// iOS says `Unknown` at first, and for as long as its permission prompt is up.
function knownState(manager: BleManager): Promise<RadioState> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown) return;
      subscription.remove();
      resolve(RADIO_STATES[state]);
    }, true);
  });
}

export function createBleRadio(): Radio {
  // Creating the manager brings up iOS's permission prompt, which a carer should never see.
  const manager = once(createManager);
  const connections = new Map<string, Connection>();
  let stopScan: Unsubscribe | undefined;

  async function state(): Promise<RadioState> {
    return (await hasBluetoothPermission()) ? knownState(manager()) : 'denied';
  }

  return {
    async requestAccess() {
      await requestBluetoothPermission();
      return state();
    },
    state,
    onStateChange(listener) {
      const subscription = manager().onStateChange(() => listener());
      return () => subscription.remove();
    },
    scan(onFound, onFailure) {
      stopScan?.();
      stopScan = startScan(manager(), onFound, onFailure);
      return stopScan;
    },
    async connect(bleId, { wait, signal }) {
      const isReady = (await state()) === 'ready';
      await connections.get(bleId)?.close();
      if (!isReady || signal.aborted) throw new Failure('deviceUnreachable');

      const connection = openConnection(manager(), bleId, wait);
      connections.set(bleId, connection);
      return waitForLink(connection, signal);
    },
  };
}
