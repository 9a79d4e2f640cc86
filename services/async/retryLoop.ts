import { isUnexpected } from '@/domain/failure';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import type { Unsubscribe } from '@/services/async/signal';
import type { Services } from '@/services/ports/services';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;

export interface RetryLoop {
  /** Resolves, never rejects, once a pass that began after this call has ended. */
  run(): Promise<void>;
  stop(): void;
}

/** Runs one pass at a time, and repeats a failed one after longer and longer waits. */
export function createRetryLoop(
  { clock, reportError }: Pick<Services, 'clock' | 'reportError'>,
  pass: (stopped: AbortSignal) => Promise<void>,
): RetryLoop {
  const stopper = new AbortController();
  let running: Promise<void> | undefined;
  let isWanted = false;
  let retryMs = FIRST_RETRY_MS;
  let cancelRetry: Unsubscribe | undefined;

  async function attempt(): Promise<void> {
    cancelRetry?.();
    if (stopper.signal.aborted) return;
    try {
      await pass(stopper.signal);
      retryMs = FIRST_RETRY_MS;
    } catch (error) {
      if (stopper.signal.aborted) return;
      if (isUnexpected(error)) reportError(error);
      cancelRetry = clock.after(retryMs, run);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }
  }

  async function attemptWhileWanted(): Promise<void> {
    while (isWanted) {
      isWanted = false;
      await attempt();
    }
    running = undefined;
  }

  function run(): Promise<void> {
    isWanted = true;
    running ??= attemptWhileWanted();
    return running;
  }

  return {
    run,
    stop() {
      stopper.abort();
      cancelRetry?.();
    },
  };
}
