import * as ExpoLinking from 'expo-linking';
import { Platform } from 'react-native';

import { reportError } from '@/platform/reportError';
import { createSignal } from '@/services/async/signal';
import type { Linking } from '@/services/ports/phone';

function openBluetoothSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? ExpoLinking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
    : ExpoLinking.openSettings();
}

async function call(phone: string): Promise<void> {
  const url = `tel:${phone}`;
  try {
    await ExpoLinking.openURL(url);
  } catch (error) {
    // iOS asks before it dials, and also rejects when the answer is Cancel.
    const wasDeclined = Platform.OS === 'ios' && (await ExpoLinking.canOpenURL(url));
    if (!wasDeclined) throw error;
  }
}

export function createLinking(): Linking {
  const urls = createSignal<string>();
  let reportedLaunchUrl: string | undefined;

  ExpoLinking.addEventListener('url', ({ url }) => urls.emit(url));

  // The phone keeps giving the same launch link, but the code in it works only once.
  async function reportLaunchUrl(): Promise<void> {
    const url = await ExpoLinking.getInitialURL();
    if (url === null || url === reportedLaunchUrl) return;
    reportedLaunchUrl = url;
    urls.emit(url);
  }

  return {
    openSettings: ExpoLinking.openSettings,
    openBluetoothSettings,
    call,
    onUrl(listener) {
      // Asked each time, since Android can launch the screens anew while JavaScript lives on.
      reportLaunchUrl().catch(reportError);
      return urls.on(listener);
    },
  };
}
