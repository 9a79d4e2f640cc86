import { execFileSync } from 'node:child_process';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

interface NativeConfig {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
  };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

function introspect(): NativeConfig {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(json)._internal.modResults;
}

const { android, ios } = introspect();

describe('on Android', () => {
  const { manifest } = android.manifest;
  const application = manifest.application?.[0];
  const permissions = manifest['uses-permission']?.map(({ $ }) => $) ?? [];

  test('the app asks only for the permissions that it uses', () => {
    const names = permissions
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => permission['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });

  test('location is asked for only up to Android 11', () => {
    expect(manifest['uses-permission-sdk-23']?.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'android.permission.ACCESS_COARSE_LOCATION',
        'android:maxSdkVersion': '30',
      },
      { 'android:name': 'android.permission.ACCESS_FINE_LOCATION', 'android:maxSdkVersion': '30' },
    ]);
  });

  test('scanning is declared as never for location', () => {
    expect(permissions).toContainEqual(
      expect.objectContaining({
        'android:name': 'android.permission.BLUETOOTH_SCAN',
        'android:usesPermissionFlags': 'neverForLocation',
      }),
    );
  });

  test("Notifee's foreground service runs as connectedDevice", () => {
    expect(application?.service?.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:foregroundServiceType': 'connectedDevice',
        'tools:replace': 'android:foregroundServiceType',
      },
    ]);
  });

  test('storage may grow to 200 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  test('readings stay out of backups', () => {
    expect(application?.$['android:allowBackup']).toBe('false');
  });
});

describe('on iOS', () => {
  test('the bracelet can wake the app', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('bluetooth-central');
  });

  test('the background task may run', () => {
    expect(ios.infoPlist).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('the Bluetooth prompt says what it is for', () => {
    expect(ios.infoPlist.NSBluetoothAlwaysUsageDescription).toMatch(/bracelet/);
  });

  test('an SOS may break through a Focus', () => {
    expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  test('the app may ask whether the phone can call', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toContain('tel');
  });

  test('readings stay out of backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
});
