import type { AccountScope } from '@/services/account/accountScope';
import { openCaughtUp } from '@/services/account/caughtUp';
import { createFollowing, type Following } from '@/services/account/following';
import { openSettings, type Settings } from '@/services/account/settings';
import { openWarnings, type Warnings } from '@/services/account/warnings';
import {
  type AlertNotifications,
  startAlertNotifications,
} from '@/services/alerts/alertNotifications';
import { type Inbox, openInbox } from '@/services/alerts/inbox';
import { openOwnAlerts } from '@/services/alerts/ownAlerts';
import type { Store } from '@/services/async/store';
import { type Bracelet, openBracelet } from '@/services/bracelet/bracelet';
import { openReadings, type Readings } from '@/services/readings/readings';
import { openSos, type Sos } from '@/services/sos/sos';
import { createSosText } from '@/services/sos/sosText';
import { combineQueues, type Queue } from '@/services/sync/queue';

/** Everything that runs for a signed-in user, with or without a screen. */
export interface Account extends Queue {
  userId: string;
  phoneId: string;
  isCaughtUp: Store<boolean>;
  settings: Settings;
  readings: Readings;
  bracelet: Bracelet;
  sos: Sos;
  following: Following;
  inbox: Inbox;
  notifications: AlertNotifications;
  warnings: Warnings;
  /** Does what fell due while the app was away. Resolves when that is done, or has failed. */
  wake(): Promise<void>;
}

/** Reads only the phone's storage, so it is as quick offline as online. */
export async function openAccount(scope: AccountScope): Promise<Account> {
  const { userId, phoneId, local, network, foreground, reportError } = scope;
  const following = createFollowing(scope);
  const settings = await openSettings(scope);
  const ownAlerts = await openOwnAlerts(scope, settings);
  const readings = await openReadings(scope, settings);
  const inbox = await openInbox(scope, ownAlerts, following);
  const notifications = await startAlertNotifications(scope, ownAlerts, inbox);
  const sosText = createSosText(scope, settings, readings, ownAlerts);
  const sos = await openSos(scope, settings, ownAlerts, sosText);
  const isCaughtUp = await openCaughtUp(scope, [
    settings.state,
    ownAlerts.state,
    sos.events,
    readings.latest,
  ]);
  const bracelet = await openBracelet(scope, { settings, readings, ownAlerts, sos, isCaughtUp });
  const warnings = await openWarnings(scope, settings, bracelet);
  const queues = combineQueues(sos, ownAlerts, settings, readings);

  async function flush(): Promise<void> {
    await bracelet.idle();
    await Promise.all([queues.flush(), inbox.flush()]);
    await local.flush();
  }

  async function measureAndUpload(): Promise<void> {
    await bracelet.connection.resume();
    await bracelet.scheduler.measureIfDue();
    await flush();
  }

  async function wake(): Promise<void> {
    sos.advance();
    // What is queued already does not wait for the measurement.
    await Promise.all([queues.flush(), warnings.refresh(), measureAndUpload()]).catch(reportError);
  }

  scope.onClose(
    foreground.onChange((isInFront) => isInFront && wake()),
    network.onChange((isOnline) => isOnline && flush().catch(reportError)),
  );
  void wake();

  return {
    userId,
    phoneId,
    isCaughtUp,
    settings,
    readings,
    bracelet,
    sos,
    following,
    inbox,
    notifications,
    warnings,
    wake,
    flush,
    unsent: () => bracelet.idle().then(queues.unsent),
  };
}
