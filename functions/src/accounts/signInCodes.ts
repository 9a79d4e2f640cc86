import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { CODE_DIGITS, CODE_LIFETIME_MIN, type EmailedCode } from '@/domain/account/credentials';
import { Failure, type FailureReason } from '@/domain/failure';
import { withFormat } from '@/domain/serverFormat';
import { MINUTE_MS } from '@/domain/time/durations';
import { parseIfExists } from '@/functions/src/documents';
import { codeLetter } from '@/functions/src/mail/letters';
import { giveBack, readAllowance, type Use } from '@/functions/src/rateLimits';
import type { Server } from '@/functions/src/server';
import { serverPaths } from '@/functions/src/serverPaths';

const MAX_TRIES = 5;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

const storedCodeSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  expiresAt: z.number(),
  wrongTries: z.number(),
  used: z.boolean(),
});
type StoredCode = z.infer<typeof storedCodeSchema>;

/** Filed under a hash, so that asking for a code stores nobody's address. */
export function signInCodeRef(db: Firestore, email: string): DocumentReference {
  const id = createHash('sha256').update(email).digest('hex');
  return db.collection(serverPaths.signInCodes).doc(id);
}

// A slow hash, because a fast one could be tried on every 8-digit code in seconds.
function hashCode(code: string, salt: string): Promise<Buffer> {
  return promisify<string, string, number, Buffer>(scrypt)(code, salt, HASH_BYTES);
}

async function toStoredCode(code: string, now: number): Promise<StoredCode> {
  const salt = randomBytes(SALT_BYTES).toString('hex');
  const hash = (await hashCode(code, salt)).toString('hex');
  return { salt, hash, expiresAt: now + CODE_LIFETIME_MIN * MINUTE_MS, wrongTries: 0, used: false };
}

async function matches(code: string, { salt, hash }: StoredCode): Promise<boolean> {
  return timingSafeEqual(await hashCode(code, salt), Buffer.from(hash, 'hex'));
}

/** Never looks for an account, so its answer cannot reveal one. */
export async function mailCode({ db, mailer, now }: Server, email: string): Promise<void> {
  const ref = signInCodeRef(db, email);
  const use: Use = { owner: ref, limit: 'codes', at: now() };
  await db.runTransaction(async (transaction) => {
    const allowance = await readAllowance(transaction, use);
    if (allowance.isSpent) throw new Failure('tooManyCodes');
    allowance.take();
  });

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const stored = await toStoredCode(code, now());
  try {
    await mailer.send({ to: email, ...codeLetter({ email, code }) });
  } catch (error) {
    await giveBack(use);
    throw error;
  }
  // Only a code that was sent takes the place of the one before.
  await ref.set(withFormat(stored));
}

/** Uses the code up, or fails with the reason why it does not work. */
export async function spendCode({ db, now }: Server, { email, code }: EmailedCode): Promise<void> {
  const ref = signInCodeRef(db, email);
  // Refusals are returned, because throwing would undo the count of a wrong try.
  const refusal = await db.runTransaction<FailureReason | undefined>(async (transaction) => {
    const stored = parseIfExists(storedCodeSchema, await transaction.get(ref));
    if (!stored) return 'codeWrong';
    if (stored.wrongTries >= MAX_TRIES) return 'tooManyTries';
    if (!(await matches(code, stored))) {
      transaction.update(ref, { wrongTries: stored.wrongTries + 1 });
      return 'codeWrong';
    }
    if (stored.used) return 'codeUsed';
    if (now() >= stored.expiresAt) return 'codeExpired';
    transaction.update(ref, { used: true });
    return undefined;
  });
  if (refusal) throw new Failure(refusal);
}
