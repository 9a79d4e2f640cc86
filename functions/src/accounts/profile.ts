import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import {
  DEFAULT_PREFERENCES,
  nameSchema,
  type Preferences,
  userSchema,
} from '@/domain/account/user';
import { paths } from '@/domain/paths';

export function profileRef(db: Firestore, userId: string): DocumentReference {
  return db.collection(paths.users).doc(userId);
}

/** Nothing while a new account's profile is still queued on its phone. */
export function nameIn(profile: DocumentSnapshot): string | undefined {
  return nameSchema.safeParse(profile.get('displayName')).data;
}

export async function nameOf(db: Firestore, login: { id: string; email: string }): Promise<string> {
  return nameIn(await profileRef(db, login.id).get()) ?? login.email;
}

export async function preferencesOf(db: Firestore, userId: string): Promise<Preferences> {
  const profile = await profileRef(db, userId).get();
  return userSchema.safeParse(profile.data()).data ?? DEFAULT_PREFERENCES;
}
