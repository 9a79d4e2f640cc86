import firebaseJson from '@/firebase.json';

/** The emulators keep a `demo-` project away from every real Firebase service. */
export const DEV_PROJECT_ID = 'demo-wristward';

export const METRO_PORT = 8081;

/** The functions find it through functions/.env.demo-wristward. */
export const SMTP_PORT = 1025;

const { auth, firestore, functions } = firebaseJson.emulators;

export const DEV_SERVER = {
  projectId: DEV_PROJECT_ID,
  host: firestore.host,
  authPort: auth.port,
  firestorePort: firestore.port,
  functionsPort: functions.port,
};
