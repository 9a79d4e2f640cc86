import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { type Alert, ALERT_TITLES } from '@/domain/alerts/alert';
import { isLate, textOnDelivery } from '@/domain/alerts/outOfRange';
import { DAY_MS } from '@/domain/time/durations';
import type { AccountScope } from '@/services/account/accountScope';
import type { Inbox } from '@/services/alerts/inbox';
import type { OwnAlerts } from '@/services/alerts/ownAlerts';
import { onChangeOf, type Store } from '@/services/async/store';
import type { Notification } from '@/services/ports/notifier';

const NOTIFIED_IDS_KEPT = 500;
const ID_PREFIX = 'alert/';

export interface AlertNotifications {
  /** The alert behind a pressed notification, until a screen has opened it. */
  pressed: Store<Alert | undefined>;
  press(notificationId: string): void;
  clearPressed(): void;
}

function channelOf(alert: Alert): Notification['channel'] {
  if (alert.kind === 'sos') return 'sos';
  return alert.kind === 'outOfRange' && isLate(alert) ? 'quiet' : 'alerts';
}

// A newer alert of the same sort replaces the last. Android drops an app's
// notifications past about fifty, and the next one could be an SOS.
function notificationIdOf(alert: Alert): string {
  const sort = alert.kind === 'outOfRange' ? `${alert.metric}/${channelOf(alert)}` : alert.kind;
  return `${ID_PREFIX}${alert.aboutUserId}/${sort}`;
}

function notificationOf(alert: Alert, now: number): Notification {
  return {
    id: notificationIdOf(alert),
    channel: channelOf(alert),
    title: ALERT_TITLES[alert.kind],
    body: alert.kind === 'outOfRange' ? textOnDelivery(alert, now) : alert.text,
  };
}

export async function startAlertNotifications(
  scope: AccountScope,
  ownAlerts: OwnAlerts,
  inbox: Inbox,
): Promise<AlertNotifications> {
  const { notifier, push, clock, userId, reportError } = scope;
  const notifiedIds = await scope.local.open('notified', z.array(z.string()), []);
  const pressed = createStore<Alert | undefined>(() => undefined);
  let matchesPendingPress: ((alert: Alert) => boolean) | undefined;

  function notify(alert: Alert): void {
    const isOldNews = clock.now() - alert.createdAt > DAY_MS;
    const knownIds = [...notifiedIds.getState(), ...inbox.state.getState().readIds];
    if (isOldNews || knownIds.includes(alert.id)) return;

    void notifiedIds.set([...notifiedIds.getState(), alert.id].slice(-NOTIFIED_IDS_KEPT));
    notifier.show(notificationOf(alert, clock.now())).catch(reportError);
  }

  // A press that launches the app comes before the alerts have loaded.
  function findPressed(): void {
    const alert = matchesPendingPress && inbox.state.getState().unread.find(matchesPendingPress);
    if (!alert) return;
    matchesPendingPress = undefined;
    pressed.setState(alert, true);
  }

  async function dismissAboutOthersThan(userIds: string[]): Promise<void> {
    for (const id of await notifier.shownIds()) {
      const isAllowed = userIds.some((allowed) => id.startsWith(`${ID_PREFIX}${allowed}/`));
      if (id.startsWith(ID_PREFIX) && !isAllowed) await notifier.dismiss(id);
    }
  }

  function dismissOnceRead(unread: Alert[], unreadBefore: Alert[]): void {
    const stillWanted = new Set(unread.map(notificationIdOf));
    for (const id of new Set(unreadBefore.map(notificationIdOf))) {
      if (!stillWanted.has(id)) notifier.dismiss(id).catch(reportError);
    }
  }

  scope.onClose(
    ownAlerts.onRaised(notify),
    push.onMessage(notify),
    push.register(userId),
    inbox.state.subscribe((next, before) => {
      findPressed();
      dismissOnceRead(next.unread, before.unread);
    }),
    onChangeOf(
      inbox.state,
      ({ visibleUserIds }) => visibleUserIds?.join(),
      () => dismissAboutOthersThan(inbox.state.getState().visibleUserIds ?? []).catch(reportError),
    ),
  );

  return {
    pressed,
    press(notificationId) {
      // Only alerts notified before the press count, or it could open a later one and mark it read.
      const notifiedSoFar = notifiedIds.getState();
      matchesPendingPress = (alert) =>
        notificationIdOf(alert) === notificationId && notifiedSoFar.includes(alert.id);
      findPressed();
    },
    clearPressed: () => pressed.setState(undefined, true),
  };
}
