import { useEffect, useState } from 'react';

import { type EmailedCode, parseSignInLink } from '@/domain/account/credentials';
import { type Action, useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { waitUntil } from '@/services/async/timers';
import { REQUEST_LIMIT_MS } from '@/services/backend/request';
import { usePasswordEnded } from '@/stores/passwordEnded';

interface Credentials {
  email: string;
  password: string;
}

export function useSignIn(): Action<Credentials> {
  const { auth } = useServices().backend;
  return useAction(({ email, password }) => auth.signIn(email, password));
}

export function useSignUp(): Action<Credentials & { displayName: string }> {
  const { backend, clock } = useServices();
  const session = useSession();
  return useAction(async ({ email, password, displayName }) => {
    await backend.auth.signUp(email, password);
    await waitUntil(clock, REQUEST_LIMIT_MS, session.state, ({ status }) => status === 'signedIn');
    const settings = (await session.account())?.settings;
    if (!settings) return;
    // Saved any sooner, the profile could cross with the server's first answer that there is none.
    await waitUntil(clock, REQUEST_LIMIT_MS, settings.state, ({ isLoaded }) => isLoaded);
    await settings.saveProfile({ displayName });
  });
}

export function useRequestCode(): Action<{ email: string }> {
  const { backend } = useServices();
  return useAction(({ email }) => backend.call('requestCode', { email }));
}

/** Signs in, or proves the address of someone who is signed in already. */
export function useRedeemCode(): Action<EmailedCode> {
  const { backend } = useServices();
  return useAction(async (emailed) => {
    const { token, passwordEnded } = await backend.call('redeemCode', emailed);
    // Noted first, because the server says it only once and signing in can still fail.
    if (passwordEnded) usePasswordEnded.setState(true);
    await backend.auth.signInWithToken(token);
  });
}

/** The code in an emailed link that the user has tapped, and a way to put it aside. */
export function useLinkedCode(): [EmailedCode | undefined, () => void] {
  const { linking } = useServices();
  const session = useSession();
  const [linked, setLinked] = useState<EmailedCode>();
  useEffect(() => linking.onUrl((url) => setLinked(parseSignInLink(url))), [linking]);
  // Signing in takes away the screens that would have put the used code aside.
  useEffect(
    () =>
      session.state.subscribe(
        (now, before) =>
          before.status === 'signedOut' && now.status === 'signedIn' && setLinked(undefined),
      ),
    [session],
  );
  return [linked, () => setLinked(undefined)];
}

export function useSetPassword(): Action<{ password: string }> {
  const { auth } = useServices().backend;
  return useAction(({ password }) => auth.setPassword(password));
}
