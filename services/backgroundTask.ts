import { isUnexpected } from '@/domain/failure';
import type { Account } from '@/services/account/account';
import type { Notification } from '@/services/ports/notifier';
import type { Services } from '@/services/ports/services';

export const NOT_LISTENING: Notification = {
  id: 'notListening',
  channel: 'alerts',
  title: 'Please open Wristward',
  body: 'Until you do, it cannot hear your bracelet’s SOS button straight away.',
};

export async function runBackgroundTask(services: Services, account: Account): Promise<void> {
  const { background, foreground, notifier, push, reportError } = services;
  // With the server out of reach, the next run of the task catches up instead.
  const caughtUp = push.catchUp(account.userId).catch((error: unknown) => {
    if (isUnexpected(error)) reportError(error);
  });
  await Promise.all([account.wake(), caughtUp]);
  await account.bracelet.awaitHistory();
  await account.flush();
  if (foreground.isInFront() || background.isKeptAwake()) return;

  // The phone ends the app when this returns, so nothing may be left under way.
  await account.bracelet.connection.release();
  await account.bracelet.idle();
  await account.sos.idle();
  await account.flush();

  const isPaired = account.settings.state.getState().device !== undefined;
  const hasAsked = (await notifier.shownIds()).includes(NOT_LISTENING.id);
  if (isPaired && !hasAsked && !foreground.isInFront()) await notifier.show(NOT_LISTENING);
}
