import { DEFAULT_PREFERENCES } from '@/domain/account/user';
import { paths } from '@/domain/paths';
import { amendSummary, emptySummary } from '@/domain/readings/daySummary';
import { thresholdFor } from '@/domain/readings/threshold';
import { defaultSchedule } from '@/domain/schedule';
import { withFormat } from '@/domain/serverFormat';
import type { TestUser } from '@/tests/support/server/logins';
import { anAlert, anSosEvent, aReading, latestAfter, NOON } from '@/tests/support/server/records';

function sample(collection: string, id: string, fields: object) {
  return { collection, path: `${collection}/${id}`, fields: withFormat(fields) };
}

/** One valid document of each kind that belongs to a wearer. */
export function samplesOf({ id: userId, email }: TestUser) {
  const id = 'sample';
  const reading = aReading(userId, { id });
  const profile = { ...DEFAULT_PREFERENCES, id: userId, email, displayName: 'W', createdAt: NOON };
  const device = { id, userId, bleId: 'AA:BB', name: 'Band', firmware: '1.0', pairedAt: NOON };
  const summary = amendSummary(emptySummary(reading.day), [reading], []);
  const alert = { id, userId, aboutUserId: userId, text: 'Missed', read: false, createdAt: NOON };
  const receipt = { id, toldAt: NOON, carerCount: 1, responders: {} };

  return {
    profile: sample(paths.users, userId, profile),
    latest: sample(paths.latest, userId, latestAfter(reading)),
    device: sample(paths.devices(userId), id, device),
    schedule: sample(paths.schedules(userId), userId, defaultSchedule(userId)),
    contact: sample(paths.sosContacts(userId), id, {
      id,
      userId,
      name: 'C',
      phone: '+12025550142',
    }),
    threshold: sample(paths.thresholds(userId), 'hr', thresholdFor(userId, 'hr', [])),
    reading: sample(paths.readings(userId), id, reading),
    summary: sample(paths.days(userId), reading.day, summary),
    rangeAlert: sample(paths.alerts(userId), id, { ...anAlert(userId), id }),
    scheduleAlert: sample(paths.alerts(userId), id, { ...alert, kind: 'scheduleFail' }),
    sosAlert: sample(paths.alerts(userId), id, { ...alert, kind: 'sos', sosEventId: 'event' }),
    sosEvent: sample(paths.sosEvents(userId), id, anSosEvent(userId, { id })),
    receipt: sample(paths.sosReceipts(userId), id, receipt),
  };
}

export type SampleName = keyof ReturnType<typeof samplesOf>;
