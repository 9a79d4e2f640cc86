import type { Storage } from '@/services/ports/phone';
import { serialise } from '@/services/storage/localStore';

/** The dev entry always takes this phone id, so that it finds the pairing that the seed made. */
export const DEV_PHONE_ID = '0de7f0e0-0000-4000-8000-000000000001';

const PHONE_ID_KEY = 'phone/id';

export function withDevPhoneId(storage: Storage): Storage {
  const stored = serialise(DEV_PHONE_ID);
  return {
    getItem: async (key) => (key === PHONE_ID_KEY ? stored : storage.getItem(key)),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: (key) => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
