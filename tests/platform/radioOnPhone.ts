import { BleManager } from 'react-native-ble-plx';

import { createBleRadio } from '@/platform/radio/bleRadio';
import { createFakeBleModule } from '@/tests/platform/fakeBleModule';
import { NativeModules, permissions, Platform } from '@/tests/platform/fakeReactNative';

/** The real radio adapter, in a fresh install on a fake phone. */
export function radioOnPhone(os: string, apiLevel = 34) {
  const { phone, nativeModule } = createFakeBleModule();
  Object.assign(Platform, { OS: os, Version: apiLevel });
  Object.assign(NativeModules.BlePlx, nativeModule, { events: phone.events });
  Object.assign(permissions, { granted: [], doesUserAgree: true });
  // The library would otherwise reuse the last test's manager.
  Object.assign(BleManager, { sharedInstance: null });
  return { radio: createBleRadio(), phone, permissions };
}
