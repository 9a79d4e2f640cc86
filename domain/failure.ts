import { z } from 'zod';

import { MAX_CARERS, MAX_INVITATIONS_PER_DAY } from '@/domain/account/careLink';
import { MAX_CODES_PER_DAY } from '@/domain/account/credentials';

export const FAILURE_MESSAGES = {
  unreachable: 'Wristward cannot be reached. Check your connection and try again.',
  timeout: 'This is taking too long. Please try again.',
  refused: 'You do not have access to this.',
  unexpected: 'Something went wrong. Please try again.',
  wrongCredentials: 'Wrong email or password.',
  emailTaken: 'That email already has an account. Sign in instead.',
  weakPassword: 'That password is too easy to guess. Choose a longer one.',
  tooManyRequests: 'Too many attempts. Wait a few minutes and try again.',
  recentSignInNeeded: 'For your safety, confirm it is you with an emailed code first.',
  codeWrong: 'That code is not right. Check the newest email and try again.',
  codeExpired: 'That code has expired. Ask for a new one.',
  codeUsed: 'That code has already been used. Ask for a new one.',
  tooManyTries: 'Too many wrong tries. Ask for a new code.',
  tooManyCodes: `This address has had ${MAX_CODES_PER_DAY} codes in a day. Try again tomorrow.`,
  mailDown: 'We could not send the email just now. Please try again in a few minutes.',
  addressUnproven: 'Confirm your email address first.',
  accountBeingDeleted: 'This account is still being deleted. Try again in a few minutes.',
  inviteSelf: 'That is your own address. Enter your carer’s.',
  alreadyInvited: 'You have already invited this person.',
  alreadyCarer: 'This person already follows you.',
  tooManyCarers: `You can have up to ${MAX_CARERS} carers. Remove one to invite another.`,
  tooManyInvitations: `You have sent ${MAX_INVITATIONS_PER_DAY} invitations in a day. Try again tomorrow.`,
  invitationGone: 'That invitation is no longer open.',
  notFollowing: 'You no longer follow this person.',
  deviceUnreachable: 'Could not connect. Keep the bracelet close to the phone and try again.',
  deviceUnsupported: 'This device is not supported. It offers no readings that Wristward knows.',
  cannotCall: 'This phone could not start the call.',
  cannotText: 'This phone could not open a text message.',
} as const;

export type FailureReason = keyof typeof FAILURE_MESSAGES;

/** How a Cloud Function names its refusal, in the error's `details`. */
export const failureDetailsSchema = z.object({
  reason: z.enum(Object.keys(FAILURE_MESSAGES) as FailureReason[]),
});

/** An expected way for something to go wrong, with words fit to show. */
export class Failure extends Error {
  constructor(
    readonly reason: FailureReason,
    cause?: unknown,
  ) {
    super(FAILURE_MESSAGES[reason], { cause });
  }

  static from(error: unknown): Failure {
    return error instanceof Failure ? error : new Failure('unexpected', error);
  }
}

export function isFailure(error: unknown, ...reasons: FailureReason[]): error is Failure {
  return error instanceof Failure && reasons.includes(error.reason);
}

/** A fault to report, as opposed to a refusal or an outage. */
export function isUnexpected(error: unknown): boolean {
  return Failure.from(error).reason === 'unexpected';
}
