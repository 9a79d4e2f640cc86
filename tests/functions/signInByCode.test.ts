import { requireAccount } from '@/functions/src/accounts/caller';
import { markDeleted } from '@/functions/src/accounts/deletion';
import { signInByCode } from '@/functions/src/accounts/signInByCode';
import { mailCode } from '@/functions/src/accounts/signInCodes';
import { outcomeOf } from '@/tests/functions/attempts';
import { admin, aFamily, server } from '@/tests/functions/testServer';
import {
  type TestUser,
  createLogin,
  freshEmail,
  idTokenByCustomToken,
  idTokenByPassword,
  loginExists,
} from '@/tests/support/server/logins';
import { newestCode } from '@/tests/support/server/mailbox';

async function signIn(email: string, caller?: TestUser) {
  await mailCode(server, email);
  return signInByCode(server, { email, code: await newestCode(email) }, caller);
}

async function claimsOf({ token }: { token: string }) {
  return server.auth.verifyIdToken(await idTokenByCustomToken(token));
}

test('a code creates a proven account for an address that has none', async () => {
  const email = freshEmail();

  expect(await claimsOf(await signIn(email))).toMatchObject({ email, email_verified: true });
});

test('a wrong code creates no account', async () => {
  const email = freshEmail();

  await outcomeOf(signInByCode(server, { email, code: '12345678' }, undefined));

  expect(await loginExists(email)).toBe(false);
});

test('a code signs in to the address’s account and proves it', async () => {
  const { id, email } = await createLogin({ isProven: false });

  expect(await claimsOf(await signIn(email))).toMatchObject({ uid: id, email_verified: true });
});

test('a proven account keeps its password', async () => {
  const account = await createLogin();

  expect(await signIn(account.email)).toMatchObject({ passwordEnded: false });
  await expect(idTokenByPassword(account)).resolves.toBeDefined();
});

test('proving the address while signed in to its account keeps the password', async () => {
  const account = await createLogin({ isProven: false });

  expect(await signIn(account.email, account)).toMatchObject({ passwordEnded: false });
  await expect(idTokenByPassword(account)).resolves.toBeDefined();
});

test('an unproven account loses its password when its address signs in from elsewhere', async () => {
  const account = await createLogin({ isProven: false });

  expect(await signIn(account.email)).toMatchObject({ passwordEnded: true });
  await expect(idTokenByPassword(account)).rejects.toThrow('INVALID_PASSWORD');
});

// The Auth emulator goes on honouring a revoked refresh token, so only the request can be checked.
test('the earlier registrant’s sessions are revoked', async () => {
  const { id, email } = await createLogin({ isProven: false });
  const revokeSessions = jest.spyOn(server.auth, 'revokeRefreshTokens');

  await signIn(email);

  expect(revokeSessions).toHaveBeenCalledWith(id);
});

test('being signed in to some other account does not save the password', async () => {
  const { email } = await createLogin({ isProven: false });

  expect(await signIn(email, await createLogin())).toMatchObject({ passwordEnded: true });
});

test.each([
  ['call a function', requireAccount],
  ['delete the account', markDeleted],
])('the earlier registrant can no longer %s', async (_what, attempt) => {
  const registrant = await createLogin({ isProven: false });

  await signIn(registrant.email);

  expect(await outcomeOf(attempt(server, registrant))).toBe('refused');
  expect(await outcomeOf(attempt(server, { ...registrant, isProven: true }))).toBe('done');
});

test('a carer added before an account took another’s address is removed', async () => {
  const { wearer, carer } = await aFamily();
  const email = freshEmail();
  await server.auth.updateUser(wearer.id, { email, emailVerified: false });

  await signIn(email);

  expect(await admin.pathsMentioning(carer.id)).toEqual([`users/${carer.id}`]);
});

test('nobody signs in to an account that is being deleted', async () => {
  const account = await createLogin();
  await markDeleted(server, account);

  expect(await outcomeOf(signIn(account.email))).toBe('accountBeingDeleted');
});
