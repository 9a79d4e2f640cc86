import { groupBy } from 'es-toolkit/array/groupBy';

import { BRACELET } from '@/dev/bracelet/bracelet';
import { type DevLogin, LOGINS } from '@/dev/logins';
import { DEV_PHONE_ID } from '@/dev/phoneId';
import { DAYS_OF_HISTORY, historyOf } from '@/dev/seed/history';
import { type CareLink, careLinkKey } from '@/domain/account/careLink';
import { DEFAULT_PREFERENCES, type User } from '@/domain/account/user';
import type { Alert } from '@/domain/alerts/alert';
import { alertFor } from '@/domain/alerts/outOfRange';
import { type Device, deviceIdOf } from '@/domain/bracelet/device';
import { derivedId } from '@/domain/derivedId';
import { paths } from '@/domain/paths';
import { amendSummary, type DaySummary, emptySummary } from '@/domain/readings/daySummary';
import { type Latest, newestPerMetric, newestTakenAt } from '@/domain/readings/latest';
import type { Reading } from '@/domain/readings/reading';
import { defaultSchedule, goneQuietAt } from '@/domain/schedule';
import { withFormat } from '@/domain/serverFormat';
import type { SosContact } from '@/domain/sos/sosContact';
import { DAY_MS, SECOND_MS } from '@/domain/time/durations';
import type { Zone } from '@/domain/time/wallClock';

const { wearer, carer, newcomer } = LOGINS;
const { userId } = wearer;

// Both numbers are from ranges that are kept for fiction.
const SOS_CONTACTS: SosContact[] = [
  { name: carer.name, phone: '+12025550142' },
  { name: 'Tom Okafor', phone: '+442079460123' },
].map((contact) => ({ ...contact, id: derivedId('sosContact', contact.phone), userId }));

export interface SeedDocument {
  path: string;
  fields: object;
}

function documentAt(collection: string, id: string, fields: object): SeedDocument {
  return { path: `${collection}/${id}`, fields: withFormat(fields) };
}

function documentsIn(collection: string, records: { id: string }[]): SeedDocument[] {
  return records.map((record) => documentAt(collection, record.id, record));
}

function profileOf(login: DevLogin, createdAt: number): User {
  return {
    ...DEFAULT_PREFERENCES,
    id: login.userId,
    email: login.email,
    displayName: login.name,
    followsOnly: login === carer,
    createdAt,
  };
}

function invitationTo({ email }: DevLogin, createdAt: number): CareLink {
  return {
    id: derivedId('careLink', userId, email),
    wearerId: userId,
    wearerName: wearer.name,
    wearerEmail: wearer.email,
    carerEmail: email,
    state: 'pending',
    createdAt,
  };
}

function acceptedBy(login: DevLogin, createdAt: number): CareLink {
  const invitation = invitationTo(login, createdAt);
  return { ...invitation, state: 'accepted', carerId: login.userId, carerName: login.name };
}

function pairedBracelet(pairedAt: number, now: number): Device {
  const { bleId, name, firmware, batteryPercent } = BRACELET;
  const id = deviceIdOf(userId, DEV_PHONE_ID);
  return { id, userId, bleId, name, firmware, battery: batteryPercent, pairedAt, lastSyncAt: now };
}

// Outranks whatever a phone still holds from an earlier run of the emulators.
function revisionAt(now: number): number {
  return Math.floor(now / SECOND_MS);
}

function summariesOf(readings: Reading[], now: number): DaySummary[] {
  return Object.entries(groupBy(readings, ({ day }) => day)).map(([day, ofDay]) => ({
    ...amendSummary(emptySummary(day), ofDay, []),
    revision: revisionAt(now),
  }));
}

function latestOf(readings: Reading[], now: number, zone: Zone): Latest {
  const newest = newestPerMetric(readings);
  return {
    userId,
    revision: revisionAt(now),
    readings: newest,
    displayName: wearer.name,
    battery: BRACELET.batteryPercent,
    lastSyncAt: now,
    utcOffsetMin: zone(now),
    quietAfter: goneQuietAt(defaultSchedule(userId), newestTakenAt(newest) ?? now, zone),
  };
}

/** The wearer's own, for the last week. The Cloud Function makes the carer's from them. */
function alertsOf(readings: Reading[], now: number): Alert[] {
  return readings
    .filter(({ takenAt }) => now - takenAt < 7 * DAY_MS)
    .flatMap((reading) => alertFor(reading, reading.takenAt, DEFAULT_PREFERENCES.units) ?? [])
    .map((alert) => ({ ...alert, read: now - alert.createdAt > 2 * DAY_MS }));
}

export function seedDocuments(
  now: number,
  zone: Zone,
): { records: SeedDocument[]; alerts: SeedDocument[] } {
  const joinedAt = now - DAYS_OF_HISTORY * DAY_MS;
  const readings = historyOf(userId, now, zone);
  const profiles = [
    profileOf(wearer, joinedAt),
    profileOf(carer, joinedAt),
    profileOf(newcomer, now),
  ];
  const links = [acceptedBy(carer, joinedAt), invitationTo(newcomer, now - DAY_MS)];

  return {
    records: [
      ...documentsIn(paths.users, profiles),
      ...links.map((link) =>
        documentAt(paths.careLinks, careLinkKey(userId, link.carerEmail), link),
      ),
      ...documentsIn(paths.devices(userId), [pairedBracelet(joinedAt, now)]),
      ...documentsIn(paths.sosContacts(userId), SOS_CONTACTS),
      ...documentsIn(paths.readings(userId), readings),
      ...summariesOf(readings, now).map((each) => documentAt(paths.days(userId), each.day, each)),
      documentAt(paths.latest, userId, latestOf(readings, now, zone)),
    ],
    alerts: documentsIn(paths.alerts(userId), alertsOf(readings, now)),
  };
}
