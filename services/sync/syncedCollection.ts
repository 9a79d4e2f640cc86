import { keyBy } from 'es-toolkit/array/keyBy';
import { without } from 'es-toolkit/array/without';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { z } from 'zod';

import { isFailure } from '@/domain/failure';
import type { AccountScope } from '@/services/account/accountScope';
import { createRetryLoop } from '@/services/async/retryLoop';
import type { Store } from '@/services/async/store';
import type { Feed } from '@/services/backend/feeds';
import type { Queue } from '@/services/sync/queue';

export interface CollectionState<Item> {
  items: Record<string, Item>;
  /** Ids whose newest state is still to be sent. One with no item is a deletion. */
  queued: string[];
  /** Whether this phone has ever had the server's copy. */
  isLoaded: boolean;
}

/** Small documents that change on the phone first, and reach Firestore when they can. */
export interface SyncedCollection<Item> extends Queue {
  state: Store<CollectionState<Item>>;
  all(): Item[];
  put(...items: Item[]): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface CollectionOptions<Item> {
  name: string;
  path: string;
  schema: z.ZodType<Item>;
  idOf(item: Item): string;
  feed: Feed<Item>;
  /** The server keeps the first copy it gets, so another phone's copy is as good as ours. */
  isCreateOnly?: boolean;
}

export async function openSyncedCollection<Item extends object>(
  scope: AccountScope,
  { name, path, schema, idOf, feed, isCreateOnly }: CollectionOptions<Item>,
): Promise<SyncedCollection<Item>> {
  const { documents } = scope.backend;
  const stateSchema = z.object({
    items: z.record(z.string(), schema),
    queued: z.array(z.string()),
    isLoaded: z.boolean(),
  });
  const empty: CollectionState<Item> = { items: {}, queued: [], isLoaded: false };
  const state = await scope.local.open(name, stateSchema, empty);
  const loop = createRetryLoop(scope, sendQueued);

  async function send(id: string, item: Item | undefined): Promise<void> {
    const documentPath = `${path}/${id}`;
    try {
      await (item ? documents.set(documentPath, item) : documents.remove(documentPath));
    } catch (error) {
      if (!isFailure(error, 'refused')) throw error;
      // If it is the login that is refused, and not the item, this read fails too.
      const exists = await documents.exists(documentPath);
      if (isCreateOnly && exists) return;
      await scope.local.setAside(`${name}/${id}`, JSON.stringify(item ?? null));
    }
  }

  // Newest first and one at a time, so that what has just happened never waits for a backlog.
  async function sendQueued(stopped: AbortSignal): Promise<void> {
    while (!stopped.aborted) {
      const { items, queued } = state.getState();
      const id = queued[queued.length - 1];
      if (id === undefined) return;
      await send(id, items[id]);

      const current = state.getState();
      if (current.items[id] === items[id])
        void state.set({ ...current, queued: without(current.queued, id) });
    }
  }

  function change(items: Record<string, Item>, ids: string[]): Promise<void> {
    const current = state.getState();
    const written = state.set({
      ...current,
      items,
      queued: [...without(current.queued, ...ids), ...ids],
    });
    void loop.run();
    return written;
  }

  function receive(fromServer: Item[]): void {
    const current = state.getState();
    const items = {
      ...omit(keyBy(fromServer, idOf), current.queued),
      ...pick(current.items, current.queued),
    };
    if (current.isLoaded && JSON.stringify(items) === JSON.stringify(current.items)) return;
    void state.set({ ...current, items, isLoaded: true });
  }

  scope.onClose(loop.stop, feed(receive));

  return {
    state,
    all: () => Object.values(state.getState().items),
    put: (...items) =>
      change({ ...state.getState().items, ...keyBy(items, idOf) }, items.map(idOf)),
    remove: (id) => change(omit(state.getState().items, [id]), [id]),
    flush: loop.run,
    async unsent() {
      const { items, queued } = state.getState();
      const kept: CollectionState<Item> = { ...empty, items: pick(items, queued), queued };
      return { count: queued.length, values: queued.length > 0 ? { [name]: kept } : {} };
    },
  };
}
