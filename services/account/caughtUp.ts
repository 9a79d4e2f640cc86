import { z } from 'zod';

import type { AccountScope } from '@/services/account/accountScope';
import type { Store } from '@/services/async/store';

export const CAUGHT_UP = 'caughtUp';

/**
 * Whether this phone has had the account's data from the server since signing in. The bracelet
 * waits for that, or its history would repeat old alarms and start the counters over.
 * It has its own key, so one unreadable value later does not make the bracelet wait again.
 */
export async function openCaughtUp(
  { local, onClose }: AccountScope,
  sources: Store<{ isLoaded: boolean }>[],
): Promise<Store<boolean>> {
  const isCaughtUp = await local.open(CAUGHT_UP, z.boolean(), false);

  function check(): void {
    const areAllLoaded = sources.every((source) => source.getState().isLoaded);
    if (areAllLoaded && !isCaughtUp.getState()) void isCaughtUp.set(true);
  }

  onClose(...sources.map((source) => source.subscribe(check)));
  check();
  return isCaughtUp;
}
