import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import { createKeychainStorage } from '@/platform/keychainStorage';

export function createKeychainPersistence(): Persistence {
  return getReactNativePersistence(createKeychainStorage());
}
