import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';

import { display } from '@/platform/notifee/display';
import { hasBluetoothPermission } from '@/platform/radio/permissions';
import { createSerial } from '@/services/async/serial';
import type { Notification } from '@/services/ports/notifier';
import type { Background } from '@/services/ports/phone';

export const SERVICE_NOTIFICATION: Notification = {
  id: 'foreground-service',
  channel: 'quiet',
  title: 'Wristward is running',
  body: 'It listens for your bracelet whenever it is in range.',
};

/** Android keeps an app and its timers running only while it has a foreground service. */
export function createForegroundService(): Omit<Background, 'defineTask'> {
  const inTurn = createSerial();
  let isRunning = false;

  // The service would end as soon as this promise settled.
  notifee.registerForegroundService(() => new Promise(() => {}));

  async function start(): Promise<void> {
    // Android 14 crashes an app that starts this type of service without Bluetooth permission.
    if (isRunning || !(await hasBluetoothPermission())) return;
    await display(SERVICE_NOTIFICATION, {
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
      ongoing: true,
      autoCancel: false,
    });
    isRunning = true;
  }

  async function stop(): Promise<void> {
    if (!isRunning) return;
    await notifee.stopForegroundService();
    isRunning = false;
  }

  return {
    stayAwake: () => inTurn(start),
    allowSleep: () => inTurn(stop),
    isKeptAwake: () => isRunning,
  };
}
