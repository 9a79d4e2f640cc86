import { setLogLevel } from 'firebase/app';

import { createPhoneParts } from '@/dev/phone/phoneParts';
import { createSimulatedPhone, type SimulatedPhone } from '@/dev/phone/simulatedPhone';
import { paths } from '@/domain/paths';
import { defaultSchedule } from '@/domain/schedule';
import { admin } from '@/tests/support/server/admin';
import { EMULATORS, PROJECT_ID } from '@/tests/support/server/emulators';
import type { TestUser } from '@/tests/support/server/logins';
import { NOON } from '@/tests/support/server/records';

export const TEST_SERVER = {
  projectId: PROJECT_ID,
  host: EMULATORS.firestore.host,
  authPort: EMULATORS.auth.port,
  firestorePort: EMULATORS.firestore.port,
  functionsPort: EMULATORS.functions.port,
};

const DEFAULTS = { startAt: NOON, zone: 'Europe/London', server: TEST_SERVER };
type PhoneOptions = Partial<typeof DEFAULTS>;

export type UserPhone = SimulatedPhone & { user: TestUser };

const phones: SimulatedPhone[] = [];

// The SDK logs each outage and refused resend that the tests bring about on purpose.
setLogLevel('silent');

afterEach(async () => {
  const used = phones.splice(0);
  await Promise.all(used.map((phone) => phone.kill()));
  expect(used.flatMap((phone) => phone.reportedErrors)).toEqual([]);
});

/** A fresh install. Its clock stands still, by default at noon on 10 June 2026 in London. */
export function aPhone(options?: PhoneOptions): SimulatedPhone {
  const { startAt, zone, server } = { ...DEFAULTS, ...options };
  const phone = createSimulatedPhone(createPhoneParts(startAt, zone), server);
  phones.push(phone);
  return phone;
}

export async function phoneOf(user: TestUser, options?: PhoneOptions): Promise<UserPhone> {
  const phone = aPhone(options);
  await phone.signIn(user);
  return { ...phone, user };
}

/** Walter's phone: paired, connected, and with the scheduler off. */
export async function aWearer(options?: PhoneOptions): Promise<UserPhone> {
  const phone = await phoneOf(await admin.createAccount(), options);
  await phone
    .account()
    .settings.saveSchedule({ ...defaultSchedule(phone.user.id), enabled: false });
  await phone.pair();
  return phone;
}

/** Clara's phone. She has accepted the wearer's invitation and has no bracelet. */
export async function aCarerOf(wearer: UserPhone, options?: PhoneOptions): Promise<UserPhone> {
  const user = await admin.createAccount({ name: 'Clara' }, { followsOnly: true });
  await admin.link(wearer.user, user);
  return phoneOf(user, { startAt: wearer.clock.now(), ...options });
}

export async function reconnect(phone: SimulatedPhone): Promise<void> {
  phone.network.goOnline();
  await phone.settle();
}

/** One of the user's collections, as the server holds it. */
export function onServer(
  { user }: UserPhone,
  collection: Exclude<keyof typeof paths, 'users' | 'latest' | 'careLinks'>,
) {
  return admin.list(paths[collection](user.id));
}
