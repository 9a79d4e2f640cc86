import notifee, { AndroidStyle, type NotificationAndroid } from '@notifee/react-native';
import { escape } from 'es-toolkit/string/escape';
import { Platform } from 'react-native';

import { createChannels, PRESENTATIONS } from '@/platform/notifee/channels';
import type { Notification } from '@/services/ports/notifier';

export const CANCEL_ACTION = { id: 'cancel', title: 'Cancel' };
const CANCELLABLE_CATEGORY = { id: 'cancellable', actions: [CANCEL_ACTION] };
const ANDROID_CANCEL_BUTTON = { title: CANCEL_ACTION.title, pressAction: { id: CANCEL_ACTION.id } };

// On Android, Notifee reads text as HTML.
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? escape(text).replaceAll('\n', '<br>') : text;
}

export async function display(
  { id, channel, title, body, cancellable }: Notification,
  androidOptions: NotificationAndroid = {},
): Promise<void> {
  await createChannels();
  if (cancellable) await notifee.setNotificationCategories([CANCELLABLE_CATEGORY]);
  await notifee.displayNotification({
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    android: {
      ...PRESENTATIONS[channel].android,
      channelId: channel,
      // Installed by plugins/withNotifee.ts.
      smallIcon: 'notification_icon',
      // Android would otherwise show last night's reading with no age.
      showTimestamp: true,
      timestamp: Date.now(),
      // Without this, a tap does not open the app.
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) } }),
      ...(cancellable && { actions: [ANDROID_CANCEL_BUTTON] }),
      ...androidOptions,
    },
    ios: {
      ...PRESENTATIONS[channel].ios,
      ...(cancellable && { categoryId: CANCELLABLE_CATEGORY.id }),
    },
  });
}
