import { z } from 'zod';

import type { FirebaseSettings } from '@/services/backend/firebaseClients';

const required = z.string('is missing').trim().min(1, 'is missing');

const variablesSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: required,
  EXPO_PUBLIC_FIREBASE_APP_ID: required,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: required,
  EXPO_PUBLIC_FIRESTORE_LONG_POLLING: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['true', 'false', ''], 'must be true or false'))
    .optional(),
});

type Variables = Partial<z.input<typeof variablesSchema>>;

/** Throws an error that names every variable that is missing or wrong. */
export function readFirebaseProject(
  variables: Variables,
): Pick<FirebaseSettings, 'options' | 'forceLongPolling'> {
  const { data, error } = variablesSchema.safeParse(variables);
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
    throw new Error(`${faults.join(' ')} See .env.example.`);
  }
  return {
    options: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    forceLongPolling: data.EXPO_PUBLIC_FIRESTORE_LONG_POLLING === 'true',
  };
}
