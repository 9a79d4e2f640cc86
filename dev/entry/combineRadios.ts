import type { SimulatedRadio } from '@/dev/bracelet/radio';
import { stopAll } from '@/services/async/signal';
import type { Radio, RadioState } from '@/services/ports/radio';

/** Reaches simulated and real devices alike, or just the simulated where there is no Bluetooth. */
export function combineRadios(simulated: SimulatedRadio, real: Radio): Radio {
  let hasBluetooth = true;

  function combined(ofSimulated: RadioState, ofReal: RadioState): RadioState {
    hasBluetooth = ofReal !== 'unsupported';
    return ofSimulated === 'ready' && hasBluetooth ? ofReal : ofSimulated;
  }

  return {
    requestAccess: async () =>
      combined(await simulated.requestAccess(), await real.requestAccess()),
    state: async () => combined(await simulated.state(), await real.state()),
    onStateChange: (listener) =>
      stopAll(simulated.onStateChange(listener), real.onStateChange(listener)),
    scan: (onFound, onFailure) =>
      stopAll(
        simulated.scan(onFound, onFailure),
        real.scan(onFound, (failure) => hasBluetooth && onFailure(failure)),
      ),
    connect: (bleId, options) =>
      (simulated.hosts(bleId) ? simulated : real).connect(bleId, options),
  };
}
