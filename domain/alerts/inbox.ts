import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Alert } from '@/domain/alerts/alert';

/** What the phone knows that the server's list of alerts may not show yet. */
export interface InboxChanges {
  own: Alert[];
  readIds: string[];
  /** The user and those they follow. Unknown until the care links have loaded. */
  visibleUserIds: string[] | undefined;
}

/** Newest first. */
export function alertsOnScreen(
  fromServer: Alert[],
  { own, readIds, visibleUserIds }: InboxChanges,
): Alert[] {
  return uniqBy([...fromServer, ...own], (alert) => alert.id)
    .filter((alert) => visibleUserIds?.includes(alert.aboutUserId) ?? true)
    .map((alert) => (!alert.read && readIds.includes(alert.id) ? { ...alert, read: true } : alert))
    .sort((a, b) => b.createdAt - a.createdAt);
}
