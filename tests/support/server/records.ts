import { randomUUID } from 'node:crypto';

import type { OutOfRangeAlert } from '@/domain/alerts/alert';
import { alertFor } from '@/domain/alerts/outOfRange';
import type { Latest } from '@/domain/readings/latest';
import type { Reading } from '@/domain/readings/reading';
import { COUNTDOWN_SECONDS, type SosEvent } from '@/domain/sos/sosEvent';
import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';

/** On 10 June 2026 in London. */
export const NOON = Date.parse('2026-06-10T12:00+01:00');

export function aReading(userId: string, fields?: Partial<Reading>): Reading {
  return {
    id: randomUUID(),
    userId,
    metric: 'hr',
    value: 72,
    unit: 'bpm',
    source: 'continuous',
    status: 'normal',
    takenAt: NOON,
    day: '2026-06-10',
    utcOffsetMin: 60,
    ...fields,
  };
}

/** The wearer's own Alert, by default for a heart rate of 130. */
export function anAlert(userId: string, fields?: Partial<Reading>): OutOfRangeAlert {
  const reading = aReading(userId, { value: 130, status: 'high', ...fields });
  // Through JSON, which drops undefined fields as Firestore does.
  return JSON.parse(JSON.stringify(alertFor(reading, reading.takenAt, 'km')));
}

export function anSosEvent(userId: string, fields?: Partial<SosEvent>): SosEvent {
  const createdAt = fields?.createdAt ?? NOON;
  return {
    id: randomUUID(),
    userId,
    phoneId: 'phone',
    cause: 'manual',
    state: 'countdown',
    createdAt,
    deadline: createdAt + COUNTDOWN_SECONDS * SECOND_MS,
    utcOffsetMin: 60,
    pressTs: [],
    ...fields,
  };
}

/** What a phone on the hourly schedule publishes after a reading. */
export function latestAfter(reading: Reading): Latest {
  return {
    userId: reading.userId,
    revision: 1,
    readings: { [reading.metric]: reading },
    displayName: 'Walter',
    lastSyncAt: reading.takenAt,
    utcOffsetMin: reading.utcOffsetMin,
    quietAfter: reading.takenAt + 3 * HOUR_MS,
  };
}
