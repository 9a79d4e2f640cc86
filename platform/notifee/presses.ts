import notifee, { type Event, type EventDetail, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { CANCEL_ACTION } from '@/platform/notifee/display';
import { SERVICE_NOTIFICATION } from '@/platform/notifee/foregroundService';
import { reportError } from '@/platform/reportError';
import type { NotificationPress } from '@/services/ports/notifier';

function pressOf({ notification, pressAction }: EventDetail): NotificationPress | undefined {
  const id = notification?.id;
  if (id === undefined || id === SERVICE_NOTIFICATION.id) return undefined;
  return { id, action: pressAction?.id === CANCEL_ACTION.id ? 'cancel' : 'open' };
}

export function handlePresses(handler: (press: NotificationPress) => Promise<void>): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
    const press = pressOf(detail);
    if (press) await handler(press).catch(reportError);
  }

  async function handleLaunchPress(): Promise<void> {
    const launch = await notifee.getInitialNotification();
    const press = launch && pressOf(launch);
    // Notifee keeps the last Cancel here too, and an old one must not call off a new SOS.
    if (press?.action === 'open') await handler(press);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));
  // iOS holds events back until JavaScript listens. Android can drop the one that starts the app.
  if (Platform.OS === 'android') handleLaunchPress().catch(reportError);
}
