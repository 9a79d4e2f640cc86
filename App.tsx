import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastOutlet } from '@/components/feedback/ToastOutlet';
import { createQueryClient } from '@/hooks/queryClient';
import { HapticsContext } from '@/hooks/useHaptics';
import { ServicesContext } from '@/hooks/useServices';
import { SessionContext } from '@/hooks/useSession';
import { Root } from '@/navigation/Root';
import type { Session } from '@/services/account/session';
import type { Services } from '@/services/ports/services';

export function App({ services, session }: { services: Services; session: Session }): ReactElement {
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar />
                <HapticsContext value={services.haptics}>
                  <Root />
                </HapticsContext>
                <ToastOutlet />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </SessionContext>
    </ServicesContext>
  );
}
