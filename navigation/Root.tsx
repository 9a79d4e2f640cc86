import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { useLinkedCode } from '@/hooks/account/useSignIn';
import { SignedInContext, useSessionState } from '@/hooks/useSession';
import { SignedInApp } from '@/navigation/SignedInApp';
import { SignedOutStack } from '@/navigation/SignedOutStack';
import { PasswordEndedDialog } from '@/screens/onboarding/PasswordEndedDialog';
import { SignInLinkDialog } from '@/screens/onboarding/SignInLinkDialog';
import { StorageFailedScreen } from '@/screens/status/StorageFailedScreen';
import { fonts } from '@/theme/fonts';

export function Root(): ReactElement | null {
  const session = useSessionState();
  const [linked, clearLinked] = useLinkedCode();
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const isReady = session.status !== 'starting' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  if (session.status === 'storageFailed') return <StorageFailedScreen />;

  const linkDialog = linked && (
    <SignInLinkDialog key={linked.code} linked={linked} onClose={clearLinked} />
  );
  if (session.status !== 'signedIn') {
    return (
      <>
        <SignedOutStack />
        {linkDialog}
      </>
    );
  }
  return (
    <SignedInContext key={session.login.userId} value={session}>
      <SignedInApp dialog={linkDialog ?? <PasswordEndedDialog />} />
    </SignedInContext>
  );
}
