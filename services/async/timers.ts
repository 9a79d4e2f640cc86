import { Failure } from '@/domain/failure';
import type { Store } from '@/services/async/store';
import type { Clock } from '@/services/ports/clock';

export function pause(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.after(delayMs, resolve));
}

/** Gives up waiting, but cannot stop the work: it may still take effect later. */
export function withDeadline<Result>(
  clock: Clock,
  limitMs: number,
  work: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.after(limitMs, () => reject(new Failure('timeout')));
    work.finally(cancelTimer).then(resolve, reject);
  });
}

/** Resolves to whether the store's state came to pass `test` in time. */
export function waitUntil<State>(
  clock: Clock,
  limitMs: number,
  store: Store<State>,
  test: (state: State) => boolean,
): Promise<boolean> {
  if (test(store.getState())) return Promise.resolve(true);
  return new Promise((resolve) => {
    const cancelTimer = clock.after(limitMs, () => finish(false));
    const unsubscribe = store.subscribe((state) => test(state) && finish(true));
    function finish(passed: boolean): void {
      cancelTimer();
      unsubscribe();
      resolve(passed);
    }
  });
}
