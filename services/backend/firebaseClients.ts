import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, initializeFirestore } from 'firebase/firestore';
import {
  type Firestore as RestFirestore,
  initializeFirestore as initializeRestFirestore,
} from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

export interface FirebaseSettings {
  appName: string;
  options: FirebaseOptions;
  persistence: Persistence;
  forceLongPolling: boolean;
}

export interface FirebaseClients {
  auth: Auth;
  /** For listeners and small writes, which it sends strictly in order on one stream. */
  live: Firestore;
  /** For readings, so that a backlog never stands in front of an alert. It has no cache. */
  rest: RestFirestore;
  functions: Functions;
}

export function openFirebase(settings: FirebaseSettings): FirebaseClients {
  const app = initializeApp(settings.options, settings.appName);
  return {
    auth: initializeAuth(app, { persistence: settings.persistence }),
    live: initializeFirestore(app, {
      ignoreUndefinedProperties: true,
      experimentalForceLongPolling: settings.forceLongPolling,
    }),
    rest: initializeRestFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
  };
}
