import Constants from 'expo-constants';

import { combineRadios } from '@/dev/entry/combineRadios';
import type { Host } from '@/dev/entry/host';
import { createKeychainPersistence } from '@/platform/keychainPersistence';
import { createPhoneServices } from '@/platform/phoneServices';

// On a phone `localhost` is the phone. The emulators are on the computer that runs Metro.
function metroHost(): string {
  const address = Constants.expoConfig?.hostUri;
  if (!address) throw new Error('Open the dev entry from the server that `npm run dev` starts.');
  return new URL(`http://${address}`).hostname;
}

export function createHost(): Host {
  return {
    emulatorHost: metroHost(),
    persistence: createKeychainPersistence(),
    showsPanel: true,
    createServices(simulatedRadio) {
      const real = createPhoneServices();
      return { ...real, radio: combineRadios(simulatedRadio, real.radio) };
    },
  };
}
