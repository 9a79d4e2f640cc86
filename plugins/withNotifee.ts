import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withProjectBuildGradle,
} from 'expo/config-plugins';

const SERVICE_NAME = 'app.notifee.core.ForegroundService';

const MAVEN_REPOSITORY = `
allprojects {
  repositories {
    maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
  }
}
`;

// Notifee adds this repository itself, but too late for a build that configures on demand.
const withMavenRepository: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (mod) => {
    const gradle = mod.modResults;
    if (!gradle.contents.includes(MAVEN_REPOSITORY)) gradle.contents += MAVEN_REPOSITORY;
    return mod;
  });

// Notifee declares a `shortService`, which Android 14 ends after three minutes.
const withConnectedDeviceService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE_NAME) ?? [];
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:foregroundServiceType': 'connectedDevice',
      'tools:replace': 'android:foregroundServiceType',
    };
    application.service = [...others, { $: attributes }];
    return mod;
  });

const withSmallIcon: ConfigPlugin<string> = (config, icon) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const drawable = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';
      await cp(join(projectRoot, icon), join(platformProjectRoot, drawable));
      return mod;
    },
  ]);

/** Notifee ships no plugin. `icon` is a 96 × 96 PNG, white on transparent. */
const withNotifee: ConfigPlugin<{ icon: string }> = (config, { icon }) =>
  withPlugins(config, [withMavenRepository, withConnectedDeviceService, [withSmallIcon, icon]]);

export default withNotifee;
