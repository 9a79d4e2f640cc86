import type { Firestore } from 'firebase/firestore/lite';

import type { CareLink } from '@/domain/account/careLink';
import { serverPaths } from '@/functions/src/serverPaths';
import { admin, firestoreOf, isAllowed, someone } from '@/tests/rules/project';
import type { TestUser } from '@/tests/support/server/logins';

async function carerOf(wearer: TestUser, state?: CareLink['state']) {
  const carer = someone();
  await admin.link(wearer, carer, state);
  return carer;
}

async function marked(markers: string, account: TestUser) {
  await admin.write({ [`${markers}/${account.id}`]: {} });
  return account;
}

const deleted = (account: TestUser) => marked(serverPaths.deletedAccounts, account);
const reclaimed = (account: TestUser) => marked(serverPaths.reclaimedAccounts, account);
const unproven = (account: TestUser) => ({ ...account, isProven: false });

/** Each gives the account that stands in that way to a wearer. */
const ROLES: Record<string, (wearer: TestUser) => Promise<TestUser | undefined>> = {
  owner: async (wearer) => wearer,
  'unproven owner': async (wearer) => unproven(wearer),
  'owner who reclaimed the account': reclaimed,
  'earlier registrant of the account': async (wearer) => unproven(await reclaimed(wearer)),
  'deleted owner': deleted,
  'accepted carer': carerOf,
  'pending carer': (wearer) => carerOf(wearer, 'pending'),
  'revoked carer': (wearer) => carerOf(wearer, 'revoked'),
  'unproven carer': async (wearer) => unproven(await carerOf(wearer)),
  'deleted carer': async (wearer) => deleted(await carerOf(wearer)),
  'next holder of a carer’s address': async (wearer) =>
    someone({ email: (await carerOf(wearer)).email }),
  'carer of someone else': () => carerOf(someone()),
  stranger: async () => someone(),
  'signed out': async () => undefined,
};

export const NOBODY: string[] = [];
export const OWNER = ['owner', 'unproven owner', 'owner who reclaimed the account'];
export const OWNER_AND_CARER = [...OWNER, 'accepted carer'];

type Attempt = (db: Firestore, wearer: TestUser, actor: TestUser | undefined) => Promise<unknown>;

/** Makes the same attempt in every role, each on a new wearer, so every refusal has its twin. */
export async function rolesAllowed(attempt: Attempt): Promise<string[]> {
  const outcomes = await Promise.all(
    Object.entries(ROLES).map(async ([role, actorFor]) => {
      const wearer = someone();
      const actor = await actorFor(wearer);
      return (await isAllowed(attempt(firestoreOf(actor), wearer, actor))) ? [role] : [];
    }),
  );
  return outcomes.flat();
}
