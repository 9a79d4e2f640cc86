import type { Alert } from '@/domain/alerts/alert';
import { createSignal, stopAll } from '@/services/async/signal';
import type { PushGateway } from '@/services/ports/notifier';

export interface FakePushGateway extends PushGateway {
  registeredUserId(): string | undefined;
  /** Delivers an alert that the server never made. */
  emit(alert: Alert): void;
}

/** Passes on everything from `real`, so that the server's alerts still arrive. */
export function createFakePushGateway(real: PushGateway): FakePushGateway {
  const emitted = createSignal<Alert>();
  let registeredUserId: string | undefined;

  return {
    registeredUserId: () => registeredUserId,
    emit: emitted.emit,
    register(userId) {
      registeredUserId = userId;
      return stopAll(real.register(userId), () => (registeredUserId = undefined));
    },
    onMessage: (listener) => stopAll(real.onMessage(listener), emitted.on(listener)),
    catchUp: (userId) => real.catchUp(userId),
  };
}
