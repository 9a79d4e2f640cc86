import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/services/async/signal';

/** A service's live state. Only that service can change it. */
export type Store<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** Calls `listener` when the selected part of the state becomes another value. */
export function onChangeOf<State, Part>(
  store: Store<State>,
  select: (state: State) => Part,
  listener: (part: Part) => void,
): Unsubscribe {
  let part = select(store.getState());
  return store.subscribe(() => {
    const next = select(store.getState());
    if (next === part) return;
    part = next;
    listener(next);
  });
}
