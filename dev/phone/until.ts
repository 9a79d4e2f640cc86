import { MINUTE_MS } from '@/domain/time/durations';
import { systemClock } from '@/platform/systemClock';
import type { Store } from '@/services/async/store';
import { waitUntil } from '@/services/async/timers';

/** Waits in real time, since the emulators do not follow a phone's manual clock. */
export async function until<State>(
  store: Store<State>,
  test: (state: State) => boolean,
): Promise<void> {
  const hasPassed = await waitUntil(systemClock, MINUTE_MS, store, test);
  if (!hasPassed) throw new Error(`Gave up waiting for ${test}.`);
}
