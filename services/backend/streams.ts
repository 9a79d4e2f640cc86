import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import { SECOND_MS } from '@/domain/time/durations';
import type { BackendServices } from '@/services/backend/request';

const TIME_TO_CONNECT_MS = 30 * SECOND_MS;

/**
 * Left alone, Firestore's streams wait out a backoff of up to a minute when the network
 * returns, sit on a connection that has gone silent, and keep an outdated token.
 */
export interface Streams {
  restart(): Promise<void>;
  /** Leaves a recent restart alone, since a slow network needs time to connect. */
  restartIfStalled(): Promise<void>;
}

export function createStreams(db: Firestore, { clock, network }: BackendServices): Streams {
  let restartedAt = -Infinity;

  async function restart(): Promise<void> {
    if (!network.isOnline()) return;
    restartedAt = clock.now();
    // The SDK runs these in order. Asking for both at once leaves no gap for another call.
    await Promise.all([disableNetwork(db), enableNetwork(db)]);
  }

  return {
    restart,
    async restartIfStalled() {
      if (clock.now() - restartedAt >= TIME_TO_CONNECT_MS) await restart();
    },
  };
}
