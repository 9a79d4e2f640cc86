import type { Storage } from '@/services/ports/phone';

/** A pairing belongs to one phone. The seed pairs this one, and the dev entry always is it. */
export const DEV_PHONE_ID = '0de7f0e0-0000-4000-8000-000000000001';

const PHONE_ID_KEY = 'phone/id';

export function withDevPhoneId(storage: Storage): Storage {
  const stored = JSON.stringify({ format: 1, value: DEV_PHONE_ID });
  return {
    getItem: async (key) => (key === PHONE_ID_KEY ? stored : storage.getItem(key)),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: (key) => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
