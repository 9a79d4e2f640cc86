import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { CareLink } from '@/domain/account/careLink';
import type { CallableInput } from '@/domain/callables';
import { type Action, useAction } from '@/hooks/useAction';
import { type Live, useFeed } from '@/hooks/useFeed';
import { useServices } from '@/hooks/useServices';
import { useAccount } from '@/hooks/useSession';
import type { FollowingState } from '@/services/account/following';

type CareCall =
  | 'inviteCarer'
  | 'revokeCarer'
  | 'acceptInvitation'
  | 'declineInvitation'
  | 'stopFollowing'
  | 'answerSos';

export function useFollowing<Part>(select: (following: FollowingState) => Part): Part {
  return useStore(useAccount().following, select);
}

export function useFollowedLink(wearerId: string): CareLink | undefined {
  return useFollowing(({ links }) =>
    links?.find((link) => link.wearerId === wearerId && link.state === 'accepted'),
  );
}

export function useMyCarers(): Live<CareLink> {
  const { feeds } = useServices().backend;
  const { userId } = useAccount();
  return useFeed(useMemo(() => feeds.linksOfWearer(userId), [feeds, userId]));
}

/** Being a carer is a role, so each change to it is a call to the server. */
export function useCareCall<Name extends CareCall>(name: Name): Action<CallableInput<Name>> {
  const { backend } = useServices();
  return useAction(async (input) => void (await backend.call(name, input)));
}
