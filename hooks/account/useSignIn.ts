import { useEffect, useState } from 'react';

import { type EmailedCode, parseSignInLink } from '@/domain/account/credentials';
import { type Action, useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { signUp, type SignUpDetails } from '@/services/account/signUp';
import { usePasswordEnded } from '@/stores/passwordEnded';

interface Credentials {
  email: string;
  password: string;
}

export function useSignIn(): Action<Credentials> {
  const { auth } = useServices().backend;
  return useAction(({ email, password }) => auth.signIn(email, password));
}

export function useSignUp(): Action<SignUpDetails> {
  const services = useServices();
  const session = useSession();
  return useAction((details) => signUp(services, session, details));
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
        (next, before) =>
          before.status === 'signedOut' && next.status === 'signedIn' && setLinked(undefined),
      ),
    [session],
  );
  return [linked, () => setLinked(undefined)];
}

export function useSetPassword(): Action<{ password: string }> {
  const { auth } = useServices().backend;
  return useAction(({ password }) => auth.setPassword(password));
}
