import { createContext } from 'react';
import { useStore } from 'zustand';

import { useProvided } from '@/hooks/useServices';
import type { Account } from '@/services/account/account';
import type { Session, SessionState } from '@/services/account/session';
import type { Login } from '@/services/backend/auth';

export const SessionContext = createContext<Session | undefined>(undefined);
export const SignedInContext = createContext<{ login: Login; account: Account } | undefined>(
  undefined,
);

export function useSession(): Session {
  return useProvided(SessionContext);
}

export function useSessionState(): SessionState {
  return useStore(useSession().state);
}

export function useLogin(): Login {
  return useProvided(SignedInContext).login;
}

export function useAccount(): Account {
  return useProvided(SignedInContext).account;
}
