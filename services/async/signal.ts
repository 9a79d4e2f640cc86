export type Unsubscribe = () => void;

export interface Signal<Value> {
  on(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    on(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
}

export function stopAll(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((stop) => stop());
}
