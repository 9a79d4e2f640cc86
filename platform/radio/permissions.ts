import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import { promptInTurn } from '@/platform/permissionPrompts';

const ANDROID_12_API_LEVEL = 31;

/** iOS needs none here: it asks by itself, and shows a refusal in the radio's state. */
function neededPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasBluetoothPermission(): Promise<boolean> {
  const checks = neededPermissions().map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(checks)).every(Boolean);
}

export async function requestBluetoothPermission(): Promise<void> {
  if (await hasBluetoothPermission()) return;
  await promptInTurn(() => PermissionsAndroid.requestMultiple(neededPermissions()));
}
