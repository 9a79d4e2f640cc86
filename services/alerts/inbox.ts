import { createStore } from 'zustand/vanilla';

import { acceptedWearerIds } from '@/domain/account/careLink';
import { type Alert, MAX_UNREAD_COUNTED } from '@/domain/alerts/alert';
import { alertsOnScreen, type InboxChanges } from '@/domain/alerts/inbox';
import type { AccountScope } from '@/services/account/accountScope';
import type { Following } from '@/services/account/following';
import type { OwnAlerts } from '@/services/alerts/ownAlerts';
import { openReadMarks } from '@/services/alerts/readMarks';
import type { Store } from '@/services/async/store';

export interface InboxState extends InboxChanges {
  unread: Alert[];
  /** As the server last listed them, so those read offline are still here. */
  unreadOnServer: Alert[];
}

export interface Inbox {
  state: Store<InboxState>;
  markRead(alerts: Alert[]): void;
  markAllRead(): void;
  flush(): Promise<void>;
}

export async function openInbox(
  scope: AccountScope,
  ownAlerts: OwnAlerts,
  following: Following,
): Promise<Inbox> {
  const { userId, backend } = scope;
  const marks = await openReadMarks(scope, ownAlerts);
  let unreadOnServer: Alert[] = [];
  // The feed shows only the newest unread alerts. Older ones are marked as they come into view.
  let allReadUpTo = -Infinity;

  function current(): InboxState {
    const { links } = following.getState();
    const changes: InboxChanges = {
      own: ownAlerts.all(),
      readIds: marks.ids.getState(),
      visibleUserIds: links && [userId, ...acceptedWearerIds(links)],
    };
    const unread = alertsOnScreen(unreadOnServer, changes).filter((alert) => !alert.read);
    return { ...changes, unread, unreadOnServer };
  }

  const state = createStore(current);
  const refresh = (): void => state.setState(current());

  function markRead(alerts: Alert[]): void {
    const unreadIds = alerts.filter((alert) => !alert.read).map((alert) => alert.id);
    if (unreadIds.length > 0) marks.mark(unreadIds);
  }

  function receive(alerts: Alert[]): void {
    unreadOnServer = alerts;
    markRead(alerts.filter((alert) => alert.createdAt <= allReadUpTo));
    refresh();
  }

  scope.onClose(
    backend.feeds.unreadAlerts(userId)(receive),
    ownAlerts.state.subscribe(refresh),
    marks.ids.subscribe(refresh),
    following.subscribe((next, before) => next.links !== before.links && refresh()),
  );

  return {
    state,
    markRead,
    flush: marks.flush,
    markAllRead() {
      const oldestOfFullFeed = unreadOnServer[MAX_UNREAD_COUNTED - 1];
      allReadUpTo = oldestOfFullFeed?.createdAt ?? -Infinity;
      markRead(state.getState().unread);
    },
  };
}
