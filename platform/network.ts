import * as NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import { reportError } from '@/platform/reportError';
import { createSignal } from '@/services/async/signal';
import type { Foreground, Network } from '@/services/ports/phone';

export function createNetwork(foreground: Foreground): Network {
  const changes = createSignal<boolean>();
  let isConnected = true;

  // NetInfo would otherwise poll a Google address. Configuring drops listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const wasConnected = isConnected;
    isConnected = state.isConnected !== false;
    if (isConnected !== wasConnected) changes.emit(isConnected);
  });
  foreground.onChange((isInFront) => {
    if (isInFront) NetInfo.refresh().catch(reportError);
  });

  // iOS misses changes in the background, and an old "offline" must not hold back an SOS.
  function mayBeOutOfDate(): boolean {
    return Platform.OS === 'ios' && !foreground.isInFront();
  }

  return { isOnline: () => isConnected || mayBeOutOfDate(), onChange: changes.on };
}
