import { EventEmitter } from 'node:events';

import type { Event, Notification } from '@notifee/react-native';

type NotifierModule = typeof import('@/platform/notifee/notifier');
type ServiceModule = typeof import('@/platform/notifee/foregroundService');

/** Our adapters over Notifee's own JavaScript, validators included, with its native half faked. */
export function notifeeOnPhone(os: 'ios' | 'android') {
  const events = new EventEmitter();
  const shown: Notification[] = [];
  const checkPermission = jest.fn().mockResolvedValue(true);
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    createChannels: jest.fn(),
    setNotificationCategories: jest.fn(),
    stopForegroundService: jest.fn(),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: async () => ({ authorizationStatus: 1 }),
    displayNotification: async (notification: Notification) => shown.push(notification),
    getDisplayedNotifications: async () => shown.map((notification) => ({ notification })),
  };

  // Notifee reads the platform once, as it loads, and validates most strictly in a debug build.
  jest.resetModules();
  Object.assign(globalThis, { __DEV__: true });
  jest.doMock('react-native', () => ({
    AppRegistry: { registerHeadlessTask: jest.fn() },
    NativeEventEmitter: jest.fn(() => events),
    NativeModules: { NotifeeApiModule: nativeModule },
    PermissionsAndroid: { check: checkPermission },
    Platform: { OS: os, Version: 34 },
  }));
  const { notifier } = jest.requireActual<NotifierModule>('@/platform/notifee/notifier');
  const { createForegroundService } = jest.requireActual<ServiceModule>(
    '@/platform/notifee/foregroundService',
  );

  return {
    notifier,
    service: createForegroundService(),
    shown,
    nativeModule,
    checkPermission,
    emitInBackground: (event: Event) =>
      events.emit('app.notifee.notification-event-background', event),
  };
}
