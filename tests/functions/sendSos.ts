import { paths } from '@/domain/paths';
import type { SosEvent } from '@/domain/sos/sosEvent';
import { fanOutSos } from '@/functions/src/alerts/sos';
import { admin, server } from '@/tests/functions/testServer';
import type { TestUser } from '@/tests/support/server/logins';
import { anSosEvent, NOON } from '@/tests/support/server/records';

/** Writes an event as a phone would, and runs its trigger. */
export async function sendSos(event: SosEvent, wait = server.wait): Promise<void> {
  await admin.write({ [`${paths.sosEvents(event.userId)}/${event.id}`]: event });
  await fanOutSos({ ...server, wait }, event.userId, event.id);
}

/** Sends a new event whose countdown has ended. */
export async function raiseSos(wearer: TestUser) {
  const event = anSosEvent(wearer.id, { state: 'sent', raisedAt: NOON });
  await sendSos(event);
  return { wearerId: wearer.id, sosEventId: event.id };
}
