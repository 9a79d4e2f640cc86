import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';

/** Firebase Auth answers a look-up that finds nobody with an error. */
export async function ifFound(lookUp: Promise<UserRecord>): Promise<UserRecord | undefined> {
  try {
    return await lookUp;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')
      return undefined;
    throw error;
  }
}
