import { createSignal, type Unsubscribe } from '@/services/async/signal';

export interface Flag {
  get(): boolean;
  /** Tells listeners only if the value is new. */
  set(value: boolean): void;
  onChange(listener: (value: boolean) => void): Unsubscribe;
}

export function createFlag(initial: boolean): Flag {
  const changes = createSignal<boolean>();
  let value = initial;
  return {
    get: () => value,
    set(next) {
      if (next === value) return;
      value = next;
      changes.emit(next);
    },
    onChange: changes.on,
  };
}
