import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DialogsHiddenContext } from '@/components/feedback/Dialog';
import { useIsCaughtUp, useSettings } from '@/hooks/account/useSettings';
import { useQueryUpkeep } from '@/hooks/useQueryUpkeep';
import { useShownSos } from '@/hooks/useSos';
import { SignedInStack } from '@/navigation/SignedInStack';
import { NameScreen } from '@/screens/onboarding/NameScreen';
import { SosTrigger } from '@/screens/sos/SosTrigger';
import { CrashBoundary } from '@/screens/status/CrashBoundary';
import { LoadingAccountScreen } from '@/screens/status/LoadingAccountScreen';

/** SOS stands outside the navigator, so that it covers any screen and outlives a crash in one. */
export function SignedInApp({ dialog }: { dialog: ReactElement }): ReactElement {
  const sosEvent = useShownSos();
  const isSosShowing = sosEvent !== undefined;
  useQueryUpkeep();

  return (
    <>
      <DialogsHiddenContext value={isSosShowing}>
        {/* Not collapsable, or hiding it would detach and reattach every native screen. */}
        <View collapsable={false} aria-hidden={isSosShowing} style={StyleSheet.absoluteFill}>
          <CrashBoundary>
            <Screens />
          </CrashBoundary>
          {dialog}
        </View>
      </DialogsHiddenContext>
      {sosEvent && <SosTrigger event={sosEvent} />}
    </>
  );
}

function Screens(): ReactElement {
  const isCaughtUp = useIsCaughtUp();
  const needsName = useSettings(({ isLoaded, user }) => isLoaded && !user);
  if (!isCaughtUp) return <LoadingAccountScreen />;
  return needsName ? <NameScreen /> : <SignedInStack />;
}
