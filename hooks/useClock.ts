import { useCallback, useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/domain/time/durations';
import { formatAge } from '@/domain/time/elapsed';
import { useServices } from '@/hooks/useServices';
import { stopAll, type Unsubscribe } from '@/services/async/signal';

/** Works something out from the time every `stepMs`, and re-renders only when it changes. */
export function useClock<Value extends string | number | boolean | undefined>(
  select: (now: number) => Value,
  stepMs = 30 * SECOND_MS,
): Value {
  const { clock, foreground } = useServices();

  const subscribe = useCallback(
    (onTick: () => void) => {
      let cancelTimer: Unsubscribe | undefined;
      function tick(): void {
        cancelTimer?.();
        if (foreground.isInFront()) cancelTimer = clock.after(stepMs, tick);
        onTick();
      }
      tick();
      return stopAll(foreground.onChange(tick), () => cancelTimer?.());
    },
    [clock, foreground, stepMs],
  );

  return useSyncExternalStore(subscribe, () => select(clock.now()));
}

export function useAge(at: number | undefined): string | undefined {
  return useClock((now) => (at === undefined ? undefined : formatAge(at, now)));
}
