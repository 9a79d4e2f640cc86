import { type Action, useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useAccount, useSession } from '@/hooks/useSession';

/** Uploads what it can, and gives the count of changes left on the phone. */
export function useUploadUnsent(): Action<void, number> {
  const { network } = useServices();
  const account = useAccount();
  return useAction(async () => {
    if (network.isOnline()) await account.flush();
    return (await account.unsent()).count;
  });
}

export function useSignOut(): Action {
  return useAction(useSession().signOut);
}

export function useDeleteAccount(): Action {
  return useAction(useSession().deleteAccount);
}
