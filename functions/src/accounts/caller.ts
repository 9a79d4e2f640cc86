import { Failure } from '@/domain/failure';
import { deletedMarker, reclaimedMarker } from '@/functions/src/accounts/markers';
import type { Server } from '@/functions/src/server';

/** What a call's ID token says. */
export interface Caller {
  id: string;
  email: string;
  isProven: boolean;
}

/** Refuses the signed-out and an earlier registrant. A deleted account passes, to delete again. */
export async function requireSession({ db }: Server, caller: Caller | undefined): Promise<Caller> {
  if (!caller) throw new Failure('refused');
  const hasEnded = !caller.isProven && (await reclaimedMarker(db, caller.id).get()).exists;
  if (hasEnded) throw new Failure('refused');
  return caller;
}

/** Also refuses an account that is being deleted. */
export async function requireAccount(server: Server, caller: Caller | undefined): Promise<Caller> {
  const signedIn = await requireSession(server, caller);
  if ((await deletedMarker(server.db, signedIn.id).get()).exists) throw new Failure('refused');
  return signedIn;
}

export function requireProven({ isProven }: Caller): void {
  if (!isProven) throw new Failure('addressUnproven');
}
