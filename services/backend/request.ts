import { FirebaseError } from 'firebase/app';

import { Failure, failureDetailsSchema, type FailureReason } from '@/domain/failure';
import { SECOND_MS } from '@/domain/time/durations';
import { withDeadline } from '@/services/async/timers';
import type { Services } from '@/services/ports/services';

export const REQUEST_LIMIT_MS = 15 * SECOND_MS;

const REASONS: Record<string, FailureReason> = {
  'auth/email-already-in-use': 'emailTaken',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/network-request-failed': 'unreachable',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/weak-password': 'weakPassword',
  'auth/requires-recent-login': 'recentSignInNeeded',
  'auth/too-many-requests': 'tooManyRequests',
  // The SDK reports a failed fetch as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  'permission-denied': 'refused',
  aborted: 'timeout',
  'deadline-exceeded': 'timeout',
  unavailable: 'unreachable',
  unknown: 'unreachable',
};

export function throwAsFailure(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  const details = 'details' in error ? failureDetailsSchema.safeParse(error.details) : undefined;
  throw new Failure(details?.data?.reason ?? REASONS[error.code] ?? 'unexpected', error);
}

export type BackendServices = Pick<Services, 'clock' | 'network' | 'reportError'>;

/** Makes one call to Firebase, which ends in a result or a Failure within 15 s. */
export type Request = <Result>(call: () => Promise<Result>) => Promise<Result>;

export function createRequest({ clock, network }: BackendServices): Request {
  return async (call) => {
    if (!network.isOnline()) throw new Failure('unreachable');
    return withDeadline(clock, REQUEST_LIMIT_MS, call().catch(throwAsFailure));
  };
}
