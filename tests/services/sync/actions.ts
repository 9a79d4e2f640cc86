import { connectFirestoreEmulator } from 'firebase/firestore/lite';

import { until } from '@/dev/phone/until';
import type { Metric } from '@/domain/metrics';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { heldOnScreen, publishedBy } from '@/tests/services/sync/holdings';
import {
  aPhone,
  onServer,
  phoneOf,
  reconnect,
  TEST_SERVER,
  type UserPhone,
} from '@/tests/support/phones';
import { admin } from '@/tests/support/server/admin';
import { eventually } from '@/tests/support/server/eventually';

/** Readings can reach Firestore by one port, and alerts and listeners by another. */
export async function aWearerOnPorts({
  readingsPort = TEST_SERVER.firestorePort,
  streamsPort = TEST_SERVER.firestorePort,
}) {
  const server = { ...TEST_SERVER, firestorePort: streamsPort };
  const user = await admin.createAccount();
  const phone = aPhone({ server });
  connectFirestoreEmulator(phone.run().clients.rest, server.host, readingsPort);
  await phone.signIn(user);
  await phone.pair();
  return { ...phone, user };
}

export function firstOnServer(phone: UserPhone, collection: 'readings' | 'alerts' | 'sosEvents') {
  return eventually(collection, async () => (await onServer(phone, collection))[0]);
}

/** Another phone of the same wearer, paired too. */
export async function aSecondPhone(first: UserPhone, server = TEST_SERVER) {
  const phone = await phoneOf(first.user, { startAt: first.clock.now(), server });
  await phone.pair();
  return phone;
}

/** The bracelet sends a reading, and the phone saves it. The upload is not waited for. */
export async function receiveAt(phone: UserPhone, takenAt: number, metric: Metric, value: number) {
  phone.bracelet.send({ type: 'reading', metric, value, ts: takenAt / SECOND_MS });
  await phone.account().bracelet.idle();
}

/** One reading a minute, the first a minute from now. */
export async function receive(phone: UserPhone, metric: Metric, ...values: number[]) {
  const start = phone.clock.now();
  await phone.clock.advance(values.length * MINUTE_MS);
  for (const [index, value] of values.entries()) {
    await receiveAt(phone, start + (index + 1) * MINUTE_MS, metric, value);
  }
}

/** Deletes the row that shows `value`. */
export async function deleteRow(phone: UserPhone, value: number) {
  const reading = (await heldOnScreen(phone)).readings.find((row) => row.value === value);
  if (!reading) throw new Error(`No row shows ${value}.`);
  await phone.account().readings.remove(reading);
}

/** Each phone uploads, and then hears what the others have published. */
export async function settleAll(...phones: UserPhone[]) {
  await Promise.all(phones.map(reconnect));
  for (const phone of phones) {
    const published = await publishedBy(phone);
    // Now and then the emulator stops updating a listener that was opened just after a kill.
    await phone.run().services.backend.streams.restart();
    await until(phone.account().readings.latest, ({ revision }) => revision >= published.revision);
  }
}

/** Kills the app and starts it again, and signs in if the login has gone. */
export async function reopen(phone: UserPhone) {
  await phone.restart();
  const { clients, session } = phone.run();
  await clients.auth.authStateReady();
  await session.account();
  if (!clients.auth.currentUser) await signInAgain(phone);
  await phone.clock.advance(0);
}

export async function signInAgain(phone: UserPhone) {
  await until(phone.run().session.state, ({ status }) => status === 'signedOut');
  phone.network.goOnline();
  await phone.signIn(phone.user);
}

/** Lets `act` make only so many storage writes. Resolves to whether it wanted more. */
export function cutShort(phone: UserPhone, writeCount: number, act: () => Promise<void>) {
  const died = phone.run().services.storage.dieAfterWrites(writeCount);
  return Promise.race([died.then(() => true), act().then(() => false)]);
}

export function warningsOn(phone: UserPhone) {
  return phone.account().warnings.state.getState();
}

export async function unsentCount(phone: UserPhone) {
  return (await phone.account().unsent()).count;
}
