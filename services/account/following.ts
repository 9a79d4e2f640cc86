import { pick } from 'es-toolkit/object/pick';
import { createStore } from 'zustand/vanilla';

import { acceptedWearerIds, type CareLink } from '@/domain/account/careLink';
import type { Latest } from '@/domain/readings/latest';
import type { AccountScope } from '@/services/account/accountScope';
import type { Unsubscribe } from '@/services/async/signal';
import type { Store } from '@/services/async/store';

export interface FollowingState {
  /** Invitations to this user, and the wearers they follow. Unknown until the server answers. */
  links: CareLink[] | undefined;
  /** By wearer. Null for one who has published nothing yet. */
  latest: Record<string, Latest | null>;
  /** Whether updates have stopped, whatever the phone believes about its network. */
  isCutOff: boolean;
}

/** What a carer follows. It lives in memory only, so revoking leaves nothing on their phone. */
export interface Following extends Store<FollowingState> {
  /** Call once the user's address is proven. Until then the rules show them no links. */
  start(): void;
}

export function createFollowing(scope: AccountScope): Following {
  const { feeds } = scope.backend;
  const state = createStore<FollowingState>(() => ({
    links: undefined,
    latest: {},
    isCutOff: false,
  }));
  const watched = new Map<string, Unsubscribe>();

  function watch(wearerId: string): Unsubscribe {
    return feeds.latest(wearerId)(([published]) =>
      state.setState(({ latest }) => ({ latest: { ...latest, [wearerId]: published ?? null } })),
    );
  }

  // Firestore cuts a revoked carer's listener only when its data next changes.
  function watchOnly(wearerIds: string[]): void {
    for (const [wearerId, stop] of watched) {
      if (wearerIds.includes(wearerId)) continue;
      stop();
      watched.delete(wearerId);
    }
    for (const wearerId of wearerIds) {
      if (!watched.has(wearerId)) watched.set(wearerId, watch(wearerId));
    }
  }

  function receive(links: CareLink[]): void {
    const wearerIds = acceptedWearerIds(links);
    watchOnly(wearerIds);
    state.setState(({ latest }) => ({ links, latest: pick(latest, wearerIds), isCutOff: false }));
  }

  return {
    ...state,
    start() {
      const stop = feeds.linksOfCarer(scope.email)(receive, () =>
        state.setState({ isCutOff: true }),
      );
      scope.onClose(stop, () => watchOnly([]));
    },
  };
}
