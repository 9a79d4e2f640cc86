import type { Alert } from '@/domain/alerts/alert';
import type { Unsubscribe } from '@/services/async/signal';

export interface Notification {
  /** Showing the same id again replaces the notification. */
  id: string;
  /** `sos` is urgent, `alerts` makes a sound, and `quiet` makes none. */
  channel: 'sos' | 'alerts' | 'quiet';
  title: string;
  /** May hold readings. Only the `quiet` channel keeps it off Android's lock screen. */
  body: string;
  /** Adds a Cancel button, which works without opening the app. */
  cancellable?: boolean;
}

export interface NotificationPress {
  id: string;
  action: 'open' | 'cancel';
}

export interface Notifier {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  show(notification: Notification): Promise<void>;
  shownIds(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  /**
   * Set once, at launch. Also gets the press that launched the app.
   * A background launch stays alive until the handler's promise settles.
   */
  handlePresses(handler: (press: NotificationPress) => Promise<void>): void;
}

/** How a user's alerts reach their phone. The same alert may come more than once. */
export interface PushGateway {
  register(userId: string): Unsubscribe;
  onMessage(listener: (alert: Alert) => void): Unsubscribe;
  /** Delivers what came while the app was asleep. */
  catchUp(userId: string): Promise<void>;
}
