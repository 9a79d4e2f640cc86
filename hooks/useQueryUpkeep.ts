import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { acceptedWearerIds } from '@/domain/account/careLink';
import { queryKeys } from '@/hooks/queryClient';
import { useServices } from '@/hooks/useServices';
import { useAccount } from '@/hooks/useSession';
import type { FollowingState } from '@/services/account/following';
import { stopAll } from '@/services/async/signal';
import { onChangeOf } from '@/services/async/store';

/** Refreshes cached queries when their data changes, and drops those the user may no longer see. */
export function useQueryUpkeep(): void {
  const client = useQueryClient();
  const { foreground, network } = useServices();
  const { userId, readings, following } = useAccount();

  useEffect(() => {
    // With the phone in a pocket nobody is looking, and each refetch would cost reads.
    function refresh(queryKey: string[]): void {
      void client.invalidateQueries({
        queryKey,
        refetchType: foreground.isInFront() ? 'active' : 'none',
      });
    }

    function onFollowingChange(next: FollowingState, before: FollowingState): void {
      const stillFollowed = acceptedWearerIds(next.links ?? []);
      for (const wearerId of acceptedWearerIds(before.links ?? [])) {
        const queryKey = queryKeys.wearer(wearerId);
        if (!stillFollowed.includes(wearerId)) client.removeQueries({ queryKey });
        else if (next.latest[wearerId] !== before.latest[wearerId]) refresh(queryKey);
      }
    }

    return stopAll(
      readings.onDayChange(() => refresh(queryKeys.stored)),
      onChangeOf(
        readings.latest,
        ({ revision }) => revision,
        () => refresh(queryKeys.wearer(userId)),
      ),
      following.subscribe(onFollowingChange),
      network.onChange(() => refresh(queryKeys.server)),
      foreground.onChange(() => refresh(queryKeys.all)),
      () => client.removeQueries(),
    );
  }, [client, foreground, network, userId, readings, following]);
}
