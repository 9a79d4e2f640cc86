import { COUNTDOWN_SECONDS, type SosEvent } from '@/domain/sos/sosEvent';
import { SECOND_MS } from '@/domain/time/durations';
import type { AccountScope } from '@/services/account/accountScope';
import type { Unsubscribe } from '@/services/async/signal';
import type { Notification } from '@/services/ports/notifier';

export const SOS_NOTIFICATION_ID = 'sos';

const COUNTING: Notification = {
  id: SOS_NOTIFICATION_ID,
  channel: 'sos',
  title: `SOS in ${COUNTDOWN_SECONDS} seconds`,
  body: 'Wristward is about to call for help. Press Cancel if you are all right.',
  cancellable: true,
};

const TEXT_WAITING: Notification = {
  ...COUNTING,
  title: 'SOS raised',
  body: 'Open Wristward to text or call your contacts.',
};

interface Steps {
  /** This phone's event whose text is still to be opened, if there is one. */
  unfinished(): SosEvent | undefined;
  raise(event: SosEvent): void;
  openText(event: SosEvent): Promise<void>;
}

function timeLeftMs({ createdAt, deadline, raisedAt }: SosEvent, now: number): number {
  // A clock that was set back must not hold up the call for help.
  const hasEnded = raisedAt !== undefined || now < createdAt;
  return hasEnded ? 0 : deadline - now;
}

/**
 * Returns a function that takes the unfinished event as far as it can go now. It works from the
 * stored deadline, so it is safe to call at any time, however long the app was asleep.
 */
export function createCountdown(
  { clock, foreground, haptics, notifier, reportError, onClose }: AccountScope,
  { unfinished, raise, openText }: Steps,
): () => void {
  let cancelTick: Unsubscribe | undefined;
  // Unknown at first: a notification may be left over from before a restart.
  let posted: Notification | null | undefined;

  function post(notification: Notification | null): void {
    if (notification === posted) return;
    posted = notification;
    const done = notification ? notifier.show(notification) : notifier.dismiss(SOS_NOTIFICATION_ID);
    done.catch(reportError);
  }

  function advance(): void {
    cancelTick?.();
    const event = unfinished();
    if (!event) return post(null);

    const remainingMs = timeLeftMs(event, clock.now());
    const isInFront = foreground.isInFront();
    if (remainingMs > 0) {
      const untilNextSecondMs = remainingMs % SECOND_MS || SECOND_MS;
      cancelTick = clock.after(untilNextSecondMs, advance);
      haptics('heavy');
      return post(isInFront ? null : COUNTING);
    }

    if (event.raisedAt === undefined) raise(event);
    post(isInFront ? null : TEXT_WAITING);
    if (isInFront) openText(event).catch(reportError);
  }

  onClose(foreground.onChange(advance), () => cancelTick?.());
  return advance;
}
