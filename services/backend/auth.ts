import {
  type Auth,
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
} from 'firebase/auth';
import { z } from 'zod';

import { Failure } from '@/domain/failure';
import type { Unsubscribe } from '@/services/async/signal';
import type { Request } from '@/services/backend/request';

export const loginSchema = z.object({
  userId: z.string(),
  email: z.string(),
  isProven: z.boolean(),
});
export type Login = z.infer<typeof loginSchema>;

export interface AuthApi {
  /** The first call can take a minute: Firebase checks a restored login with the server. */
  onChange(listener: (login: Login | undefined) => void): Unsubscribe;
  signUp(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  signInWithToken(token: string): Promise<void>;
  setPassword(password: string): Promise<void>;
  signOut(): Promise<void>;
}

function loginOf(user: User | null): Login | undefined {
  if (!user?.email) return undefined;
  return { userId: user.uid, email: user.email, isProven: user.emailVerified };
}

export function createAuthApi(auth: Auth, request: Request): AuthApi {
  return {
    onChange: (listener) => onIdTokenChanged(auth, (user) => listener(loginOf(user))),
    async signUp(email, password) {
      await request(() => createUserWithEmailAndPassword(auth, email, password));
    },
    async signIn(email, password) {
      await request(() => signInWithEmailAndPassword(auth, email, password));
    },
    async signInWithToken(token) {
      await request(() => signInWithCustomToken(auth, token));
    },
    async setPassword(password) {
      const user = auth.currentUser;
      if (!user) throw new Failure('refused');
      await request(() => updatePassword(user, password));
    },
    signOut: () => signOut(auth),
  };
}
