import { type ReactElement, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { isCountingDown, type SosEvent } from '@/domain/sos/sosEvent';
import { useSos } from '@/hooks/useSos';
import { SosCountdown } from '@/screens/sos/SosCountdown';
import { SosOutcome } from '@/screens/sos/SosOutcome';
import { CrashBoundary } from '@/screens/status/CrashBoundary';

export function SosTrigger({ event }: { event: SosEvent }): ReactElement {
  const { hide } = useSos();

  useEffect(() => {
    Keyboard.dismiss();
    // Android's back button must not reach the screen underneath.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      hide();
      return true;
    });
    return () => subscription.remove();
  }, [hide]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <CrashBoundary onBack={hide}>
        {isCountingDown(event) ? (
          <SosCountdown event={event} />
        ) : (
          <SosOutcome key={event.id} event={event} />
        )}
      </CrashBoundary>
    </View>
  );
}
