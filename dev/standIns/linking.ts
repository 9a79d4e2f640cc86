import { createSignal, type Unsubscribe } from '@/services/async/signal';
import type { Linking } from '@/services/ports/phone';

export type Destination = 'settings' | 'bluetoothSettings' | `tel:${string}`;

export interface FakeLinking extends Linking {
  opened: Destination[];
  onOpen(listener: (destination: Destination) => void): Unsubscribe;
  /** Opens a link in the running app. */
  deliverUrl(url: string): void;
  setCanCall(canCall: boolean): void;
}

export function createFakeLinking(launchUrl?: string): FakeLinking {
  const opened: Destination[] = [];
  const opens = createSignal<Destination>();
  const urls = createSignal<string>();
  let canCall = true;

  async function open(destination: Destination): Promise<void> {
    opened.push(destination);
    opens.emit(destination);
  }

  return {
    opened,
    onOpen: opens.on,
    deliverUrl: urls.emit,
    openSettings: () => open('settings'),
    openBluetoothSettings: () => open('bluetoothSettings'),
    async call(phone) {
      if (!canCall) throw new Error(`Unable to open URL: tel:${phone}`);
      await open(`tel:${phone}`);
    },
    onUrl(listener) {
      if (launchUrl) queueMicrotask(() => listener(launchUrl));
      return urls.on(listener);
    },
    setCanCall(next) {
      canCall = next;
    },
  };
}
