import { createSignal, type Unsubscribe } from '@/services/async/signal';
import type { Notification, NotificationPress, Notifier } from '@/services/ports/notifier';

type PressHandler = (press: NotificationPress) => Promise<void>;

export interface FakeNotifier extends Notifier {
  /** What the notification shade holds now. */
  shown(): Notification[];
  /** Every notification that was ever shown, oldest first. */
  history: Notification[];
  onShow(listener: (notification: Notification) => void): Unsubscribe;
  /** Resolves once the app has handled it. A press before launch waits for the launch. */
  press(id: string, action: NotificationPress['action']): Promise<void>;
  setAllowed(isAllowed: boolean): void;
}

export function createFakeNotifier(): FakeNotifier {
  const shade = new Map<string, Notification>();
  const history: Notification[] = [];
  const shows = createSignal<Notification>();
  const launches = createSignal<PressHandler>();
  let handler: PressHandler | undefined;
  let isAllowed = true;

  return {
    history,
    shown: () => [...shade.values()],
    onShow: shows.on,
    requestPermission: async () => isAllowed,
    isAllowed: async () => isAllowed,
    async show(notification) {
      // A phone drops a forbidden notification without an error.
      if (!isAllowed) return;
      shade.set(notification.id, notification);
      history.push(notification);
      shows.emit(notification);
    },
    shownIds: async () => [...shade.keys()],
    dismiss: async (id) => void shade.delete(id),
    handlePresses(next) {
      handler = next;
      launches.emit(next);
    },
    async press(id, action) {
      const notification = shade.get(id);
      if (!notification) throw new Error(`No notification "${id}" is shown.`);
      if (action === 'cancel' && !notification.cancellable) {
        throw new Error(`Notification "${id}" has no Cancel button.`);
      }
      if (action === 'open') shade.delete(id);
      const handle = handler ?? (await new Promise<PressHandler>(launches.on));
      await handle({ id, action });
    },
    setAllowed(next) {
      isAllowed = next;
    },
  };
}
