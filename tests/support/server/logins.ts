import { randomUUID } from 'node:crypto';

import { post } from '@/tests/support/server/emulatorApi';
import { EMULATORS, PROJECT_ID, urlOf } from '@/tests/support/server/emulators';

const API = `${urlOf(EMULATORS.auth)}/identitytoolkit.googleapis.com/v1`;

export interface TestUser {
  id: string;
  name: string;
  email: string;
  password: string;
  isProven: boolean;
}

/** Test files share one project and run at the same time, so no address is used twice. */
export function freshEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** A password login with no profile. */
export async function createLogin({
  name = 'Walter',
  email = freshEmail(),
  password = 'correct horse',
  isProven = true,
}: Partial<Omit<TestUser, 'id'>> = {}): Promise<TestUser> {
  const login = { email, password, emailVerified: isProven };
  const { localId } = await post<{ localId: string }>(
    `${API}/projects/${PROJECT_ID}/accounts`,
    login,
  );
  return { id: localId, name, email, password, isProven };
}

export async function loginExists(email: string): Promise<boolean> {
  const lookUp = `${API}/projects/${PROJECT_ID}/accounts:lookup`;
  return 'users' in (await post<object>(lookUp, { email: [email] }));
}

async function signIn(method: string, credentials: object): Promise<string> {
  const body = { ...credentials, returnSecureToken: true };
  return (await post<{ idToken: string }>(`${API}/accounts:${method}?key=demo`, body, {})).idToken;
}

export function idTokenByPassword({ email, password }: TestUser): Promise<string> {
  return signIn('signInWithPassword', { email, password });
}

export function idTokenByCustomToken(token: string): Promise<string> {
  return signIn('signInWithCustomToken', { token });
}
