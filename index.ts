import { readFirebaseProject } from '@/platform/firebaseProject';
import { createKeychainPersistence } from '@/platform/keychainPersistence';
import { createPhoneServices } from '@/platform/phoneServices';
import { createListenerPushGateway } from '@/services/alerts/listenerPushGateway';
import { createBackend } from '@/services/backend/backend';
import { openFirebase } from '@/services/backend/firebaseClients';
import { startApp } from '@/startApp';

// Expo fills in only the variables that are spelled out in full.
const project = readFirebaseProject({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIRESTORE_LONG_POLLING: process.env.EXPO_PUBLIC_FIRESTORE_LONG_POLLING,
});

const phone = createPhoneServices();
const firebase = openFirebase({
  ...project,
  appName: 'wristward',
  persistence: createKeychainPersistence(),
});
const backend = createBackend(firebase, phone);

startApp({ ...phone, backend, push: createListenerPushGateway(backend) });
