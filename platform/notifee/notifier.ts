import notifee, { AuthorizationStatus } from '@notifee/react-native';

import { display } from '@/platform/notifee/display';
import { SERVICE_NOTIFICATION } from '@/platform/notifee/foregroundService';
import { handlePresses } from '@/platform/notifee/presses';
import { promptInTurn } from '@/platform/permissionPrompts';
import type { Notifier } from '@/services/ports/notifier';

async function isAllowed(): Promise<boolean> {
  const [settings, isSosBlocked, areAlertsBlocked] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.isChannelBlocked('sos'),
    notifee.isChannelBlocked('alerts'),
  ]);
  const isAuthorized = settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !isSosBlocked && !areAlertsBlocked;
}

export const notifier: Notifier = {
  async requestPermission() {
    // Asking takes an Android app out of the front for a moment, even with no prompt to show.
    if (await isAllowed()) return true;
    await promptInTurn(() => notifee.requestPermission());
    return isAllowed();
  },
  isAllowed,
  show: (notification) => display(notification),
  async shownIds() {
    const shown = await notifee.getDisplayedNotifications();
    return shown
      .flatMap(({ notification }) => notification.id ?? [])
      .filter((id) => id !== SERVICE_NOTIFICATION.id);
  },
  dismiss: (id) => notifee.cancelDisplayedNotification(id),
  handlePresses,
};
