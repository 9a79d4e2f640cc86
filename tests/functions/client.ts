import type { CallableName, CallableOutput } from '@/domain/callables';
import { paths } from '@/domain/paths';
import { post } from '@/tests/support/server/emulatorApi';
import { EMULATORS, PROJECT_ID, urlOf } from '@/tests/support/server/emulators';
import { type TestUser, idTokenByPassword } from '@/tests/support/server/logins';

const FUNCTIONS = `${urlOf(EMULATORS.functions)}/${PROJECT_ID}/us-central1`;
const DOCUMENTS = `${urlOf(EMULATORS.firestore)}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

/** Reaches the running functions and rules with one ID token, which it never refreshes. */
export function clientWith(idToken?: string) {
  const headers: Record<string, string> = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  return {
    async call<Name extends CallableName>(name: Name, data: unknown) {
      const url = `${FUNCTIONS}/${name}`;
      return (await post<{ result: CallableOutput<Name> }>(url, { data }, headers)).result;
    },
    async canRead(path: string) {
      return (await fetch(`${DOCUMENTS}/${path}`, { headers })).ok;
    },
    canListLinksTo(email: string) {
      const fieldFilter = {
        field: { fieldPath: 'carerEmail' },
        op: 'EQUAL',
        value: { stringValue: email },
      };
      const structuredQuery = { from: [{ collectionId: paths.careLinks }], where: { fieldFilter } };
      return post(`${DOCUMENTS}:runQuery`, { structuredQuery }, headers).then(
        () => true,
        () => false,
      );
    },
  };
}

export async function clientOf(account: TestUser) {
  return clientWith(await idTokenByPassword(account));
}
