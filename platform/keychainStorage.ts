import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import { reportError } from '@/platform/reportError';
import type { Storage } from '@/services/ports/phone';

const INSTALL_MARKER_KEY = 'keychain-install-marker';

// No biometrics, so that a background launch can sign in while the phone is locked.
const READABLE_WHILE_LOCKED = {
  accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
};

// iOS keeps the keychain when the app is deleted, but not AsyncStorage.
async function forgetEarlierInstall(): Promise<void> {
  if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) !== null) return;
  const services = await Keychain.getAllGenericPasswordServices({ skipUIAuth: true });
  await Promise.all(services.map((service) => Keychain.resetGenericPassword({ service })));
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

/** Each key is its own keychain service, or Firebase's probe key would overwrite the login. */
export function createKeychainStorage(): Omit<Storage, 'getAllKeys'> {
  const ready = forgetEarlierInstall().catch(reportError);

  return {
    async getItem(key) {
      await ready;
      const entry = await Keychain.getGenericPassword({ service: key });
      return entry ? entry.password : null;
    },
    async setItem(key, value) {
      await ready;
      await Keychain.setGenericPassword(key, value, { service: key, ...READABLE_WHILE_LOCKED });
    },
    async removeItem(key) {
      await ready;
      await Keychain.resetGenericPassword({ service: key });
    },
  };
}
