import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { isFailure } from '@/domain/failure';
import { paths } from '@/domain/paths';
import type { AccountScope } from '@/services/account/accountScope';
import type { OwnAlerts } from '@/services/alerts/ownAlerts';
import { createRetryLoop } from '@/services/async/retryLoop';
import type { Store } from '@/services/async/store';

export interface ReadMarks {
  /** Alerts read on this phone, whether or not the server knows yet. */
  ids: Store<string[]>;
  mark(alertIds: string[]): void;
  flush(): Promise<void>;
}

export async function openReadMarks(scope: AccountScope, ownAlerts: OwnAlerts): Promise<ReadMarks> {
  const { documents } = scope.backend;
  const queued = await scope.local.open('readMarks', z.array(z.string()), []);
  const ids = createStore(queued.getState);
  const loop = createRetryLoop(scope, sendQueued);

  async function send(alertId: string): Promise<void> {
    const path = `${paths.alerts(scope.userId)}/${alertId}`;
    try {
      await documents.update(path, { read: true });
    } catch (error) {
      // The server removes a carer's alerts when their link ends.
      const isGone = !isFailure(error, 'timeout') && !(await documents.exists(path));
      if (!isGone) throw error;
    }
  }

  async function sendQueued(stopped: AbortSignal): Promise<void> {
    const onServer = without(queued.getState(), ...ownAlerts.state.getState().queued);
    for (const alertId of onServer) {
      if (stopped.aborted) return;
      await send(alertId);
      await queued.set(without(queued.getState(), alertId));
    }
  }

  scope.onClose(loop.stop, ownAlerts.state.subscribe(loop.run));

  return {
    ids,
    flush: loop.run,
    mark(alertIds) {
      void queued.set(union(queued.getState(), alertIds));
      ids.setState(union(ids.getState(), alertIds), true);
      void loop.run();
    },
  };
}
