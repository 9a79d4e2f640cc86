import { Failure } from '@/domain/failure';
import { createSession, type Session } from '@/services/account/session';
import type { NotificationPress } from '@/services/ports/notifier';
import type { Services } from '@/services/ports/services';
import { SOS_NOTIFICATION_ID } from '@/services/sos/countdown';

/** Starts everything but the screens. A background launch runs this and nothing more. */
export function startServices(services: Services): Session {
  const { backend, background, foreground, network, notifier, push, reportError } = services;
  const session = createSession(services);

  async function catchUpWithAlerts(userId: string): Promise<void> {
    try {
      await push.catchUp(userId);
    } catch (error) {
      // With the server out of reach, the next run of the task catches up instead.
      if (!(error instanceof Failure)) reportError(error);
    }
  }

  async function runBackgroundTask(): Promise<void> {
    const account = await session.account();
    if (!account) return;
    await Promise.all([account.wake(), catchUpWithAlerts(account.userId)]);
    await account.bracelet.awaitHistory();
    await account.flush();
    if (foreground.isInFront() || background.isKeptAwake()) return;

    // The phone ends the app when this returns, so nothing may be left under way.
    await account.bracelet.connection.release();
    await account.bracelet.idle();
    await account.sos.idle();
    await account.flush();
  }

  async function onPress({ id, action }: NotificationPress): Promise<void> {
    const account = await session.account();
    if (action === 'open') return account?.notifications.press(id);
    if (id !== SOS_NOTIFICATION_ID) return;
    await account?.sos.cancel();
    await account?.sos.flush();
  }

  void session.restore();
  network.onChange((isOnline) => isOnline && backend.streams.restart().catch(reportError));
  background.defineTask(runBackgroundTask);
  notifier.handlePresses(onPress);
  return session;
}
