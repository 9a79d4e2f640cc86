import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { MAX_INVITATIONS_PER_DAY } from '@/domain/account/careLink';
import { MAX_CODES_PER_DAY } from '@/domain/account/credentials';
import { withFormat } from '@/domain/serverFormat';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { parseIfExists } from '@/functions/src/documents';
import { serverPaths } from '@/functions/src/serverPaths';

/** A mail to all of a wearer's carers counts once. */
const RATE_LIMITS = {
  codes: { max: MAX_CODES_PER_DAY, windowMs: DAY_MS },
  invitations: { max: MAX_INVITATIONS_PER_DAY, windowMs: DAY_MS },
  outOfRangeMail: { max: 1, windowMs: HOUR_MS },
  goneQuietMail: { max: 20, windowMs: DAY_MS },
  sosMail: { max: 20, windowMs: HOUR_MS },
  sosUpdateMail: { max: 20, windowMs: HOUR_MS },
};
export type RateLimitName = keyof typeof RATE_LIMITS;

const usesSchema = z.object({ usedAt: z.array(z.number()) });

/** One use of something limited, by the user or address whose document is `owner`. */
export interface Use {
  owner: DocumentReference;
  limit: RateLimitName;
  at: number;
}

interface Allowance {
  isSpent: boolean;
  take(): void;
}

function usesRef({ owner, limit }: Use): DocumentReference {
  return owner.firestore.collection(serverPaths.rateLimits(owner.path)).doc(limit);
}

async function readUses(transaction: Transaction, use: Use): Promise<number[]> {
  return parseIfExists(usesSchema, await transaction.get(usesRef(use)))?.usedAt ?? [];
}

/** Reading and taking are apart, because a transaction must do all its reads first. */
export async function readAllowance(transaction: Transaction, use: Use): Promise<Allowance> {
  const { max, windowMs } = RATE_LIMITS[use.limit];
  const recent = (await readUses(transaction, use)).filter((at) => use.at - at < windowMs);
  return {
    isSpent: recent.length >= max,
    take: () => transaction.set(usesRef(use), withFormat({ usedAt: [...recent, use.at] })),
  };
}

export function giveBack(use: Use): Promise<void> {
  return use.owner.firestore.runTransaction(async (transaction) => {
    const uses = await readUses(transaction, use);
    const taken = uses.indexOf(use.at);
    if (taken === -1) return;
    transaction.update(usesRef(use), { usedAt: uses.filter((_, index) => index !== taken) });
  });
}
