import type { Units } from '@/domain/account/user';
import type { OutOfRangeAlert } from '@/domain/alerts/alert';
import { derivedId } from '@/domain/derivedId';
import { METRIC_FACTS } from '@/domain/metrics';
import { describeValue } from '@/domain/readings/format';
import type { Reading } from '@/domain/readings/reading';
import { MINUTE_MS } from '@/domain/time/durations';
import { formatAge } from '@/domain/time/elapsed';
import { describeMoment } from '@/domain/time/wallClock';

const LATE_AFTER_MS = 15 * MINUTE_MS;

/** A late reading is recorded, but brings no sound, email or SOS. */
export function isLate({
  takenAt,
  createdAt,
}: Pick<OutOfRangeAlert, 'takenAt' | 'createdAt'>): boolean {
  return createdAt - takenAt > LATE_AFTER_MS;
}

/** `High heart rate for Walter: 130 bpm`. The wearer's own text has no name. */
export function outOfRangeText(
  alert: Omit<OutOfRangeAlert, 'text'>,
  units: Units,
  wearerName?: string,
): string {
  const level = alert.status === 'high' ? 'High' : 'Low';
  const who = wearerName ? ` for ${wearerName}` : '';
  const when = isLate(alert)
    ? `, taken at ${describeMoment(alert.takenAt, alert.utcOffsetMin)}`
    : '';
  return `${level} ${METRIC_FACTS[alert.metric].noun}${who}: ${describeValue(alert, units)}${when}`;
}

/** A sleeping phone can hear of a timely Alert hours afterwards, and it must not look fresh. */
export function textOnDelivery(alert: OutOfRangeAlert, now: number): string {
  const hasAgedOnTheWay = !isLate(alert) && now - alert.takenAt > LATE_AFTER_MS;
  return hasAgedOnTheWay ? `${alert.text}, ${formatAge(alert.takenAt, now)}` : alert.text;
}

/** The wearer's own Alert for a reading, or nothing if the reading is normal. */
export function alertFor(reading: Reading, now: number, units: Units): OutOfRangeAlert | undefined {
  const { id, userId, metric, value, value2, status, takenAt, day, utcOffsetMin } = reading;
  if (status === 'normal') return undefined;

  const alert: Omit<OutOfRangeAlert, 'text'> = {
    id: derivedId('outOfRange', id),
    userId,
    aboutUserId: userId,
    kind: 'outOfRange',
    read: false,
    createdAt: now,
    readingId: id,
    metric,
    value,
    value2,
    status,
    takenAt,
    day,
    utcOffsetMin,
  };
  return { ...alert, text: outOfRangeText(alert, units) };
}
