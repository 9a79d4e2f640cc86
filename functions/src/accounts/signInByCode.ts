import { randomBytes } from 'node:crypto';

import type { EmailedCode } from '@/domain/account/credentials';
import type { RedeemedCode } from '@/domain/callables';
import { Failure } from '@/domain/failure';
import { paths } from '@/domain/paths';
import { withFormat } from '@/domain/serverFormat';
import type { Caller } from '@/functions/src/accounts/caller';
import { ifFound } from '@/functions/src/accounts/logins';
import { deletedMarker, reclaimedMarker } from '@/functions/src/accounts/markers';
import { spendCode } from '@/functions/src/accounts/signInCodes';
import { deleteMatches } from '@/functions/src/documents';
import type { Server } from '@/functions/src/server';

const PASSWORD_BYTES = 64;

async function endOtherAccess({ db, auth }: Server, uid: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const deleted = await transaction.get(deletedMarker(db, uid));
    if (!deleted.exists) transaction.set(reclaimedMarker(db, uid), withFormat({}));
  });
  // Replaced by one that nobody knows, because removing a password can remove the address too.
  await auth.updateUser(uid, { password: randomBytes(PASSWORD_BYTES).toString('base64') });
  await auth.revokeRefreshTokens(uid);
  // An unproven address cannot invite, so any carer was added under an earlier address.
  await deleteMatches(db.collection(paths.careLinks).where('wearerId', '==', uid));
}

/** Proves the address, and gives a token for its account, which is created if there is none. */
export async function signInByCode(
  server: Server,
  emailed: EmailedCode,
  caller: Caller | undefined,
): Promise<RedeemedCode> {
  const { db, auth } = server;
  const { email } = emailed;
  await spendCode(server, emailed);

  const existing = await ifFound(auth.getUserByEmail(email));
  const { uid, emailVerified } =
    existing ?? (await auth.createUser({ email, emailVerified: true }));
  if ((await deletedMarker(db, uid).get()).exists) throw new Failure('accountBeingDeleted');

  // A stranger may have registered the address. Their sessions end before it counts as proven,
  // or one of them could refresh its token into a proven one.
  const passwordEnded = !emailVerified && caller?.id !== uid;
  if (passwordEnded) await endOtherAccess(server, uid);
  // Sets the address too, so that one swapped in meanwhile does not become proven.
  if (!emailVerified) await auth.updateUser(uid, { email, emailVerified: true });

  return { token: await auth.createCustomToken(uid), passwordEnded };
}
