import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, disableNetwork } from 'firebase/firestore';
import { connectFirestoreEmulator as connectRestEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { Unsubscribe } from '@/services/async/signal';
import type { FirebaseClients } from '@/services/backend/firebaseClients';
import type { Network } from '@/services/ports/phone';

export interface EmulatorAddresses {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

/** Call straight after `openFirebase`, before any client is used. */
export function connectToEmulators(
  { auth, live, rest, functions }: FirebaseClients,
  { host, authPort, firestorePort, functionsPort }: EmulatorAddresses,
): void {
  connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(live, host, firestorePort);
  connectRestEmulator(rest, host, firestorePort);
  connectFunctionsEmulator(functions, host, functionsPort);
}

/**
 * Makes a stand-in network's outage real for Firestore's streams, which the app keeps trying
 * while offline. The app restarts them by itself when the network returns.
 */
export function cutStreamsWhileOffline({ live }: FirebaseClients, network: Network): Unsubscribe {
  function cutIfOffline(): void {
    if (!network.isOnline()) void disableNetwork(live);
  }
  cutIfOffline();
  return network.onChange(cutIfOffline);
}
