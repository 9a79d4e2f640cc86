import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Alert } from '@/domain/alerts/alert';
import { alertsOnScreen } from '@/domain/alerts/inbox';
import { useFeed } from '@/hooks/useFeed';
import { useServices } from '@/hooks/useServices';
import { useAccount } from '@/hooks/useSession';
import type { Inbox } from '@/services/alerts/inbox';

const ALERTS_PER_PAGE = 30;

interface PagedAlerts {
  /** Newest first. The unread and the wearer's own are here even before the server answers. */
  alerts: Alert[];
  isLoading: boolean;
  isCutOff: boolean;
  loadMore(): void;
}

export function useAlerts(): PagedAlerts {
  const { feeds } = useServices().backend;
  const { userId, inbox } = useAccount();
  const [count, setCount] = useState(ALERTS_PER_PAGE);
  // One listener over every page so far, so that a new or removed alert leaves no gap.
  const { items, isCutOff } = useFeed(
    useMemo(() => feeds.newestAlerts(userId, count), [feeds, userId, count]),
  );
  const { unreadOnServer, ...changes } = useStore(inbox.state);
  const alerts = alertsOnScreen(items ?? unreadOnServer, changes).slice(0, count);

  return {
    alerts,
    isCutOff,
    isLoading: !items && !isCutOff,
    loadMore: () => alerts.length === count && setCount(count + ALERTS_PER_PAGE),
  };
}

export function useUnread<Part>(select: (unread: Alert[]) => Part): Part {
  return useStore(
    useAccount().inbox.state,
    useShallow(({ unread }) => select(unread)),
  );
}

export function useMarkAlerts(): Pick<Inbox, 'markRead' | 'markAllRead'> {
  return useAccount().inbox;
}

export function usePressedNotification(onPressed: (alert: Alert) => void): void {
  const { notifications } = useAccount();
  const pressed = useStore(notifications.pressed);
  const handle = useEffectEvent(onPressed);

  useEffect(() => {
    if (!pressed) return;
    notifications.clearPressed();
    handle(pressed);
  }, [notifications, pressed]);
}
