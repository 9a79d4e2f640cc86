import { createSession, type Session } from '@/services/account/session';
import { NOT_LISTENING, runBackgroundTask } from '@/services/backgroundTask';
import type { NotificationPress } from '@/services/ports/notifier';
import type { Services } from '@/services/ports/services';
import { SOS_NOTIFICATION_ID } from '@/services/sos/countdown';

/** Starts everything but the screens. A background launch runs this and nothing more. */
export function startServices(services: Services): Session {
  const { backend, background, foreground, network, notifier, reportError } = services;
  const session = createSession(services);

  async function onBackgroundTask(): Promise<void> {
    const account = await session.account();
    if (account) await runBackgroundTask(services, account);
  }

  async function onFront(): Promise<void> {
    await notifier.dismiss(NOT_LISTENING.id);
    // A carer who opens the app for an SOS must not wait out Firestore's backoff.
    if ((await session.account())?.following.getState().isCutOff) await backend.streams.restart();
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
  foreground.onChange((isInFront) => isInFront && onFront().catch(reportError));
  background.defineTask(onBackgroundTask);
  notifier.handlePresses(onPress);
  return session;
}
