import type { Unsubscribe } from '@/services/async/signal';
import type { Clock } from '@/services/ports/clock';

/** Calls `tick` with 1, 2, 3 and so on, starting one interval from now. */
export function repeat(
  clock: Clock,
  intervalMs: number,
  tick: (count: number) => void,
): Unsubscribe {
  let count = 0;
  let cancel = clock.after(intervalMs, next);
  function next(): void {
    cancel = clock.after(intervalMs, next);
    count += 1;
    tick(count);
  }
  return () => cancel();
}
