import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

import { Failure } from '@/domain/failure';
import type { Caller } from '@/functions/src/accounts/caller';

function callerOf({ auth }: CallableRequest<unknown>): Caller | undefined {
  if (!auth?.token.email) return undefined;
  return { id: auth.uid, email: auth.token.email, isProven: auth.token.email_verified === true };
}

/** Checks a callable's input, and names any refusal in the way the app reads it. */
export function checked<Input, Output>(
  schema: z.ZodType<Input>,
  handle: (input: Input, caller: Caller | undefined) => Promise<Output>,
): (request: CallableRequest<unknown>) => Promise<Output> {
  return async (request) => {
    const input = schema.safeParse(request.data);
    if (!input.success) {
      const causes = input.error.issues.map((issue) => issue.message).join(' ');
      throw new HttpsError('invalid-argument', causes, { reason: 'unexpected' });
    }

    try {
      return await handle(input.data, callerOf(request));
    } catch (error) {
      if (error instanceof Failure) {
        if (error.cause) logger.warn(error.reason, error.cause);
        throw new HttpsError('failed-precondition', error.message, { reason: error.reason });
      }
      logger.error('A callable failed', error);
      throw new HttpsError('internal', 'Something went wrong.', { reason: 'unexpected' });
    }
  };
}
