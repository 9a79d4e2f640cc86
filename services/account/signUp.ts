import type { Session } from '@/services/account/session';
import { waitUntil } from '@/services/async/timers';
import { REQUEST_LIMIT_MS } from '@/services/backend/request';
import type { Services } from '@/services/ports/services';

export interface SignUpDetails {
  displayName: string;
  email: string;
  password: string;
}

export async function signUp(
  { backend, clock }: Services,
  session: Session,
  { displayName, email, password }: SignUpDetails,
): Promise<void> {
  await backend.auth.signUp(email, password);
  await waitUntil(clock, REQUEST_LIMIT_MS, session.state, ({ status }) => status === 'signedIn');
  const settings = (await session.account())?.settings;
  if (!settings) return;

  // Saved any sooner, the profile could cross with the server's first answer that there is none.
  await waitUntil(clock, REQUEST_LIMIT_MS, settings.state, ({ isLoaded }) => isLoaded);
  await settings.saveProfile({ displayName });
}
