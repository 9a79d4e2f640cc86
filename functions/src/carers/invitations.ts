import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { type CareLink, MAX_CARERS } from '@/domain/account/careLink';
import type { CallableInput } from '@/domain/callables';
import { Failure } from '@/domain/failure';
import { withFormat } from '@/domain/serverFormat';
import { type Caller, requireProven } from '@/functions/src/accounts/caller';
import { deletedMarker } from '@/functions/src/accounts/markers';
import { nameOf, profileRef } from '@/functions/src/accounts/profile';
import { linkRef, readLink, readLinks } from '@/functions/src/carers/links';
import { invitationLetter } from '@/functions/src/mail/letters';
import { giveBack, readAllowance, type Use } from '@/functions/src/rateLimits';
import type { Server } from '@/functions/src/server';

function openInvitation(db: Firestore, link: CareLink, use: Use): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const [deleted, open, allowance] = await Promise.all([
      transaction.get(deletedMarker(db, link.wearerId)),
      readLinks(db, transaction, link.wearerId, ['pending', 'accepted']),
      readAllowance(transaction, use),
    ]);
    const existing = open.find(({ carerEmail }) => carerEmail === link.carerEmail);
    if (deleted.exists) throw new Failure('refused');
    if (existing)
      throw new Failure(existing.state === 'pending' ? 'alreadyInvited' : 'alreadyCarer');
    if (open.length >= MAX_CARERS) throw new Failure('tooManyCarers');
    if (allowance.isSpent) throw new Failure('tooManyInvitations');

    allowance.take();
    transaction.set(linkRef(db, link.wearerId, link.carerEmail), withFormat(link));
  });
}

function withdrawInvitation(db: Firestore, { wearerId, carerEmail }: CareLink): Promise<void> {
  const ref = linkRef(db, wearerId, carerEmail);
  return db.runTransaction(async (transaction) => {
    // A carer with the app open can have accepted without the mail.
    if ((await readLink(transaction, ref))?.state === 'pending') transaction.delete(ref);
  });
}

export async function invite(
  { db, mailer, now }: Server,
  wearer: Caller,
  { email }: CallableInput<'inviteCarer'>,
): Promise<void> {
  // Otherwise someone could register another's address and make themselves its carer in advance.
  requireProven(wearer);
  if (email === wearer.email) throw new Failure('inviteSelf');

  const link: CareLink = {
    id: randomUUID(),
    wearerId: wearer.id,
    wearerName: await nameOf(db, wearer),
    wearerEmail: wearer.email,
    carerEmail: email,
    state: 'pending',
    createdAt: now(),
  };
  const use: Use = { owner: profileRef(db, wearer.id), limit: 'invitations', at: now() };
  await openInvitation(db, link, use);

  try {
    await mailer.send({ to: email, ...invitationLetter(link) });
  } catch (error) {
    await Promise.all([withdrawInvitation(db, link), giveBack(use)]);
    throw error;
  }
}

/** Safe to repeat, since the first answer may never have reached the phone. */
export async function accept(
  { db }: Server,
  carer: Caller,
  { wearerId }: CallableInput<'acceptInvitation'>,
): Promise<void> {
  requireProven(carer);
  const ref = linkRef(db, wearerId, carer.email);
  const carerName = await nameOf(db, carer);

  await db.runTransaction(async (transaction) => {
    const link = await readLink(transaction, ref);
    if (link?.state === 'accepted' && link.carerId === carer.id) return;
    if (link?.state !== 'pending') throw new Failure('invitationGone');
    transaction.update(ref, { state: 'accepted', carerId: carer.id, carerName });
  });
}
