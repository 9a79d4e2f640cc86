import type { Alert } from '@/domain/alerts/alert';
import { createSignal } from '@/services/async/signal';
import type { Backend } from '@/services/backend/backend';
import type { PushGateway } from '@/services/ports/notifier';

/** Push without a vendor: it reaches a running app, and a sleeping one when its task next runs. */
export function createListenerPushGateway({ feeds, queries }: Backend): PushGateway {
  const messages = createSignal<Alert>();

  function deliver(newestFirst: Alert[]): void {
    [...newestFirst].reverse().forEach(messages.emit);
  }

  return {
    register: (userId) => feeds.unreadAlerts(userId)(deliver),
    onMessage: messages.on,
    catchUp: async (userId) => deliver(await queries.unreadAlerts(userId)),
  };
}
