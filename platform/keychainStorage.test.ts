import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeychainStorage } from '@/platform/keychainStorage';

const mockKeychain = new Map<string, { password: string }>();

// Like the real keychain, it holds one entry per service and gives `false` for a missing one.
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getAllGenericPasswordServices: async () => [...mockKeychain.keys()],
  getGenericPassword: async (options: { service: string }) =>
    mockKeychain.get(options.service) ?? false,
  setGenericPassword: async (_username: string, password: string, options: { service: string }) =>
    mockKeychain.set(options.service, { password }),
  resetGenericPassword: async (options: { service: string }) =>
    mockKeychain.delete(options.service),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

test('a key that was never stored reads as null', async () => {
  expect(await createKeychainStorage().getItem('login')).toBeNull();
});

test('the login survives a restart', async () => {
  await createKeychainStorage().setItem('login', 'token');

  expect(await createKeychainStorage().getItem('login')).toBe('token');
});

test("Firebase's probe key leaves the login alone", async () => {
  const storage = createKeychainStorage();
  await storage.setItem('login', 'token');

  await storage.setItem('__sak', '1');
  await storage.removeItem('__sak');

  expect(await storage.getItem('login')).toBe('token');
});

test('a reinstalled app starts signed out', async () => {
  await createKeychainStorage().setItem('login', 'token');

  await AsyncStorage.clear();

  expect(await createKeychainStorage().getItem('login')).toBeNull();
});

test('unreadable storage is not taken for a reinstall', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await createKeychainStorage().setItem('login', 'token');

  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('The phone is locked.'));

  expect(await createKeychainStorage().getItem('login')).toBe('token');
});
