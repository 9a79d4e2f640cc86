import notifee, {
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';

import type { Notification } from '@/services/ports/notifier';

interface Presentation {
  android: NotificationAndroid;
  ios: NotificationIOS;
}

// Android 7 has no channels, and takes importance and sound from each notification.
const LOUD_ON_ANDROID = {
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PRIVATE,
};

export const PRESENTATIONS: Record<Notification['channel'], Presentation> = {
  sos: { android: LOUD_ON_ANDROID, ios: { sound: 'default', interruptionLevel: 'timeSensitive' } },
  alerts: { android: LOUD_ON_ANDROID, ios: { sound: 'default', interruptionLevel: 'active' } },
  quiet: {
    android: {
      importance: AndroidImportance.LOW,
      defaults: [AndroidDefaults.LIGHTS],
      // A private notification still shows its text on a lock screen set to show everything.
      visibility: AndroidVisibility.SECRET,
    },
    ios: {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, sound: false, list: true },
    },
  },
};

/** Safe to repeat. Android fixes a channel's sound and importance when it first sees its id. */
export function createChannels(): Promise<void> {
  return notifee.createChannels([
    { id: 'sos', name: 'SOS', importance: AndroidImportance.HIGH, sound: 'default' },
    { id: 'alerts', name: 'Alerts', importance: AndroidImportance.HIGH, sound: 'default' },
    {
      id: 'quiet',
      name: 'Measurements and updates',
      importance: AndroidImportance.LOW,
      vibration: false,
    },
  ]);
}
