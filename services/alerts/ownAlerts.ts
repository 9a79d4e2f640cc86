import { type Alert, alertSchema } from '@/domain/alerts/alert';
import { alertFor } from '@/domain/alerts/outOfRange';
import { isSuppressed } from '@/domain/alerts/suppression';
import { derivedId } from '@/domain/derivedId';
import { paths } from '@/domain/paths';
import type { Reading } from '@/domain/readings/reading';
import type { SosEvent } from '@/domain/sos/sosEvent';
import { HOUR_MS } from '@/domain/time/durations';
import { describeMoment } from '@/domain/time/wallClock';
import type { AccountScope } from '@/services/account/accountScope';
import type { Settings } from '@/services/account/settings';
import { createSignal, type Signal } from '@/services/async/signal';
import { openSyncedCollection, type SyncedCollection } from '@/services/sync/syncedCollection';

const ALERTS_KEPT_ON_PHONE = 100;
const SCHEDULE_FAIL_GAP_MS = 6 * HOUR_MS;

/** The Alerts that a wearer's phone raises about them. None needs the network. */
export interface OwnAlerts extends Omit<SyncedCollection<Alert>, 'put' | 'remove'> {
  onRaised: Signal<Alert>['on'];
  /** Returns whether it did: the reading may be normal, or its Alert suppressed. */
  raiseIfOutOfRange(reading: Reading): boolean;
  raiseScheduleFail(): void;
  raiseMissedSos(event: SosEvent): void;
}

export async function openOwnAlerts(scope: AccountScope, settings: Settings): Promise<OwnAlerts> {
  const { userId, clock, backend } = scope;
  const raised = createSignal<Alert>();
  const alerts = await openSyncedCollection(scope, {
    name: 'alerts',
    path: paths.alerts(userId),
    schema: alertSchema,
    idOf: (alert) => alert.id,
    feed: backend.feeds.ownAlerts(userId, ALERTS_KEPT_ON_PHONE),
    isCreateOnly: true,
  });
  const unreadAboutSelf = { userId, aboutUserId: userId, read: false };

  function raise(alert: Alert): void {
    void alerts.put(alert);
    raised.emit(alert);
  }

  return {
    ...alerts,
    onRaised: raised.on,

    raiseIfOutOfRange(reading) {
      const alert = alertFor(reading, clock.now(), settings.state.getState().preferences.units);
      if (!alert) return false;
      const issued = alerts.all().filter((other) => other.kind === 'outOfRange');
      if (isSuppressed(alert, issued)) return false;
      raise(alert);
      return true;
    },

    raiseScheduleFail() {
      const createdAt = clock.now();
      const earlier = alerts.all().filter((alert) => alert.kind === 'scheduleFail');
      if (earlier.some((alert) => Math.abs(createdAt - alert.createdAt) < SCHEDULE_FAIL_GAP_MS))
        return;
      raise({
        ...unreadAboutSelf,
        id: derivedId('scheduleFail', userId, createdAt),
        kind: 'scheduleFail',
        text: 'A scheduled measurement was missed because your bracelet could not be reached.',
        createdAt,
      });
    },

    raiseMissedSos({ id, createdAt, utcOffsetMin }) {
      const pressed = describeMoment(createdAt, utcOffsetMin);
      raise({
        ...unreadAboutSelf,
        id: derivedId('missedSos', id),
        kind: 'sos',
        sosEventId: id,
        text: `SOS was pressed on your bracelet at ${pressed}, out of this phone’s reach. No text was sent.`,
        createdAt: clock.now(),
      });
    },
  };
}
